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
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={`Rename ${item.title}`}
        hitSlop={subtitle && TITLE_HIT_SLOP}
        onPress={() => onRename()}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Text variant="heading" numberOfLines={1}>
          {item.title}
        </Text>
        {!subtitle && <SaveStatusLabel replica={replica} />}
      </Pressable>
      {subtitle && (
        <Pressable
          role="button"
          aria-label={subtitle.label}
          hitSlop={SUBTITLE_HIT_SLOP}
          onPress={() => subtitle.onPress()}
          style={({ pressed }) => [styles.subtitle, pressed && styles.pressed]}
        >
          <Text
            variant="caption"
            color="textMetadata"
            numberOfLines={1}
            style={styles.subtitleLabel}
          >
            {subtitle.label}
          </Text>
          <Icon name="chevron-down" size={14} color="textMetadata" />
        </Pressable>
      )}
    </View>
  );
}

// The two lines share the header's height, so each target extends away from the other.
const TITLE_HIT_SLOP = { top: 24 };
const SUBTITLE_HIT_SLOP = { bottom: 24 };

const styles = StyleSheet.create({
  container: { minHeight: TAP_TARGET_SIZE, justifyContent: 'center' },
  subtitle: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  subtitleLabel: { flexShrink: 1 },
  pressed: { opacity: 0.5 },
});
