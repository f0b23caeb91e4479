import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../theme/colors';
import { radii, TAP_TARGET_SIZE } from '../theme/layout';
import type { Theme } from '../theme/theme';
import { useStyles, useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useHover } from './useHover';

const LABEL_COLORS = {
  primary: 'textOnAction',
  outline: 'text',
  tonal: 'text',
  plain: 'textSubtle',
  destructive: 'textOnTint',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isSmall?: boolean;
  isPending?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isPending,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = LABEL_COLORS[variant];
  const { isHovered, hoverProps } = useHover();
  const isFilled = variant === 'primary' || variant === 'destructive';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      {...hoverProps}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isSmall && styles.small,
        isHovered && (isFilled ? styles.hoveredFilled : styles.hovered),
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && !isPending && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isSmall ? 'label' : 'button'}
        color={color}
        isCentered
        style={[styles.label, isPending && styles.hidden]}
      >
        {label}
      </Text>
      {isPending && (
        <ActivityIndicator
          aria-hidden
          color={colors[color]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Pressable>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    button: {
      minHeight: 52,
      paddingHorizontal: 24,
      paddingVertical: 8,
      // Fully round on one line; a label that wraps stays inside the corners.
      borderRadius: radii.sheet,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
    },
    small: { minHeight: TAP_TARGET_SIZE, paddingHorizontal: 18 },
    primary: { backgroundColor: colors.actionBackground },
    outline: { backgroundColor: colors.surfaceElevated, ...shadows.card },
    tonal: { backgroundColor: colors.controlFill },
    plain: {},
    destructive: { backgroundColor: colors.error },
    hovered: { backgroundColor: colors.selectedFill },
    hoveredFilled: { opacity: 0.88 },
    pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
    disabled: { opacity: 0.4 },
    label: { flexShrink: 1 },
    hidden: { opacity: 0 },
  });
}
