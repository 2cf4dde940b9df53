import { useTranslation } from 'react-i18next';

import { createDateFormatters } from '../utils/dateFormatters';
import { translateDuration } from '../utils/durationPresets';
import { createNumberFormatters } from '../utils/numberFormatters';

// Creating an Intl.NumberFormat is slow on Hermes, and every list row calls the hook.
const formattersByLanguage = new Map();

function createFormatters(language, t) {
  return {
    ...createNumberFormatters(language, t),
    ...createDateFormatters(language, t),
    localizeText: (textByLanguage) => textByLanguage[language],
    formatDuration: (text) => translateDuration(t, text),
    formatDisplayName: (user) => user?.displayName ?? t('deletedUser'),
  };
}

/** Returns the formatting functions for the current language. */
export function useFormat() {
  const { i18n } = useTranslation('common');
  const language = i18n.resolvedLanguage;
  if (!formattersByLanguage.has(language)) {
    formattersByLanguage.set(
      language,
      createFormatters(language, i18n.getFixedT(language, 'common')),
    );
  }
  return formattersByLanguage.get(language);
}
