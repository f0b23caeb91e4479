import { Pressable, StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import type { Replica } from '../../sync/Replica';
import { useSyncClient } from '../../sync/SyncClient';
import { TAP_TARGET_SIZE } from '../../theme/layout';
import { SAVE_STATUS_APPEARANCES, useSaveStatus } from './useSaveStatus';

/** The header of an item whose title is in its page. A refusal opens its prompt. */
export function SaveStatusLabel({ replica }: { replica: Replica }) {
  const syncClient = useSyncClient();
  const status = useSaveStatus(replica);
  const { label, color } = SAVE_STATUS_APPEARANCES[status];
  const text = (
    <Text variant="caption" color={color} numberOfLines={2}>
      {label}
    </Text>
  );
  return status === 'refused' ? (
    <Pressable
      role="button"
      onPress={() => syncClient.setRefusalPrompt(replica, true)}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {text}
    </Pressable>
  ) : (
    text
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TAP_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.5 },
});
