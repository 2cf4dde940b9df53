import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Button, Photo, Spinner, Stack, Text } from '../Common';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Pinch or double tap zooms. A drag pans a zoomed photo and otherwise calls `onSwipe(±1)`. */
function useZoomGesture(onSwipe) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function setTransform(nextScale, x, y) {
    'worklet';
    scale.set(clamp(nextScale, 1, MAX_SCALE));
    const overflow = (scale.get() - 1) / 2;
    offset.set({
      x: clamp(x, -width * overflow, width * overflow),
      y: clamp(y, -height * overflow, height * overflow),
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    setTransform(scale.get() * scaleChange, offset.get().x, offset.get().y);
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE)
    .onEnd(() => setTransform(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, 0, 0));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      setTransform(scale.get(), offset.get().x + changeX, offset.get().y + changeY);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));
  return { gesture: Gesture.Simultaneous(pinch, doubleTap, pan), zoomStyle };
}

export function ZoomablePhoto({ url, label, onSwipe }) {
  const { t } = useTranslation('photos');
  const [status, setStatus] = useState('loading');
  const { gesture, zoomStyle } = useZoomGesture(onSwipe);

  if (status === 'failed') {
    return (
      <Stack grow align="center" justify="center" padding="xxl">
        <Text color="onMedia" align="center">
          {t('viewer.loadFailed')}
        </Text>
        <Button
          variant="onGradient"
          label={t('upload.retry')}
          onPress={() => setStatus('loading')}
        />
      </Stack>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        {status === 'loading' && <Spinner color="onMedia" size="large" />}
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Photo
            url={url}
            label={label}
            contentFit="contain"
            allowDownscaling={false}
            draggable={false}
            style={StyleSheet.absoluteFill}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
