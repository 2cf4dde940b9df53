import { View } from 'react-native';

import { useStyles } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * @param {object} props Also accepts the props of Touchable.
 * @param {'button' | 'radio' | 'checkbox'} [props.role] A radio or checkbox announces `isSelected`.
 * @param {string} [props.iconColor] A key of `theme.colors`, used while not selected.
 */
export function Chip({
  label,
  isSelected = false,
  icon,
  iconColor = 'text',
  trailingIcon,
  role = 'button',
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const foreground = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={isSelected ? foreground : iconColor} />}
        <Text variant="label" color={foreground}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});
