import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/tokens';
import { Artwork } from './Artwork';

/**
 * @param {object} props
 * @param {string[]} props.artwork Up to three names: center, top right, bottom left.
 * @param {number} [props.size] The circle's diameter.
 * @param {boolean} [props.onGradient]
 */
export function Illustration({ artwork, size = 176, onGradient = false }) {
  const { colors } = useTheme();
  const [centerName, topName, bottomName] = artwork;
  const backgroundColor = onGradient ? colors.gradientOverlay : colors.accentTint;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Artwork name={centerName} size={size * 0.56} />
      {topName && <Artwork name={topName} size={size * 0.29} style={styles.top} />}
      {bottomName && <Artwork name={bottomName} size={size * 0.29} style={styles.bottom} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  top: { position: 'absolute', top: '3%', right: '-8%' },
  bottom: { position: 'absolute', bottom: 0, left: '-8%' },
});
