import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { type MenuAnchor, MenuPressable } from './MenuPressable';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'aria-expanded' | 'aria-selected'
> {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  /** A tile or avatar, in place of `icon`. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  color?: ColorName;
  /** The default is 52, or 64 with a subtitle. */
  minHeight?: number;
  onPress?(): void;
  onOpenMenu?(anchor: MenuAnchor): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  hasChevron,
  color,
  minHeight = subtitle ? 64 : 52,
  onPress,
  onOpenMenu,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const lineCounts = isLargeText
    ? { title: 3, subtitle: 4 }
    : { title: subtitle ? 1 : 2, subtitle: 2 };
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={[styles.body, { minHeight }]}>
        <View style={[styles.columns, isLargeText && styles.wrappingColumns]}>
          <View style={isLargeText ? styles.wideLabels : styles.labels}>
            <Text
              variant="rowTitle"
              color={color}
              numberOfLines={lineCounts.title}
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text
                variant="secondary"
                color="textMetadata"
                numberOfLines={lineCounts.subtitle}
              >
                {subtitle}
              </Text>
            )}
          </View>
          {value !== undefined && (
            <Text variant="secondary" color="textMetadata">
              {value}
            </Text>
          )}
          {trailing}
        </View>
        {hasChevron && (
          <Icon name="chevron-forward" size={20} color="controlBorder" />
        )}
      </View>
    </>
  );
  if (!onPress && !onOpenMenu) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <MenuPressable
      onPress={onPress}
      onOpenMenu={onOpenMenu}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </MenuPressable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingLeft: 16,
    },
    body: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingRight: 16,
      borderTopWidth: 1,
      borderTopColor: colors.separator,
    },
    columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
    labels: { flex: 1, paddingVertical: 10 },
    // A value or a control that does not fit beside the labels moves under them.
    wrappingColumns: { flexWrap: 'wrap', rowGap: 4, paddingVertical: 10 },
    wideLabels: { flexGrow: 1, flexBasis: '72%' },
  });
}
