export const TARGET_ICONS = {
  review: 'star-outline',
  reply: 'reply-outline',
  message: 'message-text-outline',
  portfolio: 'image-outline',
  user: 'account-outline',
};

export const ACTION_TILES = {
  hide: { icon: 'eye-off-outline', tone: 'warning' },
  dismiss: { icon: 'check', tone: 'neutral' },
  suspend: { icon: 'account-lock-outline', tone: 'error' },
  verify: { icon: 'check-decagram-outline', tone: 'success' },
  reject: { icon: 'file-cancel-outline', tone: 'warning' },
};
