import { View } from 'react-native';

import { useStyles } from '../../context/ThemeContext';
import { CONTROL_HEIGHT } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * The bordered box of an input or, with `onPress`, of a value that opens a picker.
 *
 * @param {object} props Also accepts the props of Touchable when `onPress` is set.
 * @param {boolean} [props.isSubtle] A lighter border, for a search box.
 */
export function InputFrame({ icon, isFocused, hasError, isSubtle, children, ...containerProps }) {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;
  const stateStyles = [
    isSubtle && styles.subtle,
    isFocused && styles.focused,
    hasError && styles.invalid,
  ];
  return (
    <Container style={[styles.frame, stateStyles]} {...containerProps}>
      {icon && <Icon name={icon} size={22} color={isFocused ? 'accent' : 'placeholder'} />}
      {children}
    </Container>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  subtle: { borderColor: colors.controlBorder },
  focused: { borderColor: colors.accent, boxShadow: `inset 0px 0px 0px 1px ${colors.accent}` },
  invalid: { borderColor: colors.error, boxShadow: `inset 0px 0px 0px 1px ${colors.error}` },
});
