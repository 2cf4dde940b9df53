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

/** A middle dot. The no-break space before it keeps it from starting a wrapped line. */
export const DETAIL_SEPARATOR = '\u00A0· ';

/** Joins the non-empty parts: "Kadıköy · 1 km". */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Removes case and diacritics, so that "KADIKÖY" and "kadikoy" are equal. */
export function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ı', 'i');
}
