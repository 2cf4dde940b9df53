/** Counts as the server does: an emoji outside the BMP is one, not two UTF-16 units. */
export function countCodePoints(text) {
  return [...text].length;
}

/** Returns the first letters of the first and last word, upper-cased by Turkish rules. */
export function getInitials(displayName) {
  const words = displayName.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map((word) => [...word][0])
    .join('')
    .toLocaleUpperCase('tr');
}

/** Joins the non-empty parts with a middle dot: "Kadıköy · 1 km". */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Removes case and diacritics, so that "KADIKÖY" and "kadikoy" are equal. */
export function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i');
}
