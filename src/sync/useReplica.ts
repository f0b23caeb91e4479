import { useEffect, useState } from 'react';
import type { Replica } from './Replica';
import { useSyncClient } from './SyncClient';

/** Holds the item's replica while the component is mounted. Undefined during the first render; a new object after a reset. */
export function useReplica(itemId: string): Replica | undefined {
  const syncClient = useSyncClient();
  const [replica, setReplica] = useState<Replica>();
  useEffect(() => {
    const currentReplica = syncClient.acquireReplica(itemId);
    const readReplica = () => setReplica(currentReplica.getValue());
    const unsubscribe = currentReplica.subscribe(readReplica);
    readReplica();
    return () => {
      unsubscribe();
      syncClient.releaseReplica(itemId);
    };
  }, [syncClient, itemId]);
  return replica?.itemId === itemId ? replica : undefined;
}
