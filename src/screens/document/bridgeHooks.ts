import { useEffect, useEffectEvent } from 'react';
import type {
  HostMessage,
  MessageOfType,
  PageMessage,
} from '../../../editor/messages';
import type { EditorBridge } from './EditorBridge';

export function usePageMessage<Type extends PageMessage['type']>(
  bridge: EditorBridge,
  type: Type,
  listener: (message: MessageOfType<PageMessage, Type>) => void,
): void {
  const handleMessage = useEffectEvent(listener);
  useEffect(
    () => bridge.addListener(type, message => handleMessage(message)),
    [bridge, type],
  );
}

/** Sends `message` whenever its content changes, and again to a reloaded page. */
export function usePageState(bridge: EditorBridge, message: HostMessage): void {
  const json = JSON.stringify(message);
  useEffect(
    () => bridge.runOnEachLoad(() => bridge.sendMessage(JSON.parse(json))),
    [bridge, json],
  );
}
