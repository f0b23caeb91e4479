import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TAP_TARGET_SIZE } from '../../theme/layout';
import type { ItemEditorProps } from './itemEditor';
import { SaveStatusLabel } from './SaveStatusLabel';

export interface HeaderSubtitle {
  label: string;
  onPress(): void;
}

interface ItemHeaderTitleProps extends Pick<
  ItemEditorProps,
  'item' | 'replica'
> {
  subtitle?: HeaderSubtitle;
  onRename(): void;
}

export function ItemHeaderTitle({
  item,
  replica,
  subtitle,
  onRename,
}: ItemHeaderTitleProps) {
  return (
    <Pressable
      role="button"
      aria-label={
        subtitle ? `${item.title}, ${subtitle.label}` : `Rename ${item.title}`
      }
      onPress={() => (subtitle ? subtitle.onPress() : onRename())}
      style={({ pressed }) => [styles.container, pressed && styles.pressed]}
    >
      <Text variant="heading" numberOfLines={1}>
        {item.title}
      </Text>
      {subtitle ? (
        <View style={styles.subtitle}>
          <Text
            variant="caption"
            color="textMetadata"
            numberOfLines={1}
            style={styles.subtitleLabel}
          >
            {subtitle.label}
          </Text>
          <Icon name="chevron-down" size={14} color="textMetadata" />
        </View>
      ) : (
        <SaveStatusLabel replica={replica} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: TAP_TARGET_SIZE, justifyContent: 'center' },
  subtitle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  subtitleLabel: { flexShrink: 1 },
  pressed: { opacity: 0.5 },
});
