import { useRef, useState } from 'react';
import type {
  LayoutRectangle,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getRevealingOffset, type Point } from './GridLayout';

/** The rendered window moves in steps of this many points, so that most scroll events render nothing. */
export const WINDOW_STEP = 144;

function roundToStep(offset: number): number {
  'worklet';
  return Math.max(0, Math.floor(offset / WINDOW_STEP) * WINDOW_STEP);
}

/**
 * Rows scroll in the outer scroll view together with their headers. Columns scroll in the inner one,
 * and their headers follow it on the UI thread.
 */
export function useGridScroll() {
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useAnimatedRef<Animated.ScrollView>();
  const scrollYRef = useRef(0);
  const scrollX = useSharedValue(0);
  const [windowX, setWindowX] = useState(0);
  const [windowY, setWindowY] = useState(0);

  const onHorizontalScroll = useAnimatedScrollHandler(
    ({ contentOffset: { x } }) => {
      if (roundToStep(x) !== roundToStep(scrollX.get())) {
        scheduleOnRN(setWindowX, roundToStep(x));
      }
      scrollX.set(x);
    },
  );
  const columnHeaderStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.get() }],
  }));

  function onVerticalScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollYRef.current = nativeEvent.contentOffset.y;
    setWindowY(roundToStep(scrollYRef.current));
  }

  function getScrollOffset(): Point {
    return { x: scrollX.get(), y: scrollYRef.current };
  }

  function revealRectangle(
    rectangle: LayoutRectangle,
    viewportWidth: number,
    viewportHeight: number,
  ) {
    const offset = getScrollOffset();
    const x = getRevealingOffset(
      offset.x,
      viewportWidth,
      rectangle.x,
      rectangle.width,
    );
    const y = getRevealingOffset(
      offset.y,
      viewportHeight,
      rectangle.y,
      rectangle.height,
    );
    if (x !== offset.x) {
      horizontalRef.current?.scrollTo({ x, animated: false });
    }
    if (y !== offset.y) {
      verticalRef.current?.scrollTo({ y, animated: false });
    }
  }

  return {
    windowX,
    windowY,
    verticalRef,
    horizontalRef,
    columnHeaderStyle,
    onVerticalScroll,
    onHorizontalScroll,
    getScrollOffset,
    revealRectangle,
  };
}
