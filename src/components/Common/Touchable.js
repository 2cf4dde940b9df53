import { Pressable, StyleSheet } from 'react-native';

import { DISABLED_OPACITY } from '../../theme/tokens';

/** The base of every control: a Pressable with a role and pressed and disabled appearances. */
export function Touchable({ role = 'button', isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
