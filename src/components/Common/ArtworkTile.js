import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { getTileColor } from '../../theme/tileColors';
import { Artwork } from './Artwork';

/**
 * Artwork on a pastel rounded square, whose color follows from `name`.
 *
 * @param {object} props
 * @param {boolean} [props.isFullWidth] Keeps `size` as the height and fills the parent's width.
 */
export function ArtworkTile({ name, size = 48, isFullWidth = false }) {
  const { colors, isDark } = useTheme();
  const tileStyle = {
    width: isFullWidth ? '100%' : size,
    height: size,
    borderRadius: size / 4,
    backgroundColor: isDark ? colors.muted : getTileColor(name),
  };
  return (
    <View style={[styles.tile, tileStyle]}>
      <Artwork name={name} size={Math.round(size * 0.62)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
