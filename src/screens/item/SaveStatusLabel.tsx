import { Pressable } from 'react-native';
import { Text } from '../../components/Text';
import { selectIsSyncPaused } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { useObservableValue } from '../../sync/ObservableValue';
import type { Replica } from '../../sync/Replica';
import { useSyncClient } from '../../sync/SyncClient';

/** Says "Saved" only when the server has the item, its title and every edit. */
export function SaveStatusLabel({ replica }: { replica: Replica }) {
  const syncClient = useSyncClient();
  const saveStatus = useObservableValue(replica.saveStatus);
  const isSyncPaused = useAppSelector(selectIsSyncPaused);
  const pending = useAppSelector(state => state.pendingItems[replica.itemId]);
  if (saveStatus === 'refused') {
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
  const isSaved = saveStatus === 'saved' && !pending;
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
