import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { MenuPressable } from '../components/MenuPressable';
import { Text } from '../components/Text';
import { useIsLargeText } from '../components/useIsLargeText';
import type { ColorName } from '../theme/colors';
import { radii, TAP_TARGET_SIZE } from '../theme/layout';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';

interface SidebarRowProps {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  iconColor?: ColorName;
  trailing?: ReactNode;
  role?: 'tab' | 'link';
  isSelected: boolean;
  onPress(): void;
}

export function SidebarRow({
  label,
  accessibilityLabel,
  icon,
  iconColor,
  trailing,
  role = 'link',
  isSelected,
  onPress,
}: SidebarRowProps) {
  const styles = useStyles(createStyles);
  const lineCount = useIsLargeText() ? 2 : 1;
  return (
    <MenuPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Icon name={icon} color={iconColor} />
      <Text variant="rowTitle" numberOfLines={lineCount} style={styles.label}>
        {label}
      </Text>
      {trailing}
    </MenuPressable>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    row: {
      minHeight: TAP_TARGET_SIZE,
      paddingHorizontal: 12,
      borderRadius: radii.slide,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
    },
    selectedRow: { backgroundColor: colors.surface, ...shadows.card },
    label: { flex: 1 },
  });
}
