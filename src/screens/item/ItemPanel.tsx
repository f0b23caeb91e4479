import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetBackground, SheetHandle } from '../../components/BottomSheet';
import {
  SheetHeader,
  type SheetHeaderProps,
} from '../../components/SheetHeader';
import { useBottomInset } from '../../components/useBottomInset';
import { useDismissHandler } from '../../components/useDismissHandler';
import {
  useAnnounceSidePanel,
  useResponsiveLayout,
} from '../../components/useResponsiveLayout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';

/** Fractions of the frame's height. */
export const COLLAPSED_HEIGHT_RATIO = 0.58;
const EXPANDED_HEIGHT_RATIO = 0.92;
const DISMISS_HEIGHT_RATIO = 0.38;
const VELOCITY_PROJECTION_SECONDS = 0.15;
const DRAG_THRESHOLD = 8;
const KEYBOARD_GAP = 8;
const SIDE_PANEL_WIDTH = 360;

interface ItemPanelProps extends SheetHeaderProps {
  children: ReactNode;
}

/**
 * A non-modal sheet over the item, or a side panel in a wide window. It resizes instead of sliding,
 * so its children use ordinary lists and inputs, and it keeps them above the keyboard and the home bar.
 */
export function ItemPanel({ children, ...headerProps }: ItemPanelProps) {
  const styles = useStyles(createStyles);
  const { isWide } = useResponsiveLayout();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const { heightStyle, dragGesture, isDragging } = useSheetHeight(
    isKeyboardVisible,
    headerProps.onClose,
  );
  const isFocused = useIsFocused();
  useAnnounceSidePanel(isWide && isFocused);
  // Under a pushed screen, the back button belongs to that screen.
  const dismissHandler = isFocused && (
    <DismissHandler onDismiss={headerProps.onClose} />
  );
  const paddingBottom = isKeyboardVisible ? KEYBOARD_GAP : bottomInset;

  if (isWide) {
    return (
      <View
        role="complementary"
        aria-label={headerProps.title}
        style={[
          styles.sidePanel,
          { paddingTop: Math.max(insets.top, 4), paddingBottom },
        ]}
      >
        {dismissHandler}
        <SheetHeader {...headerProps} />
        <View style={styles.content}>{children}</View>
      </View>
    );
  }
  return (
    <>
      {/* The editor page would otherwise take a pointer that moves over it. */}
      {isDragging && <View style={StyleSheet.absoluteFill} />}
      <Animated.View
        role="complementary"
        aria-label={headerProps.title}
        style={[styles.sheet, { paddingBottom }, heightStyle]}
      >
        {dismissHandler}
        <SheetBackground />
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHandle />
            <SheetHeader {...headerProps} />
          </View>
        </GestureDetector>
        <View style={styles.content}>{children}</View>
      </Animated.View>
    </>
  );
}

function DismissHandler({ onDismiss }: { onDismiss(): void }) {
  useDismissHandler(onDismiss);
  return null;
}

function useSheetHeight(isKeyboardVisible: boolean, onClose: () => void) {
  const { height: windowHeight } = useWindowDimensions();
  const [isDragging, setIsDragging] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const restingRatio =
    isExpanded || isKeyboardVisible
      ? EXPANDED_HEIGHT_RATIO
      : COLLAPSED_HEIGHT_RATIO;
  const heightRatio = useSharedValue(0);
  useEffect(
    () => heightRatio.set(withTiming(restingRatio)),
    [heightRatio, restingRatio],
  );

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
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
    height: `${heightRatio.get() * 100}%`,
  }));
  return { heightStyle, dragGesture, isDragging };
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    sheet: { position: 'absolute', left: 0, right: 0, bottom: 0 },
    sidePanel: {
      flex: 1,
      width: SIDE_PANEL_WIDTH,
      borderLeftWidth: 1,
      borderLeftColor: colors.separator,
      backgroundColor: colors.background,
    },
    content: { flex: 1 },
  });
}
