import { LinearGradient } from 'expo-linear-gradient';

import { gradients } from '../../theme/colors';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A View with a diagonal gradient. `gradient` is 'brand' or 'profile'. */
export function Gradient({ gradient = 'brand', ...viewProps }) {
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      {...viewProps}
    />
  );
}
