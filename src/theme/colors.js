const sharedColors = {
  transparent: 'transparent',
  brand: '#0F766E',
  badge: '#DC2626',
  onBadge: '#FFFFFF',
  onGradient: '#FFFFFF',
  gradientOverlay: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(2, 6, 23, 0.6)',
  media: '#000000',
  onMedia: '#FFFFFF',
  onAvatar: '#0F172A',
};

export const lightColors = {
  ...sharedColors,
  background: '#F8FAFC',
  card: '#FFFFFF',
  muted: '#F1F5F9',
  border: '#E2E8F0',
  controlBorder: '#E2E8F0',
  inputBorder: '#8492A6',
  text: '#0F172A',
  textSecondary: '#475569',
  placeholder: '#64748B',
  accent: '#0F766E',
  onAccent: '#FFFFFF',
  accentTint: '#E6F7F5',
  accentSoft: '#5EEAD4',
  info: '#2563EB',
  infoTint: '#EFF6FF',
  success: '#15803D',
  successTint: '#F0FDF4',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  warningBorder: '#FDE68A',
  error: '#B91C1C',
  errorTint: '#FEF2F2',
  onError: '#FFFFFF',
  star: '#D97706',
  inverse: '#0F172A',
  onInverse: '#FFFFFF',
  accentOnInverse: '#5EEAD4',
};

export const darkColors = {
  ...sharedColors,
  background: '#0B1120',
  card: '#111827',
  muted: '#1E293B',
  border: '#1F2937',
  controlBorder: '#334155',
  inputBorder: '#64748B',
  text: '#F9FAFB',
  textSecondary: '#9CA3AF',
  placeholder: '#9CA3AF',
  accent: '#14B8A6',
  onAccent: '#0B1120',
  accentTint: '#11303A',
  accentSoft: '#0F766E',
  info: '#60A5FA',
  infoTint: '#1A2942',
  success: '#22C55E',
  successTint: '#132D2E',
  warning: '#F59E0B',
  warningTint: '#2C2824',
  warningBorder: '#5B4318',
  error: '#F87171',
  errorTint: '#2D2330',
  onError: '#0B1120',
  star: '#F59E0B',
  inverse: '#F1F5F9',
  onInverse: '#0F172A',
  accentOnInverse: '#0F766E',
};

export const pastelColors = {
  yellow: '#FEF3C7',
  blue: '#DBEAFE',
  orange: '#FFEDD5',
  green: '#DCFCE7',
  violet: '#EDE9FE',
  pink: '#FCE7F3',
  teal: '#CCFBF1',
  red: '#FEE2E2',
};

export const avatarColors = ['#BAE6FD', '#C7D2FE', '#FDE68A', '#BBF7D0', '#FECDD3', '#FED7AA'];

export const gradients = {
  brand: ['#0F766E', '#2563EB'],
  profile: ['#0E7490', '#0F766E'],
};

export const lightShadows = {
  card: '0px 1px 2px rgba(15, 23, 42, 0.05)',
  floating: '0px 6px 20px rgba(15, 23, 42, 0.16)',
};

export const darkShadows = {
  card: '0px 1px 2px rgba(0, 0, 0, 0.3)',
  floating: '0px 6px 20px rgba(0, 0, 0, 0.5)',
};
