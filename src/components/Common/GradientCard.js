import { View } from 'react-native';

import { useStyles } from '../../context/ThemeContext';
import { Artwork } from './Artwork';
import { Gradient } from './Gradient';
import { Stack } from './Stack';

/**
 * Text inside uses `color="onGradient"`.
 *
 * @param {object} props
 * @param {'brand' | 'profile'} [props.gradient]
 * @param {string} [props.artwork] Drawn on a translucent circle at the trailing edge.
 */
export function GradientCard({ gradient, artwork, artworkSize = 56, children }) {
  const styles = useStyles(createStyles);
  return (
    <Gradient gradient={gradient} style={styles.card}>
      {artwork && <View style={styles.circle} />}
      <Stack gap="xs" grow>
        {children}
      </Stack>
      {artwork && <Artwork name={artwork} size={artworkSize} />}
    </Gradient>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    right: -44,
    bottom: -44,
    width: 168,
    height: 168,
    borderRadius: radii.pill,
    backgroundColor: colors.gradientOverlay,
  },
});
