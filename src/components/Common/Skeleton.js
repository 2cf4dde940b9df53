import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { spacing } from '../../theme/tokens';
import { skeletonShapes } from './skeletonShapes';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.5;

/**
 * A pulsing placeholder for content that is loading.
 *
 * @param {object} props
 * @param {'cards' | 'rows' | 'list' | 'detail'} [props.shape] 'list' is 'rows' without the card.
 * @param {number} [props.count] The number of cards or rows.
 * @param {import('react').ReactNode} [props.children] SkeletonBlocks that replace `shape`.
 */
export function Skeleton({ shape = 'cards', count, children }) {
  const { t } = useTranslation('common');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const Shape = skeletonShapes[shape];

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {children ?? <Shape count={count} />}
    </Animated.View>
  );
}
