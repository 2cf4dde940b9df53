import { useTranslation } from 'react-i18next';

import { getIsoWeekday, groupWeeklyHours } from '../utils/weeklyHours';
import { useFormat } from './useFormat';

/** Returns rows such as `{days: 'Mon – Fri', times: '09:00 – 18:00', isOpen: true}`. */
export function useWeeklyHoursRows(weeklyHours) {
  const { t } = useTranslation('providerProfile');
  const { formatWeekday } = useFormat();
  const formatDay = (day, options) => formatWeekday(getIsoWeekday(day), options);

  function formatTimes(hours) {
    if (!hours) return t('closed');
    return hours.opensAt === hours.closesAt ? t('allDay') : `${hours.opensAt} – ${hours.closesAt}`;
  }

  return groupWeeklyHours(weeklyHours).map(({ firstDay, lastDay, hours }) => ({
    days:
      firstDay === lastDay
        ? formatDay(firstDay)
        : [firstDay, lastDay].map((day) => formatDay(day, { isShort: true })).join(' – '),
    times: formatTimes(hours),
    isOpen: Boolean(hours),
  }));
}
