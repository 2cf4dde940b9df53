import { View } from 'react-native';

import { useStyles } from '../../context/ThemeContext';

/** The appearance of a switch, for a parent that has the switch role and handles the press. */
export function SwitchIndicator({ isOn }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

const createStyles = ({ colors, radii, shadows }) => ({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.onGradient,
    boxShadow: shadows.card,
  },
});
