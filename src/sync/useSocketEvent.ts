import { useEffect, useEffectEvent } from 'react';
import { useSyncClient } from './SyncClient';

export function useSocketEvent<Payload>(
  event: string,
  listener: (payload: Payload) => void,
): void {
  const { socket } = useSyncClient();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const forwardEvent = (payload: Payload) => handleEvent(payload);
    socket.on(event, forwardEvent);
    return () => {
      socket.off(event, forwardEvent);
    };
  }, [socket, event]);
}
