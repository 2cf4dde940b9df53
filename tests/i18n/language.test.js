import { i18n } from '../../src/i18n';
import { restoreLanguage, setLanguage } from '../../src/i18n/language';

test('a chosen language is restored at the next start', async () => {
  await setLanguage('tr');
  await i18n.changeLanguage('en');

  await restoreLanguage();

  expect(i18n.language).toBe('tr');
});
