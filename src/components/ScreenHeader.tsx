import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gutters, TAP_TARGET_SIZE } from '../theme/layout';
import { MAX_HEADER_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';
import { MaxFontScaleContext, Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Without it the screen is a tab's root, and the title is large. */
  onBack?(): void;
  /** Replaces the title and subtitle. */
  children?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
  actions,
}: ScreenHeaderProps) {
  const titleLineCount = useIsLargeText() && onBack ? 2 : 1;
  return (
    <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
      <View style={styles.header}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            label="Back"
            onPress={() => onBack()}
          />
        )}
        <View style={styles.labels}>
          {children}
          {title && (
            <Text
              variant={onBack ? 'heading' : 'largeTitle'}
              role="heading"
              numberOfLines={titleLineCount}
            >
              {title}
            </Text>
          )}
          {subtitle && (
            <Text variant="caption" color="textMetadata" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    minHeight: TAP_TARGET_SIZE + 4,
    paddingTop: 4,
    paddingHorizontal: gutters.list,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  labels: { flex: 1, paddingLeft: 4 },
});
