// Both parsers accept Turkish and English separators in either language, because the keypad follows
// the phone's language rather than the app's. They return `{ value }` or `{ errorCode }`.

const CURRENCY_PATTERN = /^(?:₺|tl|try)\s*|\s*(?:₺|tl|try|l[iİ]ra)$/gi;
const NEGATIVE_PATTERN = /^[-−]\s*\d/;
// Plain digits or groups of three with one kind of separator, then at most two fraction digits.
const PRICE_PATTERN = /^(\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}))?$/;
const DECIMAL_PATTERN = /^-?(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}(?:[.,\s]\d{3})+(?:[.,]\d+)?$/;

/** Parses whole lira. A price has at most two fraction digits, so "1.500" and "1,500" are 1500. */
export function parsePrice(text) {
  const amountText = text.trim().replace(CURRENCY_PATTERN, '');
  if (NEGATIVE_PATTERN.test(amountText)) return { errorCode: 'priceNegative' };

  const match = PRICE_PATTERN.exec(amountText);
  if (!match) return { errorCode: 'priceInvalid' };

  const [, wholePart, groupSeparator, fractionSeparator, fractionPart = '0'] = match;
  if (groupSeparator && groupSeparator === fractionSeparator) return { errorCode: 'priceInvalid' };
  if (Number(fractionPart) !== 0) return { errorCode: 'priceFractional' };
  return { value: Number(wholePart.replace(/\D/g, '')) };
}

/** Parses "2,5" and "2.5" as 2.5. "1.500" could be 1500 or 1.5, so it is refused. */
export function parseDecimal(text) {
  const numberText = text.trim();
  if (GROUPED_PATTERN.test(numberText)) return { errorCode: 'numberGrouped' };
  if (!DECIMAL_PATTERN.test(numberText)) return { errorCode: 'numberInvalid' };
  return { value: Number(numberText.replace(',', '.')) };
}
