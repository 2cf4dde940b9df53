/** For each tone, the keys in `theme.colors` of its foreground and its tinted background. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'muted' },
  accent: { foreground: 'accent', background: 'accentTint' },
  info: { foreground: 'info', background: 'infoTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
};
