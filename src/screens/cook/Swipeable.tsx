import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_MS } from '../../constants/layout';

interface SwipeableProps {
  /** Called with 1 for a swipe to the left, which turns the page forward, and -1 for the other way. */
  onSwipe: (direction: 1 | -1) => void;
  children: ReactNode;
}

const STARTS_AFTER = 16;
const TURNS_AFTER = 56;
/** The card follows the finger part of the way, as a hint that it will come back. */
const DRAG = 0.35;

export function Swipeable({ onSwipe, children }: SwipeableProps) {
  const offset = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-STARTS_AFTER, STARTS_AFTER])
    .failOffsetY([-STARTS_AFTER, STARTS_AFTER])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG))
    .onEnd(({ translationX }, completed) => {
      offset.set(withTiming(0, { duration: MOTION_MS }));
      if (completed && Math.abs(translationX) > TURNS_AFTER) onSwipe(translationX < 0 ? 1 : -1);
    });

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.fill, following]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
