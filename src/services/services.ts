import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { View } from 'react-native';
import type { Billing } from './Billing';
import type { EditorHost } from './EditorHost';
import type { FileCache } from './FileCache';
import type { FilePicker } from './FilePicker';
import type { FileTransfer } from './FileTransfer';
import type { HardwareKeyboard } from './HardwareKeyboard';
import type { ImagePicker } from './ImagePicker';
import type { Passkeys } from './Passkeys';
import type { Push } from './Push';

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export type HapticType =
  'selection' | 'impactLight' | 'impactMedium' | 'notificationError';

/** Everything that differs between the phone, the browser and the tests. An entry point hands it in. */
export interface Services {
  serverUrl: string;
  tokenStore: TokenStore;
  storage: AsyncStorage;
  EditorHost: EditorHost;
  triggerHaptic(type: HapticType): void;
  copyText(text: string): Promise<void>;
  /** Opens the system's share sheet. Where there is none, it copies `text` and returns `copied`. */
  shareText(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
  /** Android's back button or the Escape key; only the newest listener runs. Returns its removal. */
  addDismissListener(listener: () => void): () => void;
  readClipboardText(): Promise<string>;
  push: Push;
  /** Only the browser has one. */
  hardwareKeyboard?: HardwareKeyboard;
  /** Keeps the browser's keyboard focus in `dialog`. Returns the function that gives it back. */
  trapFocus?(dialog: View): () => void;
  /** Loads the current version. Absent on a phone, whose store installs updates. */
  reloadApp?(): void;
  billing: Billing;
  passkeys: Passkeys;
  imagePicker: ImagePicker;
  filePicker: FilePicker;
  fileTransfer: FileTransfer;
  fileCache: FileCache;
  hideLaunchScreen(): Promise<void>;
}
