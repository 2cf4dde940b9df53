import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** Dims the screen behind a sheet or dialog. Screen readers use that layer's own close button. */
export function Backdrop({ onPress }) {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
