export interface RemoteCaret {
  connectionId: string;
  cursor: string;
  name: string;
  color: string;
}

/** From the app to the page. Updates are base64. */
export type HostMessage =
  | { type: 'sync'; update: string }
  | { type: 'update'; update: string }
  | {
      type: 'appearance';
      colors: Record<string, string>;
      isDark: boolean;
      fontScale: number;
    }
  | { type: 'title'; title: string }
  | { type: 'carets'; carets: RemoteCaret[] }
  | { type: 'blur' };

/** From the page to the app. */
export type PageMessage =
  | { type: 'ready' }
  | { type: 'loaded' }
  | { type: 'update'; update: string; cursor: string | null }
  | { type: 'cursor'; cursor: string | null }
  | { type: 'title'; title: string }
  | { type: 'focus'; isFocused: boolean };

export type MessageOfType<Message, Type> = Extract<Message, { type: Type }>;
