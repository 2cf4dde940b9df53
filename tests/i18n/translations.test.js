import { i18n } from '../../src/i18n';
import { restoreLanguage, setLanguage } from '../../src/i18n/language';
import * as en from '../../src/i18n/locales/en';
import * as tr from '../../src/i18n/locales/tr';

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

test('Turkish and English have the same keys', () => {
  expect(listKeys(tr).sort()).toEqual(listKeys(en).sort());
});

test('a chosen language is restored at the next start', async () => {
  await setLanguage('tr');
  await i18n.changeLanguage('en');

  await restoreLanguage();

  expect(i18n.language).toBe('tr');
});
