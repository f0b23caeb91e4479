import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { BackHandler } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import type { Services } from '../services';
import { keychainTokenStore } from './keychainTokenStore';
import { WebViewEditorHost } from './WebViewEditorHost';
import { unavailablePush } from '../Push';
import { unavailableBilling } from '../Billing';
import { nativePasskeys } from './nativePasskeys';
import { nativeFileCache } from './nativeFileCache';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileTransfer } from './nativeFileTransfer';
import { nativeImagePicker } from './nativeImagePicker';

export function createNativeServices(serverUrl: string): Services {
  return {
    serverUrl,
    tokenStore: keychainTokenStore,
    storage: createAsyncStorage('sheaf'),
    EditorHost: WebViewEditorHost,
    triggerHaptic: type => trigger(type),
    copyText: async text => Clipboard.setString(text),
    shareText: async message => {
      const { success } = await Share.open({ message, failOnCancel: false });
      return success ? 'shared' : 'cancelled';
    },
    addDismissListener: listener => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          listener();
          return true;
        },
      );
      return () => subscription.remove();
    },
    readClipboardText: () => Clipboard.getString(),
    push: unavailablePush,
    billing: unavailableBilling,
    passkeys: nativePasskeys,
    imagePicker: nativeImagePicker,
    filePicker: nativeFilePicker,
    fileTransfer: nativeFileTransfer,
    fileCache: nativeFileCache,
    hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  };
}
