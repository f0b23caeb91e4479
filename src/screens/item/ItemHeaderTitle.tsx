import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useSyncClient } from '../../sync/SyncClient';
import { TAP_TARGET_SIZE } from '../../theme/layout';
import type { ItemEditorProps } from './itemEditor';
import { SAVE_STATUS_APPEARANCES, useSaveStatus } from './useSaveStatus';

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

/** The title over the save status or `subtitle`. A press renames the item, runs the subtitle's action or opens the prompt of a refusal. */
export function ItemHeaderTitle({
  item,
  replica,
  subtitle,
  onRename,
}: ItemHeaderTitleProps) {
  const syncClient = useSyncClient();
  const status = useSaveStatus(replica);
  const { label, color } = SAVE_STATUS_APPEARANCES[status];
  const isRefused = status === 'refused';
  const visibleSubtitle = isRefused ? undefined : subtitle;

  function getAction(): HeaderSubtitle {
    if (isRefused) {
      return {
        label: `${item.title}, ${label}`,
        onPress: () => syncClient.setRefusalPrompt(replica, true),
      };
    }
    return subtitle
      ? { ...subtitle, label: `${item.title}, ${subtitle.label}` }
      : { label: `Rename ${item.title}`, onPress: onRename };
  }
  const action = getAction();
  return (
    <Pressable
      role="button"
      aria-label={action.label}
      accessibilityHint={isRefused ? undefined : label}
      onPress={() => action.onPress()}
      style={({ pressed }) => [styles.container, pressed && styles.pressed]}
    >
      <Text variant="heading" numberOfLines={1}>
        {item.title}
      </Text>
      <View style={styles.subtitle}>
        {visibleSubtitle && (
          <>
            <Text
              variant="caption"
              color="textMetadata"
              numberOfLines={1}
              style={styles.subtitleLabel}
            >
              {visibleSubtitle.label}
            </Text>
            <Icon name="chevron-down" size={14} color="textMetadata" />
          </>
        )}
        {(!visibleSubtitle || status === 'waiting') && (
          <Text
            variant="caption"
            color={color}
            numberOfLines={1}
            style={styles.subtitleLabel}
          >
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: TAP_TARGET_SIZE, justifyContent: 'center' },
  subtitle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  subtitleLabel: { flexShrink: 1 },
  pressed: { opacity: 0.5 },
});
