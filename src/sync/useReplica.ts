import { useEffect, useState } from 'react';
import type { Replica } from './Replica';
import { useSyncClient } from './SyncClient';

/** Holds the item's replica while the component is mounted. Undefined during the first render. */
export function useReplica(itemId: string): Replica | undefined {
  const syncClient = useSyncClient();
  const [replica, setReplica] = useState<Replica>();
  useEffect(() => {
    setReplica(syncClient.acquireReplica(itemId));
    return () => syncClient.releaseReplica(itemId);
  }, [syncClient, itemId]);
  return replica?.itemId === itemId ? replica : undefined;
}
