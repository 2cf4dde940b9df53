const SEPARATOR = '[\\s.()-]{0,3}';
const DIGIT = `(?:${SEPARATOR}\\d)`;

const PHONE_PATTERNS = [
  // Grouped 3-3-2-2, as Turkish numbers are. No date or price has that shape.
  `(?:(?:00)?90|0)?[2-58]\\d{2}${SEPARATOR}\\d{3}${SEPARATOR}\\d{2}${SEPARATOR}\\d{2}`,
  // A mobile number with its trunk prefix, or an international number, grouped in any way.
  `0${SEPARATOR}5\\d{2}${DIGIT}{7}`,
  `\\+\\d${DIGIT}{9,14}`,
];
const PHONE_PATTERN = new RegExp(`(?:^|\\D)(?:${PHONE_PATTERNS.join('|')})(?!\\d)`);
const EMAIL_PATTERN = /[^\s@]@[^\s@.]+\.[a-z]{2,}/i;

export function containsContactDetails(text) {
  return PHONE_PATTERN.test(text) || EMAIL_PATTERN.test(text);
}
