/** Returns the same element of `items` for the same `key`, on every device. */
export function pickByKey(items, key) {
  const checksum = [...String(key)].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return items[checksum % items.length];
}
