import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** `color` is a key of `theme.colors`. */
export function Spinner({ color = 'accent', size = 'small' }) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} size={size} />;
}
