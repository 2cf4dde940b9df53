export const STATUS_APPEARANCES = {
  verified: { tone: 'info', icon: 'check-decagram' },
  unverified: { tone: 'neutral', icon: 'certificate-outline' },
  pending: { tone: 'warning', icon: 'timer-sand' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
  hidden: { tone: 'error', icon: 'eye-off-outline' },
};

/**
 * Returns a key of `STATUS_APPEARANCES`, or null. Only an own item has `hidden` and
 * `certificationState`.
 */
export function getItemStatus(item) {
  if (item.hidden) return 'hidden';
  if (!item.isCertification) return null;
  return item.certificationState ?? (item.certVerified ? 'verified' : 'unverified');
}
