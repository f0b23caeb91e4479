import { useCallback, useEffect, useSyncExternalStore } from 'react';
import type { CalculatedSheet } from '#content/sheet/calculated-sheet';
import { hasErrorCode, hasErrorReason } from '../../../api/errors';
import { useItem } from '../../../api/items';
import { useReplica } from '../../../sync/useReplica';
import { useCalculatedSheet } from '../longCalculations';

export type UnavailableStatus =
  'noAccess' | 'trashed' | 'notCached' | 'removed';

export const UNAVAILABLE_TEXTS: Record<
  UnavailableStatus,
  { title: string; message: string }
> = {
  noAccess: { title: 'No access', message: 'Ask the person who shared this.' },
  trashed: {
    title: 'This sheet was deleted',
    message: 'Look for it in Trash.',
  },
  notCached: {
    title: 'Not available offline',
    message: 'Connect once to keep this on your device.',
  },
  removed: {
    title: 'These cells were deleted',
    message: 'Tap the heading to choose other cells.',
  },
};

export type OpenSheet =
  | { status: 'loading' }
  | { status: Exclude<UnavailableStatus, 'removed'> }
  | { status: 'ready'; title: string; sheet: CalculatedSheet };

/** Holds the replica of a sheet that is shown inside another item. */
export function useOpenSheet(itemId: string): OpenSheet {
  const replica = useReplica(itemId);
  const { data: item, error, refetch } = useItem(itemId);
  const subscribe = useCallback(
    (listener: () => void) =>
      replica?.loadStatus.subscribe(listener) ?? (() => undefined),
    [replica],
  );
  const loadStatus = useSyncExternalStore(subscribe, () =>
    replica?.loadStatus.getValue(),
  );
  const sheet = useCalculatedSheet(
    loadStatus === 'ready' ? replica?.doc : undefined,
  );

  // Only the item's request tells a trashed sheet from one that the user may not open.
  useEffect(() => {
    if (loadStatus === 'unavailable') {
      refetch();
    }
  }, [loadStatus, refetch]);

  if (loadStatus === 'unavailable' || hasErrorCode(error, 'not_found')) {
    return {
      status: hasErrorReason(error, 'item_trashed') ? 'trashed' : 'noAccess',
    };
  }
  if (sheet) {
    return {
      status: 'ready',
      title: item?.title ?? 'Sheet',
      sheet,
    };
  }
  return { status: loadStatus === 'failed' ? 'notCached' : 'loading' };
}
