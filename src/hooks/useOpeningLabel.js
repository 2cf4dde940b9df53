import { useTranslation } from 'react-i18next';

import { getIsoWeekday } from '../utils/weeklyHours';
import { useFormat } from './useFormat';

/** Returns a function that turns the API's `openingStatus` into "Opens 09:00", or null into null. */
export function useOpeningLabel() {
  const { t } = useTranslation('providerProfile');
  const { formatWeekday } = useFormat();

  return (status) => {
    if (!status) return null;
    if (status.changesAt === null) return t('opening.always');

    const weekday = formatWeekday(getIsoWeekday(status.changesOn), { isShort: true });
    const time = status.changesInDays === 0 ? status.changesAt : `${weekday} ${status.changesAt}`;
    return t(status.isOpen ? 'opening.openUntil' : 'opening.opens', { time });
  };
}
