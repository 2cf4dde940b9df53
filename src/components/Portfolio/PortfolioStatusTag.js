import { useTranslation } from 'react-i18next';

import { Tag } from '../Common';

export const STATUS_STYLES = {
  verified: { tone: 'info', icon: 'check-decagram' },
  unverified: { tone: 'neutral', icon: 'certificate-outline' },
  pending: { tone: 'warning', icon: 'timer-sand' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
  hidden: { tone: 'error', icon: 'eye-off-outline' },
};

/** Returns a key of `STATUS_STYLES`, or null. Only an own item has `hidden` and its exact state. */
export function getItemStatus(item) {
  if (item.hidden) return 'hidden';
  if (!item.isCertification) return null;
  return item.certificationState ?? (item.certVerified ? 'verified' : 'unverified');
}

export function PortfolioStatusTag({ item }) {
  const { t } = useTranslation('portfolio');
  const status = getItemStatus(item);
  return status && <Tag label={t(`status.${status}`)} {...STATUS_STYLES[status]} />;
}
