import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MOST_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

/** Keeps a zoomed picture from being dragged off the screen. */
function withinReach(offset: number, length: number, zoom: number) {
  'worklet';
  const reach = (length * (zoom - 1)) / 2;
  return clamp(offset, -reach, reach);
}

interface ZoomableProps {
  /** A sideways swipe while not zoomed in: 1 for the next, -1 for the one before. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Pinch or double tap to zoom, and drag to look around. */
export function Zoomable({onSwipe, children}: ZoomableProps) {
  const {width, height} = useWindowDimensions();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({scaleChange}) => {
    zoom.set(clamp(zoom.get() * scaleChange, 1, MOST_ZOOM));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE)
    .onStart(() => {
      zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM));
    });
  const drag = Gesture.Pan()
    .onChange(({changeX, changeY}) => {
      x.set(withinReach(x.get() + changeX, width, zoom.get()));
      y.set(withinReach(y.get() + changeY, height, zoom.get()));
    })
    .onEnd(({translationX}) => {
      const isSwipe = zoom.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });

  const style = useAnimatedStyle(() => ({
    transform: [
      {translateX: withinReach(x.get(), width, zoom.get())},
      {translateY: withinReach(y.get(), height, zoom.get())},
      {scale: zoom.get()},
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
