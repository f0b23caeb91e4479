import type { ComponentType, Ref } from 'react';

export interface EditorHostHandle {
  postMessage(message: string): void;
  /** Gives the page the system's input focus, which Android needs before it shows the keyboard. */
  requestFocus(): void;
}

export interface EditorHostProps {
  ref: Ref<EditorHostHandle>;
  onMessage(message: string): void;
  /** The system ended the page's process; the caller remounts the host. */
  onTerminate(): void;
}

/** Shows the editor page: a WebView on the phone and an iframe on the web. */
export type EditorHost = ComponentType<EditorHostProps>;
