import type { Schemas } from '../api/types';

export interface PushEvent {
  message: Schemas['PushMessage'];
  /** True when the user opened the app by tapping the notification. */
  isTapped: boolean;
}

export interface Push {
  /** Shows the system's prompt, unless the user has answered it before. */
  requestPermission(): Promise<'granted' | 'denied' | 'unavailable'>;
  /** The device's token, or null without permission. Never shows a prompt. */
  getToken(): Promise<string | null>;
  /** A tap that launched the app goes to the first listener. Returns the listener's removal. */
  onMessage(listener: (event: PushEvent) => void): () => void;
}

/** Sheaf ships with no push provider. */
export const unavailablePush: Push = {
  requestPermission: async () => 'unavailable',
  getToken: async () => null,
  onMessage: () => () => {},
};
