import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useAppDispatch } from '../../store/hooks';
import {
  messageDequeued,
  messageQueued,
  type OutboxEntry,
} from '../../store/outboxSlice';
import { TAP_TARGET_SIZE } from '../../theme/layout';
import { useCopyBody } from '../conversation/useCopyBody';

export function OutboxStatus({ entry }: { entry: OutboxEntry }) {
  const dispatch = useAppDispatch();
  const copyBody = useCopyBody();
  if (entry.status === 'pending') {
    return (
      <View style={[styles.row, styles.pending]}>
        <Icon name="time-outline" size={15} color="textMetadata" />
        <Text variant="caption" color="textMetadata">
          Pending
        </Text>
      </View>
    );
  }

  function deleteEntry() {
    dispatch(messageDequeued(entry.clientId));
    showToast('Unsent message deleted', {
      label: 'Send again',
      onPress: () => dispatch(messageQueued(entry)),
    });
  }

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        onPress={() => dispatch(messageQueued(entry))}
        style={({ pressed }) => [
          styles.row,
          styles.retryButton,
          pressed && styles.pressed,
        ]}
      >
        <Icon name="alert-circle" size={16} color="error" />
        <Text variant="caption" color="error" style={styles.label}>
          Not sent. Tap to retry.
        </Text>
      </Pressable>
      <IconButton
        icon="copy-outline"
        label="Copy unsent message"
        variant="plain"
        onPress={() => copyBody(entry.body)}
      />
      <IconButton
        icon="trash-outline"
        label="Delete unsent message"
        variant="plain"
        onPress={deleteEntry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  pending: { paddingTop: 4, paddingRight: 4 },
  retryButton: { flexShrink: 1, minHeight: TAP_TARGET_SIZE },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.5 },
});
