import { useIsFocused } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetBackground, SheetHandle } from '../../components/BottomSheet';
import {
  SheetHeader,
  type SheetHeaderProps,
} from '../../components/SheetHeader';
import { useBottomInset } from '../../components/useBottomInset';
import { useDismissHandler } from '../../components/useDismissHandler';
import {
  useReserveSidePanelSpace,
  useResponsiveLayout,
} from '../../components/useResponsiveLayout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { usePanelHeight } from './usePanelHeight';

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
  const { heightStyle, dragGesture, isDragging } = usePanelHeight({
    isWide,
    isKeyboardVisible,
    onClose: headerProps.onClose,
  });
  const isFocused = useIsFocused();
  useReserveSidePanelSpace(isWide && isFocused);
  const paddingBottom = isKeyboardVisible ? KEYBOARD_GAP : bottomInset;
  const frameStyle = isWide
    ? [
        styles.sidePanel,
        { paddingTop: Math.max(insets.top, 4), paddingRight: insets.right },
      ]
    : styles.sheet;

  // Both layouts share one tree, so that a resized window keeps what the children hold.
  return (
    <>
      {/* The editor page would otherwise take a pointer that moves over it. */}
      {isDragging && <View style={StyleSheet.absoluteFill} />}
      <Animated.View
        role="complementary"
        aria-label={headerProps.title}
        onAccessibilityEscape={headerProps.onClose}
        style={[frameStyle, { paddingBottom }, heightStyle]}
      >
        {/* Under a pushed screen, the back button belongs to that screen. */}
        {isFocused && <DismissHandler onDismiss={headerProps.onClose} />}
        {!isWide && <SheetBackground />}
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            {!isWide && <SheetHandle />}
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

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    sheet: { position: 'absolute', left: 0, right: 0, bottom: 0 },
    sidePanel: {
      width: SIDE_PANEL_WIDTH,
      borderLeftWidth: 1,
      borderLeftColor: colors.separator,
      backgroundColor: colors.background,
    },
    content: { flex: 1 },
  });
}
