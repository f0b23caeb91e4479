import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import type { EditorBridge } from './EditorBridge';

const PONG_TIMEOUT_MS = 3000;

/** The system can end a page's process in the background without an event, so the page is asked on return. */
export function useHealthCheck(
  bridge: EditorBridge,
  isEnabled: boolean,
  onUnresponsive: () => void,
): void {
  const handleTimeout = useEffectEvent(onUnresponsive);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    const removePongListener = bridge.addListener('pong', () =>
      clearTimeout(timer),
    );
    const subscription = AppState.addEventListener('change', state => {
      clearTimeout(timer);
      if (state === 'active') {
        timer = setTimeout(() => handleTimeout(), PONG_TIMEOUT_MS);
        bridge.sendMessage({ type: 'ping' });
      }
    });
    return () => {
      clearTimeout(timer);
      removePongListener();
      subscription.remove();
    };
  }, [bridge, isEnabled]);
}
