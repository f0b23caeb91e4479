import { hasErrorCode, hasErrorReason } from '../../api/errors';
import type { useItem } from '../../api/items';
import { EmptyState } from '../../components/EmptyState';
import { LoadError } from '../../components/LoadError';
import { SkeletonPage } from '../../components/Skeleton';
import { selectIsSyncPaused } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { useObservableValue } from '../../sync/ObservableValue';
import type { Replica } from '../../sync/Replica';
import { UNAVAILABLE_ITEM_TEXTS } from './unavailableTexts';

interface ItemLoadStateProps {
  replica: Replica;
  itemQuery: ReturnType<typeof useItem>;
}

/** Shown while an item or its replica is not loaded: a skeleton, or the cause. */
export function ItemLoadState({
  replica,
  itemQuery: { error, refetch },
}: ItemLoadStateProps) {
  const isSyncPaused = useAppSelector(selectIsSyncPaused);
  const loadStatus = useObservableValue(replica.loadStatus);
  if (loadStatus === 'unavailable' || hasErrorCode(error, 'not_found')) {
    const cause = hasErrorReason(error, 'item_trashed')
      ? 'trashed'
      : 'noAccess';
    return <EmptyState {...UNAVAILABLE_ITEM_TEXTS[cause]} />;
  }
  if (!error && loadStatus !== 'failed') {
    return <SkeletonPage />;
  }
  return isSyncPaused ? (
    <EmptyState {...UNAVAILABLE_ITEM_TEXTS.notCached} />
  ) : (
    <LoadError
      subject="this item"
      onRetry={() => Promise.all([refetch(), replica.synchronize()])}
    />
  );
}
