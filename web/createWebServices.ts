import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { unavailableBilling } from '../src/services/Billing';
import { unavailablePush } from '../src/services/Push';
import type { Services } from '../src/services/services';
import { browserKeyboard } from './browserKeyboard';
import { addDismissListener } from './dismissListeners';
import { trapFocus } from './focusTrap';
import { IframeEditorHost } from './IframeEditorHost';
import { webFileCache } from './webFileCache';
import { webFilePicker } from './webFilePicker';
import { webFileTransfer } from './webFileTransfer';
import { webImagePicker } from './webImagePicker';
import { webPasskeys } from './webPasskeys';

const TOKEN_KEY = 'sheaf.token';

export function createWebServices(serverUrl: string): Services {
  return {
    serverUrl,
    tokenStore: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async token => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    storage: createAsyncStorage('sheaf'),
    EditorHost: IframeEditorHost,
    triggerHaptic: () => undefined,
    copyText: text => navigator.clipboard.writeText(text),
    shareText: async text => {
      await navigator.clipboard.writeText(text);
      return 'copied';
    },
    addDismissListener,
    readClipboardText: () => navigator.clipboard.readText(),
    push: unavailablePush,
    hardwareKeyboard: browserKeyboard,
    trapFocus,
    reloadApp: () => location.reload(),
    billing: unavailableBilling,
    passkeys: webPasskeys,
    imagePicker: webImagePicker,
    filePicker: webFilePicker,
    fileTransfer: webFileTransfer,
    fileCache: webFileCache,
    hideLaunchScreen: async () => undefined,
  };
}
