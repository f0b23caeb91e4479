import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect, useState } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii } from '../theme/layout';
import { durationsMs } from '../theme/motion';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { getMenuPosition } from './menuPosition';
import { type MenuAnchor, MenuPressable } from './MenuPressable';
import { ModalDialog, useIsModalOpen, useModal } from './ModalStack';
import { Text } from './Text';

export const MENU_PORTAL_HOST = 'menus';

const MENU_PADDING = 6;
const ROW_HEIGHT = 52;
const DIVIDER_HEIGHT = 9;

const FADE_IN = {
  animationName: { from: { opacity: 0 } },
  animationDuration: durationsMs.menuFadeIn,
};
const FADE_OUT = {
  animationName: { to: { opacity: 0 } },
  animationDuration: durationsMs.menuFadeOut,
  animationFillMode: 'forwards',
} as const;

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
export function ContextMenu(props: ContextMenuProps) {
  const modal = useModal('Menu', props.onClose);
  const { width } = useWindowDimensions();
  const [initialWidth] = useState(width);
  const { onClose } = props;
  useEffect(() => {
    // A rotation or a resize moves the anchor.
    if (width !== initialWidth) {
      onClose();
    }
  }, [width, initialWidth, onClose]);
  return (
    <Portal hostName={MENU_PORTAL_HOST} handleOnUnmount={removeAfterFadeOut}>
      <MenuOverlay modal={modal} {...props} />
    </Portal>
  );
}

function removeAfterFadeOut(removePortal: () => void): void {
  setTimeout(removePortal, durationsMs.menuFadeOut);
}

function MenuOverlay({
  modal,
  anchor,
  actions,
  preview,
  onClose,
}: ContextMenuProps & { modal: ReturnType<typeof useModal> }) {
  const styles = useStyles(createStyles);
  const isOpen = useIsModalOpen(modal.modalId);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const position = getMenuPosition(
    anchor,
    getMenuHeight(actions),
    useWindowDimensions(),
    { ...insets, bottom: Math.max(insets.bottom, keyboardHeight) },
  );
  const previewPosition = {
    left: anchor.x,
    top: anchor.y,
    width: anchor.width,
  };
  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[styles.overlay, isOpen ? FADE_IN : FADE_OUT]}
    >
      <ModalDialog
        {...modal}
        style={isOpen ? styles.dialog : styles.closedDialog}
      >
        {/* First for a screen reader; zIndex draws it above the scrim. */}
        <View style={[styles.menu, position]}>
          <ScrollView role="menu" bounces={false}>
            {actions.map(action => (
              <MenuRow key={action.label} action={action} onClose={onClose} />
            ))}
          </ScrollView>
        </View>
        <Pressable
          role="button"
          aria-label="Close menu"
          onPress={onClose}
          style={styles.scrim}
        />
        {isOpen && (
          <View aria-hidden style={[styles.preview, previewPosition]}>
            {preview}
          </View>
        )}
      </ModalDialog>
    </Animated.View>
  );
}

function MenuRow({ action, onClose }: { action: MenuAction; onClose(): void }) {
  const styles = useStyles(createStyles);
  const color = action.isDestructive ? 'error' : 'text';
  return (
    <>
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
          <Icon name={action.icon} color={color} />
        ) : (
          action.leading
        )}
        <Text color={color} style={styles.label}>
          {action.label}
        </Text>
      </MenuPressable>
    </>
  );
}

function hasDivider(action: MenuAction): boolean {
  return action.hasDividerAbove ?? action.isDestructive ?? false;
}

function getMenuHeight(actions: MenuAction[]): number {
  return (
    actions.length * ROW_HEIGHT +
    actions.filter(hasDivider).length * DIVIDER_HEIGHT +
    2 * MENU_PADDING
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    overlay: {
      ...StyleSheet.absoluteFill,
      zIndex: 10,
      pointerEvents: 'box-none',
    },
    dialog: { flex: 1 },
    closedDialog: { flex: 1, pointerEvents: 'none' },
    scrim: { flex: 1, backgroundColor: colors.scrim },
    preview: { position: 'absolute', pointerEvents: 'none' },
    menu: {
      position: 'absolute',
      zIndex: 1,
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
