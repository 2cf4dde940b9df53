import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { tones } from '../../theme/tones';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  neutral: 'information-outline',
  accent: 'lightbulb-on-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/**
 * @param {object} props
 * @param {keyof typeof tones} [props.tone]
 * @param {{ label: string, onPress: () => void }} [props.action]
 * @param {'card' | 'banner'} [props.shape] A banner spans the screen, with square corners.
 */
export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  action,
  shape = 'card',
  style,
  children,
}) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  useVoiceOverAnnouncement(tone === 'error' && message);

  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      align="start"
      style={[styles[shape], { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon ?? ICONS[tone]} size={18} color={foreground} />
      <Stack gap="xs" grow>
        {Boolean(title) && <Text variant="label">{title}</Text>}
        {Boolean(message) && (
          <Text variant="caption" color={title ? 'textSecondary' : 'text'}>
            {message}
          </Text>
        )}
        {children}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={tone === 'neutral' ? 'accent' : foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.control },
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, marginVertical: -10 },
});
