import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gutters } from '../theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onClose(): void;
}

export function SheetHeader({
  title,
  subtitle,
  actions,
  onClose,
}: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        <Text
          variant={subtitle ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textMetadata" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 8,
    paddingBottom: 12,
    paddingLeft: gutters.document,
    paddingRight: gutters.list,
  },
  labels: { flex: 1 },
});
