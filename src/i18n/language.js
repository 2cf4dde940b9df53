import { deviceStorage } from '../services/storage/storage';
import { i18n, LANGUAGES } from './index';

/** Switches the app to `language` and keeps the choice for later starts. */
export async function setLanguage(language) {
  await i18n.changeLanguage(language);
  await deviceStorage.setItem('language', language);
}

export async function restoreLanguage() {
  const language = await deviceStorage.getItem('language');
  if (LANGUAGES.includes(language)) {
    await i18n.changeLanguage(language);
  }
}
