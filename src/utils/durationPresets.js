import { LANGUAGES } from '../i18n';

export const DURATION_PRESETS = ['oneHour', 'twoHours', 'halfDay', 'oneDay', 'fewDays', 'oneWeek'];

/** A quote stores its duration as text, so only a preset can be shown in the reader's language. */
export function translateDuration(t, text) {
  const preset = DURATION_PRESETS.find((name) =>
    LANGUAGES.some((lng) => t(`leads:form.durations.${name}`, { lng }) === text),
  );
  return preset ? t(`leads:form.durations.${preset}`) : text;
}
