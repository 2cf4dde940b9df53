import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { tones } from '../../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * A short status label. It stretches in a Stack, so put it in a Row.
 *
 * @param {object} props
 * @param {keyof typeof tones} [props.tone]
 * @param {boolean} [props.hasDot]
 */
export function Tag({ label, tone = 'neutral', icon, hasDot = false }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="tinyStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
