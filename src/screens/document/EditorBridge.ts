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
import type { Replica } from '../../sync/Replica';

type PageListener = (message: PageMessage) => void;

/** Connects a replica to the editor page, which holds only a disposable copy of the content. */
export class EditorBridge {
  readonly hostRef = createRef<EditorHostHandle>();
  private readonly listeners = new Set<PageListener>();
  private pageStatus: 'starting' | 'awaitingContent' | 'listening' = 'starting';

  constructor(private readonly replica: Replica) {}

  /** Forwards the replica's content and updates to the page. Returns the function that stops this. */
  forwardContent(): () => void {
    const { doc, loadStatus } = this.replica;
    const forwardUpdate = (update: Uint8Array, origin: unknown) => {
      if (origin !== this && this.pageStatus === 'listening') {
        this.sendMessage({ type: 'update', update: fromByteArray(update) });
      }
    };
    doc.on('update', forwardUpdate);
    const unsubscribe = loadStatus.subscribe(() => this.completeHandshake());
    return () => {
      doc.off('update', forwardUpdate);
      unsubscribe();
    };
  }

  /** Calls `callback` now if the page has the content, and after each later load. Returns the function that stops this. */
  runOnEachLoad(callback: () => void): () => void {
    if (this.pageStatus === 'listening') {
      callback();
    }
    return this.addListener('loaded', callback);
  }

  /** Dropped before the handshake, whose `sync` message carries every earlier update. */
  sendMessage(message: HostMessage): void {
    if (this.pageStatus === 'listening') {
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
    this.pageStatus = 'starting';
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
        this.pageStatus = 'awaitingContent';
        this.completeHandshake();
        return;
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

  /** The page starts while the replica loads, and either can finish first. */
  private completeHandshake(): void {
    if (
      this.pageStatus === 'awaitingContent' &&
      this.replica.loadStatus.getValue() === 'ready'
    ) {
      this.pageStatus = 'listening';
      // First the appearance, so that the content is styled and laid out once.
      this.notifyListeners({ type: 'ready' });
      this.sendMessage({
        type: 'sync',
        update: fromByteArray(Y.encodeStateAsUpdate(this.replica.doc)),
      });
    }
  }

  private notifyListeners(message: PageMessage): void {
    this.listeners.forEach(listener => listener(message));
  }
}
