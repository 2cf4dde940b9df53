const REASONS_BY_TARGET_TYPE = {
  review: ['misleading', 'harassment', 'personalData', 'spam', 'other'],
  reply: ['harassment', 'personalData', 'misleading', 'spam', 'other'],
  message: ['harassment', 'fraud', 'inappropriate', 'spam', 'other'],
  portfolio: ['misleading', 'inappropriate', 'personalData', 'spam', 'other'],
  user: ['fraud', 'harassment', 'misleading', 'inappropriate', 'spam', 'other'],
};

export const REASON_ICONS = {
  jobNotDone: 'briefcase-remove-outline',
  harassment: 'emoticon-angry-outline',
  fraud: 'cash-remove',
  spam: 'bullhorn-outline',
  inappropriate: 'eye-off-outline',
  misleading: 'help-rhombus-outline',
  personalData: 'card-account-details-outline',
  other: 'dots-horizontal',
};

/** `isOwnProfile` is true if the reporter is the provider whom the review is about. */
export function listReportReasons({ targetType, isOwnProfile }) {
  const reasons = REASONS_BY_TARGET_TYPE[targetType] ?? [];
  return targetType === 'review' && isOwnProfile ? ['jobNotDone', ...reasons] : reasons;
}
