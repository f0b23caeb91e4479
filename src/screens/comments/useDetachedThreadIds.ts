import { useEffect, useState } from 'react';
import { createAnchorReader } from '#content/anchors';
import type { CommentThread } from '../../api/comments';
import type { Item } from '../../api/types';
import type { Replica } from '../../sync/Replica';

/** Reading a long document on every keystroke would slow typing down. */
const REFRESH_DELAY_MS = 500;

/** The threads whose block, cell or slide has been deleted. */
export function useDetachedThreadIds(
  { type }: Item,
  { doc }: Replica,
  threads: CommentThread[] = [],
): Set<string> {
  const [readAnchor, setReadAnchor] = useState(() =>
    createAnchorReader(doc, type),
  );
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleRefresh = () => {
      clearTimeout(timer);
      timer = setTimeout(
        () => setReadAnchor(() => createAnchorReader(doc, type)),
        REFRESH_DELAY_MS,
      );
    };
    doc.on('update', scheduleRefresh);
    return () => {
      clearTimeout(timer);
      doc.off('update', scheduleRefresh);
    };
  }, [doc, type]);
  return new Set(
    threads
      .filter(
        ({ anchorBlockId }) =>
          anchorBlockId !== null && readAnchor(anchorBlockId) === undefined,
      )
      .map(({ id }) => id),
  );
}
