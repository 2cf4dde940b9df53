import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { tones } from '../../theme/tones';
import { Icon } from './Icon';

/** An icon on a tinted rounded square. `tone` is a key of `tones`. */
export function IconTile({ icon, tone = 'accent', size = 36 }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: colors[background],
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
