import { useEffect, useMemo, useState } from 'react';
import { createAnchorReader } from '#content/anchors';
import type { CommentThread } from '../../api/comments';
import type { Item } from '../../api/types';
import { useObservableValue } from '../../sync/ObservableValue';
import type { Replica } from '../../sync/Replica';

/** Reading a long document on every keystroke would slow typing down. */
const REFRESH_DELAY_MS = 500;

/** The threads whose block, cell or slide has been deleted. */
export function useDetachedThreadIds(
  { type }: Item,
  { doc, loadStatus }: Replica,
  threads: CommentThread[] = [],
): Set<string> {
  const isLoaded = useObservableValue(loadStatus) === 'ready';
  const loadedReader = useMemo(
    () => (isLoaded ? createAnchorReader(doc, type) : undefined),
    [isLoaded, doc, type],
  );
  const [refreshedReader, setRefreshedReader] = useState<typeof loadedReader>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleRefresh = () => {
      clearTimeout(timer);
      timer = setTimeout(
        () => setRefreshedReader(() => createAnchorReader(doc, type)),
        REFRESH_DELAY_MS,
      );
    };
    doc.on('update', scheduleRefresh);
    return () => {
      clearTimeout(timer);
      doc.off('update', scheduleRefresh);
    };
  }, [doc, type]);
  const readAnchor = refreshedReader ?? loadedReader;
  if (!readAnchor) {
    return new Set();
  }
  return new Set(
    threads
      .filter(
        ({ anchorBlockId }) =>
          anchorBlockId !== null && readAnchor(anchorBlockId) === undefined,
      )
      .map(({ id }) => id),
  );
}
