import { View } from 'react-native';

import { useStyles } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {{ value: unknown, label: string, badgeCount?: number }[]} props.options
 * @param {string} [props.label] The accessible name of the group.
 */
export function SegmentedControl({ options, value, onChange, label }) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} align="center">
              {option.label}
            </Text>
            <Badge count={option.badgeCount} tone="accent" />
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, isDark, radii, shadows, spacing }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.control + 2,
    backgroundColor: isDark ? colors.card : colors.border,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: isDark ? colors.muted : colors.card, boxShadow: shadows.card },
});
