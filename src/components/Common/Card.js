import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Touchable } from './Touchable';

const TONES = {
  plain: { background: 'card', border: 'border' },
  muted: { background: 'muted', border: 'muted' },
  accent: { background: 'accentTint', border: 'accentTint' },
  warning: { background: 'warningTint', border: 'warningBorder' },
  error: { background: 'errorTint', border: 'errorTint' },
};

/**
 * A pressable card must not contain other buttons: a screen reader cannot reach them.
 *
 * @param {object} props Also accepts the props of View, or of Touchable with `onPress`.
 * @param {keyof typeof TONES} [props.tone]
 * @param {string} [props.padding] A key of `theme.spacing`.
 * @param {string} [props.gap] A key of `theme.spacing`.
 * @param {boolean} [props.isFloating] A stronger shadow, for a card over a map.
 */
export function Card({ tone = 'plain', padding = 'lg', gap = 'md', isFloating, style, ...props }) {
  const { colors, radii, shadows, spacing } = useTheme();
  const Container = props.onPress ? Touchable : View;
  const cardStyle = {
    gap: spacing[gap],
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors[TONES[tone].border],
    backgroundColor: colors[TONES[tone].background],
    boxShadow: isFloating ? shadows.floating : shadows.card,
    ...(padding === 'none' ? { overflow: 'hidden' } : { padding: spacing[padding] }),
  };
  return <Container style={[cardStyle, style]} {...props} />;
}
