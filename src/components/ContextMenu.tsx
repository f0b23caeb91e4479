import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, TAB_BAR_HEIGHT } from '../theme/layout';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE } from '../theme/typography';
import { Icon, type IconName } from './Icon';
import { type MenuAnchor, MenuPressable } from './MenuPressable';
import { Text } from './Text';
import { useDismissHandler } from './useDismissHandler';

export const MENU_PORTAL_HOST = 'menus';

const MENU_WIDTH = 250;
const MENU_PADDING = 6;
const ROW_HEIGHT = 52;
const DIVIDER_HEIGHT = 9;
const ANCHOR_GAP = 8;
const WINDOW_MARGIN = 12;

export interface MenuAction {
  label: string;
  icon?: IconName;
  /** A tile, in place of `icon`. */
  leading?: ReactNode;
  isDestructive?: boolean;
  hasDividerAbove?: boolean;
  onPress(): void;
}

interface ContextMenuProps {
  anchor: MenuAnchor;
  actions: MenuAction[];
  /** Drawn above the scrim in the anchor's rectangle: a copy of the pressed row or button. */
  preview?: ReactNode;
  onClose(): void;
}

/** Open while it is mounted. */
export function ContextMenu({
  anchor,
  actions,
  preview,
  onClose,
}: ContextMenuProps) {
  const styles = useStyles(createStyles);
  const position = useMenuPosition(anchor, actions);
  useDismissHandler(onClose);
  return (
    <Portal hostName={MENU_PORTAL_HOST}>
      <Animated.View
        aria-modal
        accessibilityViewIsModal
        role="dialog"
        aria-label="Menu"
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(80)}
        style={styles.overlay}
      >
        <Pressable
          role="button"
          aria-label="Close menu"
          onPress={onClose}
          style={styles.scrim}
        />
        <View
          aria-hidden
          style={[
            styles.preview,
            { left: anchor.x, top: anchor.y, width: anchor.width },
          ]}
        >
          {preview}
        </View>
        <View style={[styles.menu, position]}>
          <ScrollView role="menu" bounces={false}>
            {actions.map(action => (
              <View key={action.label}>
                {hasDivider(action) && <View style={styles.divider} />}
                <MenuPressable
                  role="menuitem"
                  aria-label={action.label}
                  style={styles.row}
                  onPress={() => {
                    onClose();
                    action.onPress();
                  }}
                >
                  {action.icon ? (
                    <Icon name={action.icon} color={getActionColor(action)} />
                  ) : (
                    action.leading
                  )}
                  <Text color={getActionColor(action)} style={styles.label}>
                    {action.label}
                  </Text>
                </MenuPressable>
              </View>
            ))}
          </ScrollView>
        </View>
      </Animated.View>
    </Portal>
  );
}

function hasDivider(action: MenuAction): boolean {
  return action.hasDividerAbove ?? action.isDestructive ?? false;
}

function getActionColor(action: MenuAction) {
  return action.isDestructive ? 'error' : 'text';
}

/** Below the anchor where the menu fits, otherwise on the side with more room. */
function useMenuPosition(anchor: MenuAnchor, actions: MenuAction[]) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textScale = Math.min(Math.max(window.fontScale, 1), MAX_FONT_SCALE);
  const width = Math.min(
    MENU_WIDTH * textScale,
    window.width - 2 * WINDOW_MARGIN,
  );
  const height =
    actions.length * ROW_HEIGHT +
    actions.filter(hasDivider).length * DIVIDER_HEIGHT +
    2 * MENU_PADDING;
  const topWhenBelow = anchor.y + anchor.height + ANCHOR_GAP;
  const roomBelow =
    window.height - insets.bottom - WINDOW_MARGIN - topWhenBelow;
  const roomAbove = anchor.y - ANCHOR_GAP - insets.top - WINDOW_MARGIN;
  const fitsRight = anchor.x + width <= window.width - WINDOW_MARGIN;
  const left = Math.max(
    WINDOW_MARGIN,
    fitsRight ? anchor.x : anchor.x + anchor.width - width,
  );
  return roomBelow >= Math.min(height + TAB_BAR_HEIGHT, roomAbove)
    ? { left, width, top: topWhenBelow, maxHeight: roomBelow }
    : {
        left,
        width,
        bottom: window.height - anchor.y + ANCHOR_GAP,
        maxHeight: roomAbove,
      };
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    overlay: { ...StyleSheet.absoluteFill, zIndex: 10 },
    scrim: { flex: 1, backgroundColor: colors.scrim },
    preview: { position: 'absolute', pointerEvents: 'none' },
    menu: {
      position: 'absolute',
      padding: MENU_PADDING,
      borderRadius: radii.menu,
      borderCurve: 'continuous',
      backgroundColor: colors.surfaceElevated,
      ...shadows.menu,
    },
    row: {
      minHeight: ROW_HEIGHT,
      paddingHorizontal: 12,
      borderRadius: radii.card,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
    },
    label: { flex: 1 },
    divider: {
      height: 1,
      marginVertical: (DIVIDER_HEIGHT - 1) / 2,
      marginHorizontal: 12,
      backgroundColor: colors.separator,
    },
  });
}
