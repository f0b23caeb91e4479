import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import {
  gutters,
  MAX_FORM_WIDTH,
  radii,
  TAP_TARGET_SIZE,
} from '../theme/layout';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { fonts } from '../theme/typography';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useTabBarClearance } from './useBottomInset';

const VISIBILITY_MS = 4000;
/** For the create button, a footer, or a toolbar on the keyboard. */
const CONTROL_CLEARANCE = 64;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

interface ToastContent {
  message: string;
  action?: { label: string; onPress(): void };
}

const TOAST_CONFIG: ToastConfig = {
  capsule: ({ props, isVisible }) =>
    isVisible ? <ToastCapsule {...props} /> : null,
};

export function showToast(
  message: string,
  action?: ToastContent['action'],
): void {
  Toast.show({ type: 'capsule', props: { message, action } });
}

export function hideToast(): void {
  Toast.hide();
}

export function ToastHost() {
  // The library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardState(state => state.height);
  const bottomOffset =
    Math.max(useTabBarClearance(), keyboardHeight) + CONTROL_CLEARANCE;
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="capsule"
      position="bottom"
      bottomOffset={bottomOffset}
      animationConfig={animationConfig}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

function ToastCapsule({ message, action }: ToastContent) {
  const styles = useStyles(createStyles);
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.capsule}>
      <Text variant="secondary" color="textOnAction" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="button" color="textOnAction">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    capsule: {
      minHeight: 52,
      maxWidth: MAX_FORM_WIDTH,
      marginHorizontal: gutters.list,
      paddingHorizontal: 20,
      borderRadius: radii.menu,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 20,
      backgroundColor: colors.actionBackground,
      ...shadows.menu,
    },
    message: { flexShrink: 1, paddingVertical: 12, fontFamily: fonts.medium },
    action: {
      minWidth: TAP_TARGET_SIZE,
      minHeight: TAP_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
}
