import { Pressable } from 'react-native';
import { Text } from '../../components/Text';
import { selectIsSyncPaused } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { useObservableValue } from '../../sync/ObservableValue';
import type { Replica } from '../../sync/Replica';
import { useSyncClient } from '../../sync/SyncClient';
import { useHeldCondition } from '../../sync/useHeldCondition';

/** Says "Saved" only when the server has the item, its title and every edit. */
export function SaveStatusLabel({ replica }: { replica: Replica }) {
  const syncClient = useSyncClient();
  const isRefused = useObservableValue(replica.refusal) !== null;
  const isUnsynced = useHeldCondition(
    replica.saveStatus,
    status => status !== 'saved',
  );
  const isSyncPaused = useAppSelector(selectIsSyncPaused);
  const pending = useAppSelector(state => state.pendingItems[replica.itemId]);
  if (isRefused) {
    return (
      <Pressable
        role="button"
        hitSlop={15}
        onPress={() => syncClient.setRefusalPrompt(replica, true)}
      >
        <Text variant="caption" color="error" numberOfLines={1}>
          Couldn’t sync your changes
        </Text>
      </Pressable>
    );
  }
  const isSaved = !isUnsynced && !pending;
  const isWaiting = !isSaved && (isSyncPaused || pending?.isOverLimit);
  const progressLabel = isSaved ? 'Saved' : 'Saving…';
  return (
    <Text
      variant="caption"
      color={isWaiting ? 'warning' : 'textMetadata'}
      numberOfLines={1}
    >
      {isWaiting ? 'Not synced yet' : progressLabel}
    </Text>
  );
}
