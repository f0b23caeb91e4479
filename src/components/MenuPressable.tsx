import { useRef } from 'react';
import {
  type LayoutRectangle,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../theme/ThemeProvider';
import { useHover } from './useHover';

const LONG_PRESS_DELAY_MS = 350;
const MENU_ACCESSIBILITY_ACTIONS = [
  { name: 'longpress', label: 'More options' },
];

/** The window rectangle beside which a menu opens. */
export type MenuAnchor = LayoutRectangle;

interface MenuPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  onOpenMenu?(anchor: MenuAnchor): void;
}

/** A row that fills when pressed or hovered, and opens a menu on long-press or right-click. */
export function MenuPressable({
  style,
  onPress,
  onOpenMenu,
  ...props
}: MenuPressableProps) {
  const { colors } = useTheme();
  const { triggerHaptic } = useServices();
  const viewRef = useRef<View>(null);
  const { isHovered, hoverProps } = useHover();

  function openMenu(event: { preventDefault?(): void }) {
    event.preventDefault?.();
    triggerHaptic('impactMedium');
    onOpenMenu?.(measureView(viewRef.current));
  }

  const menuProps = onOpenMenu && {
    onLongPress: openMenu,
    delayLongPress: LONG_PRESS_DELAY_MS,
    accessibilityActions: MENU_ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: openMenu,
    ...(Platform.OS === 'web' && { onContextMenu: openMenu }),
  };
  return (
    <Pressable
      ref={viewRef}
      role="button"
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        style,
        (pressed || isHovered) && { backgroundColor: colors.controlFill },
      ]}
      {...hoverProps}
      {...menuProps}
      {...props}
    />
  );
}

export function measureView(view: View | null): MenuAnchor {
  const {
    x = 0,
    y = 0,
    width = 0,
    height = 0,
  } = view?.getBoundingClientRect?.() ?? {};
  return { x, y, width, height };
}
