import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/tokens';

// The hexadecimal alpha of the page background at each of `STOP_LOCATIONS`.
const STOP_ALPHAS = ['F2', 'D9', '00'];
const STOP_LOCATIONS = [0, 0.7, 1];

/** Fades the map out behind `children`, so that pins do not show between the header's controls. */
export function HeaderScrim({ children }) {
  const { colors } = useTheme();

  return (
    <View>
      <LinearGradient
        colors={STOP_ALPHAS.map((alpha) => colors.background + alpha)}
        locations={STOP_LOCATIONS}
        style={styles.gradient}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -spacing.lg,
    pointerEvents: 'none',
  },
});
