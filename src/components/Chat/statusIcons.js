/** The props of the Icon for each status of a message that the account wrote. */
export const STATUS_ICONS = {
  waiting: { name: 'clock-outline', color: 'textSecondary' },
  sending: { name: 'clock-outline', color: 'textSecondary' },
  failed: { name: 'alert-circle-outline', color: 'error' },
  sent: { name: 'check', color: 'textSecondary' },
  read: { name: 'check-all', color: 'accent' },
};
