import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii } from '../../theme/tokens';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANTS = {
  outlined: { background: 'card', foreground: 'text', border: 'controlBorder' },
  filled: { background: 'accent', foreground: 'onAccent' },
  plain: { background: 'transparent', foreground: 'textSecondary' },
  onMedia: { background: 'scrim', foreground: 'onMedia' },
};

/**
 * @param {object} props Also accepts the props of Touchable.
 * @param {string} props.label The accessible name.
 * @param {keyof typeof VARIANTS} [props.variant]
 * @param {'round' | 'square'} [props.shape]
 * @param {'regular' | 'large'} [props.size] 'large' is as high as a Button.
 * @param {string} [props.color] A key of `theme.colors` that overrides the icon's color.
 */
export function IconButton({
  icon,
  label,
  variant = 'outlined',
  shape = 'round',
  size = 'regular',
  color,
  badgeCount = 0,
  isBusy = false,
  isDisabled = false,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground, border = 'transparent' } = VARIANTS[variant];
  const iconColor = color ?? foreground;
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };

  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[size], styles[shape], colorStyle]}
      {...touchableProps}
    >
      {isBusy ? <Spinner color={iconColor} /> : <Icon name={icon} size={22} color={iconColor} />}
      <View style={styles.badge}>
        <Badge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  regular: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  large: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
  round: { borderRadius: radii.pill },
  square: { borderRadius: radii.control },
  badge: { position: 'absolute', top: -3, right: -3 },
});
