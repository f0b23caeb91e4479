import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gutters, TAP_TARGET_SIZE } from '../theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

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
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon="chevron-back" label="Back" onPress={() => onBack()} />
      )}
      <View style={styles.labels}>
        {children}
        {title && (
          <Text
            variant={onBack ? 'heading' : 'largeTitle'}
            role="heading"
            numberOfLines={1}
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
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    minHeight: TAP_TARGET_SIZE + 12,
    paddingTop: 4,
    paddingBottom: 8,
    paddingHorizontal: gutters.list,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  labels: { flex: 1, paddingLeft: 4 },
});
