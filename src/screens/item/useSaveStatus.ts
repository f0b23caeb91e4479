import { selectIsSyncPaused } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { useObservableValue } from '../../sync/ObservableValue';
import type { Replica } from '../../sync/Replica';
import { useHeldCondition } from '../../sync/useHeldCondition';

export const SAVE_STATUS_APPEARANCES = {
  saved: { label: 'Saved', color: 'textMetadata' },
  saving: { label: 'Saving…', color: 'textMetadata' },
  waiting: { label: 'Not synced yet', color: 'warning' },
  refused: { label: 'Couldn’t sync your changes', color: 'error' },
} as const;

/** `saved` only when the server has the item, its title and every edit. */
export function useSaveStatus(
  replica: Replica,
): keyof typeof SAVE_STATUS_APPEARANCES {
  const isRefused = useObservableValue(replica.refusal) !== null;
  const isUnsynced = useHeldCondition(
    replica.saveStatus,
    status => status !== 'saved',
  );
  const isSyncPaused = useAppSelector(selectIsSyncPaused);
  const pendingItem = useAppSelector(
    state => state.pendingItems[replica.itemId],
  );
  if (isRefused) {
    return 'refused';
  }
  if (!isUnsynced && !pendingItem) {
    return 'saved';
  }
  return isSyncPaused || pendingItem?.isOverLimit ? 'waiting' : 'saving';
}
