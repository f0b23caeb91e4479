import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radii, TAP_TARGET_SIZE } from '../theme/layout';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { useHover } from './useHover';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(event: GestureResponderEvent): void;
  /** Use `plain` inside a ButtonGroup or a row. */
  variant?: 'floating' | 'plain' | 'primary';
  color?: ColorName;
  badgeCount?: number;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'floating',
  color,
  badgeCount = 0,
  isSelected,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles(createStyles);
  const { isHovered, hoverProps } = useHover();
  return (
    <ScalePressable
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      accessibilityValue={
        badgeCount > 0 ? { text: String(badgeCount) } : undefined
      }
      disabled={isDisabled}
      onPress={onPress}
      {...hoverProps}
      style={[
        styles.button,
        styles[variant],
        isHovered &&
          (variant === 'primary' ? styles.hoveredPrimary : styles.hovered),
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon
        name={icon}
        color={color ?? (variant === 'primary' ? 'textOnAction' : 'textSubtle')}
      />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </ScalePressable>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    button: {
      width: TAP_TARGET_SIZE,
      height: TAP_TARGET_SIZE,
      borderRadius: radii.capsule,
      alignItems: 'center',
      justifyContent: 'center',
    },
    floating: { backgroundColor: colors.surfaceElevated, ...shadows.floating },
    plain: {},
    primary: { backgroundColor: colors.actionBackground },
    hovered: { backgroundColor: colors.controlFill },
    hoveredPrimary: { opacity: 0.88 },
    selected: { backgroundColor: colors.selectedFill },
    disabled: { opacity: 0.4 },
    badge: { position: 'absolute', top: 0, right: -2 },
  });
}
