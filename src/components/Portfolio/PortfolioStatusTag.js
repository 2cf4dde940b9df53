import { useTranslation } from 'react-i18next';

import { Tag } from '../Common';
import { getItemStatus, STATUS_APPEARANCES } from './itemStatus';

export function PortfolioStatusTag({ item }) {
  const { t } = useTranslation('portfolio');
  const status = getItemStatus(item);
  return status && <Tag label={t(`status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
