import * as en from '../../src/i18n/locales/en';
import * as tr from '../../src/i18n/locales/tr';
import { compileKeyPattern, readTranslationUsage } from '../support/translationUsage';

/** Returns `[key, value]` pairs. An array, such as a document's sections, is one value. */
function listEntries(translations, prefix) {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? [[prefix + name, value]]
      : listEntries(value, `${prefix}${name}.`),
  );
}

function mapTranslations(locale, mapValue) {
  const entries = Object.entries(locale).flatMap(([namespace, translations]) =>
    listEntries(translations, `${namespace}:`),
  );
  return Object.fromEntries(entries.map(([key, value]) => [key, mapValue(value)]));
}

const describeShape = (value) => JSON.stringify(value).replace(/"(\\.|[^"\\])*"/g, 'text');
const listPlaceholders = (value) =>
  JSON.stringify(value)
    .match(/{{.+?}}|<\w+>/g)
    ?.sort() ?? [];

const keys = Object.keys(mapTranslations(en, describeShape));
const { translatedKeys, mentionedKeys } = readTranslationUsage();

test('Turkish and English have the same keys', () => {
  expect(mapTranslations(tr, describeShape)).toEqual(mapTranslations(en, describeShape));
});

test('each text has the same placeholders in Turkish and English', () => {
  expect(mapTranslations(tr, listPlaceholders)).toEqual(mapTranslations(en, listPlaceholders));
});

test('every key that the code translates exists', () => {
  const isDefined = (pattern) => keys.some((key) => pattern.test(key));

  expect(
    translatedKeys.filter((candidates) => !candidates.map(compileKeyPattern).some(isDefined)),
  ).toEqual([]);
});

test('every key is used', () => {
  const patterns = mentionedKeys.map(compileKeyPattern);

  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
