import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useIsLargeText } from '../../components/useIsLargeText';

/** Fractions of the frame's height. */
export const COLLAPSED_HEIGHT_RATIO = 0.58;
const EXPANDED_HEIGHT_RATIO = 0.92;
const DISMISS_HEIGHT_RATIO = 0.38;
const VELOCITY_PROJECTION_SECONDS = 0.15;
const DRAG_THRESHOLD = 8;

interface PanelHeightOptions {
  isWide: boolean;
  isKeyboardVisible: boolean;
  onClose(): void;
}

/** A side panel has the full height. On a phone the height follows a drag of the header, and the keyboard. */
export function usePanelHeight({
  isWide,
  isKeyboardVisible,
  onClose,
}: PanelHeightOptions) {
  const { height: windowHeight } = useWindowDimensions();
  const [isDragging, setIsDragging] = useState(false);
  // Large text leaves the collapsed sheet no room for content.
  const [isExpanded, setIsExpanded] = useState<boolean>();
  const isLargeText = useIsLargeText();
  const restingRatio =
    (isExpanded ?? isLargeText) || isKeyboardVisible
      ? EXPANDED_HEIGHT_RATIO
      : COLLAPSED_HEIGHT_RATIO;
  const heightRatio = useSharedValue(0);
  useEffect(
    () => heightRatio.set(withTiming(restingRatio)),
    [heightRatio, restingRatio],
  );

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isWide)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => setIsDragging(true))
    .onFinalize(() => setIsDragging(false))
    .onUpdate(({ translationY }) =>
      heightRatio.set(
        Math.min(
          EXPANDED_HEIGHT_RATIO,
          restingRatio - translationY / windowHeight,
        ),
      ),
    )
    .onEnd(({ translationY, velocityY }) => {
      const projectedRatio =
        restingRatio -
        (translationY + velocityY * VELOCITY_PROJECTION_SECONDS) / windowHeight;
      if (projectedRatio < DISMISS_HEIGHT_RATIO) {
        onClose();
        return;
      }
      heightRatio.set(withTiming(restingRatio));
      setIsExpanded(
        projectedRatio > (COLLAPSED_HEIGHT_RATIO + EXPANDED_HEIGHT_RATIO) / 2,
      );
    });
  const heightStyle = useAnimatedStyle(() => ({
    height: `${isWide ? 100 : heightRatio.get() * 100}%`,
  }));
  return { heightStyle, dragGesture, isDragging };
}
