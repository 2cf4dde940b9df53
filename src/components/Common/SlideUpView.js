import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DISTANCE = 160;
const DURATION_MS = 200;

/** A View that slides up into position when it mounts. */
export function SlideUpView({ style, children }) {
  const offset = useSharedValue(DISTANCE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: DURATION_MS }));
  }, [offset]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
