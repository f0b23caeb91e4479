import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gutters } from '../theme/layout';
import { MAX_HEADER_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';
import { MaxFontScaleContext, Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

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
  const isLargeText = useIsLargeText();
  return (
    <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
      <View style={styles.header}>
        <View style={styles.labels}>
          <Text
            variant={subtitle ? 'heading' : 'title'}
            role="heading"
            numberOfLines={isLargeText ? 3 : 2}
          >
            {title}
          </Text>
          {subtitle && (
            <Text
              variant="caption"
              color="textMetadata"
              numberOfLines={isLargeText ? 2 : 1}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
    </MaxFontScaleContext>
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
