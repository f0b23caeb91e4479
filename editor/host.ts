import type { HostMessage, MessageOfType, PageMessage } from './messages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
    receiveHostMessage(json: string): void;
  }
}

const listeners = new Set<(message: HostMessage) => void>();

window.receiveHostMessage = json => {
  const message: HostMessage = JSON.parse(json);
  listeners.forEach(listener => listener(message));
};

window.addEventListener('message', event => {
  if (event.source === window.parent && window.parent !== window) {
    window.receiveHostMessage(event.data);
  }
});

export function sendToHost(message: PageMessage): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(json);
  } else {
    window.parent.postMessage(json, '*');
  }
}

export function addHostListener<Type extends HostMessage['type']>(
  type: Type,
  listener: (message: MessageOfType<HostMessage, Type>) => void,
): void {
  listeners.add(message => {
    if (message.type === type) {
      listener(message as MessageOfType<HostMessage, Type>);
    }
  });
}
