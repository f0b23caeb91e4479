import { fromByteArray, toByteArray } from 'base64-js';
import { createRef } from 'react';
import * as Y from 'yjs';
import type {
  EditorCommand,
  HostMessage,
  MessageOfType,
  PageMessage,
} from '../../../editor/messages';
import type { EditorHostHandle } from '../../services/EditorHost';
import { ObservableValue } from '../../sync/ObservableValue';
import type { Replica } from '../../sync/Replica';

type PageListener = (message: PageMessage) => void;

/** Connects a replica to the editor page, which holds only a disposable copy of the content. */
export class EditorBridge {
  readonly hostRef = createRef<EditorHostHandle>();
  /** Increases each time that a page, new or reloaded, has shown the content. */
  readonly pageLoadCount = new ObservableValue(0);
  private readonly listeners = new Set<PageListener>();
  private isPageListening = false;

  constructor(private readonly replica: Replica) {}

  /** Returns the function that stops forwarding. */
  forwardUpdates(): () => void {
    const forwardUpdate = (update: Uint8Array, origin: unknown) => {
      if (origin !== this) {
        this.sendMessage({ type: 'update', update: fromByteArray(update) });
      }
    };
    this.replica.doc.on('update', forwardUpdate);
    return () => this.replica.doc.off('update', forwardUpdate);
  }

  /** Dropped before the handshake, whose `sync` message carries every earlier update. */
  sendMessage(message: HostMessage): void {
    if (this.isPageListening) {
      this.hostRef.current?.postMessage(JSON.stringify(message));
    }
  }

  /** For a message after which the user goes on typing in the page. */
  sendFocusedMessage(message: HostMessage): void {
    this.hostRef.current?.requestFocus();
    this.sendMessage(message);
  }

  readonly runCommand = (command: EditorCommand): void =>
    this.sendFocusedMessage({ type: 'command', command });

  /** Holds messages back until the next page has made its handshake. */
  detachPage(): void {
    this.isPageListening = false;
  }

  addListener<Type extends PageMessage['type']>(
    type: Type,
    listener: (message: MessageOfType<PageMessage, Type>) => void,
  ): () => void {
    const filterMessage: PageListener = message => {
      if (message.type === type) {
        listener(message as MessageOfType<PageMessage, Type>);
      }
    };
    this.listeners.add(filterMessage);
    return () => this.listeners.delete(filterMessage);
  }

  readonly receiveMessage = (json: string): void => {
    const message: PageMessage = JSON.parse(json);
    switch (message.type) {
      case 'ready':
        this.isPageListening = true;
        // First the appearance, so that the content is styled and laid out once.
        this.notifyListeners(message);
        this.sendMessage({
          type: 'sync',
          update: fromByteArray(Y.encodeStateAsUpdate(this.replica.doc)),
        });
        return;
      case 'loaded':
        this.pageLoadCount.setValue(this.pageLoadCount.getValue() + 1);
        break;
      case 'update':
        this.replica.setCursor(message.cursor);
        Y.applyUpdate(this.replica.doc, toByteArray(message.update), this);
        break;
      case 'cursor':
        this.replica.setCursor(message.cursor);
        break;
    }
    this.notifyListeners(message);
  };

  private notifyListeners(message: PageMessage): void {
    this.listeners.forEach(listener => listener(message));
  }
}
