import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'card', foreground: 'text', border: 'controlBorder' },
  text: { background: 'transparent', foreground: 'accent' },
  destructive: { background: 'error', foreground: 'onError' },
  destructiveText: { background: 'transparent', foreground: 'error' },
  inverse: { background: 'inverse', foreground: 'onInverse' },
  onGradient: { background: 'onGradient', foreground: 'brand' },
};

/**
 * @param {object} props Also accepts the props of Touchable.
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {'regular' | 'small'} [props.size]
 * @param {'rounded' | 'pill'} [props.shape]
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 * @param {boolean} [props.grow] Takes a share of the free width of a Row.
 */
export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  shape = 'rounded',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  grow,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground, border = 'transparent' } = VARIANTS[variant];
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[size], styles[shape], grow && styles.grow, colorStyle]}
      {...touchableProps}
    >
      {isBusy && <Spinner color={foreground} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
  },
  regular: { minHeight: CONTROL_HEIGHT, paddingHorizontal: spacing.lg },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  rounded: { borderRadius: radii.control },
  pill: { borderRadius: radii.pill, paddingHorizontal: spacing.xl },
  grow: { flexGrow: 1, flexShrink: 1 },
});
