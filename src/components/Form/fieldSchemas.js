import { getI18n } from 'react-i18next';
import { z } from 'zod';

import { parseDecimal, parsePrice } from '../../utils/parseNumbers';
import { countCodePoints } from '../../utils/text';

// Each builder takes an entry of constraints.json. With `isOptional`, empty input becomes null.

/** Translates when the input is validated, so that a schema can be a module constant. */
function translateError(errorCode, parameters) {
  return getI18n().t(`form:errors.${errorCode}`, parameters);
}

/** `parseText` gets trimmed, non-empty text and returns `{ value }` or `{ errorCode, limit }`. */
function buildInputSchema(
  parseText,
  { isRequired, emptyValue = null, emptyResult = { errorCode: 'required' } },
) {
  return z
    .union([z.string(), z.number()])
    .nullish()
    .transform((input, context) => {
      const text = String(input ?? '').trim();
      if (!text && !isRequired) return emptyValue;

      const { value, errorCode, limit } = text ? parseText(text) : emptyResult;
      if (!errorCode) return value;
      context.addIssue({ code: 'custom', message: translateError(errorCode, { limit }) });
      return z.NEVER;
    });
}

/** Trims, then counts code points. Text is required when `minLength` is above 0. */
export function buildTextSchema({ minLength = 0, maxLength = Infinity } = {}, { isOptional } = {}) {
  const tooShortResult = { errorCode: 'textTooShort', limit: minLength };

  function parseText(text) {
    const length = countCodePoints(text);
    if (length < minLength) return tooShortResult;
    if (length > maxLength) return { errorCode: 'textTooLong', limit: maxLength };
    return { value: text };
  }

  return buildInputSchema(parseText, {
    isRequired: minLength > 0 && !isOptional,
    emptyValue: isOptional ? null : '',
    emptyResult: minLength > 1 ? tooShortResult : undefined,
  });
}

export function buildPriceSchema({ minimum = 1, maximum = Infinity } = {}, { isOptional } = {}) {
  function parseText(text) {
    const result = parsePrice(text);
    if (result.value < minimum) return { errorCode: 'priceTooLow', limit: minimum };
    if (result.value > maximum) return { errorCode: 'priceTooHigh', limit: maximum };
    return result;
  }
  return buildInputSchema(parseText, { isRequired: !isOptional });
}

export function buildNumberSchema(
  { minimum = 0, maximum = Infinity } = {},
  { isOptional, isInteger } = {},
) {
  function parseText(text) {
    const result = parseDecimal(text);
    if (result.errorCode) return result;
    if (isInteger && !Number.isInteger(result.value)) return { errorCode: 'numberFractional' };
    if (result.value < minimum) return { errorCode: 'numberTooLow', limit: minimum };
    if (result.value > maximum) return { errorCode: 'numberTooHigh', limit: maximum };
    return result;
  }
  return buildInputSchema(parseText, { isRequired: !isOptional });
}

/** For a value that is picked rather than typed: a choice, a calendar date or a clock time. */
export function buildChoiceSchema({ isOptional, error = 'form:errors.choiceRequired' } = {}) {
  return z
    .any()
    .optional()
    .transform((value) => (value === '' ? null : (value ?? null)))
    .refine((value) => isOptional || value !== null, { error });
}

export function buildListSchema({ minItems = 0, maxItems = Infinity } = {}, itemSchema = z.any()) {
  return z
    .array(itemSchema)
    .min(minItems, { error: () => translateError('listTooShort', { limit: minItems }) })
    .max(maxItems, { error: () => translateError('listTooLong', { limit: maxItems }) });
}
