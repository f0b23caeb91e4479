import { useCallback, useEffect, useSyncExternalStore } from 'react';
import type { CalculatedSheet } from '#content/sheet/calculated-sheet';
import { hasErrorCode, hasErrorReason } from '../../../api/errors';
import { useItem } from '../../../api/items';
import { useReplica } from '../../../sync/useReplica';
import { UNAVAILABLE_ITEM_TEXTS } from '../../item/unavailableTexts';
import { useCalculatedSheet } from '../longCalculations';

export const UNAVAILABLE_TEXTS = {
  ...UNAVAILABLE_ITEM_TEXTS,
  trashed: {
    ...UNAVAILABLE_ITEM_TEXTS.trashed,
    title: 'This sheet was deleted',
  },
  removed: {
    title: 'These cells were deleted',
    message: 'Tap the heading to choose other cells.',
  },
};

export type UnavailableStatus = keyof typeof UNAVAILABLE_TEXTS;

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
