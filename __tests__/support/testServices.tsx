import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useImperativeHandle } from 'react';
import { v4 as generateUuid } from 'uuid';
import { FakePush } from '../../dev/fakes/FakePush';
import { FakeBilling } from '../../dev/fakes/FakeBilling';

/** Plays the editor page: `messages` is what the app sent, and `sendMessage` answers it. */
export function createTestEditorPage() {
  const page = {
    messages: [],
    props: undefined,
    sendMessage: message => page.props.onMessage(JSON.stringify(message)),
    EditorHost: function TestEditorHost(props) {
      page.props = props;
      useImperativeHandle(props.ref, () => ({
        postMessage: json => page.messages.push(JSON.parse(json)),
        requestFocus: jest.fn(),
      }));
      return null;
    },
  };
  return page;
}

export function createTestServices(overrides = {}) {
  let storedToken = null;
  return {
    serverUrl: 'http://127.0.0.1:9',
    tokenStore: {
      getToken: async () => storedToken,
      setToken: async token => {
        storedToken = token;
      },
      deleteToken: async () => {
        storedToken = null;
      },
    },
    storage: createAsyncStorage(generateUuid()),
    EditorHost: createTestEditorPage().EditorHost,
    triggerHaptic: jest.fn(),
    copyText: jest.fn(async () => undefined),
    shareText: jest.fn(async () => 'shared'),
    addDismissListener: jest.fn(() => jest.fn()),
    readClipboardText: jest.fn(async () => ''),
    push: new FakePush(),
    billing: new FakeBilling(),
    passkeys: {
      deviceName: 'Test device',
      isSupported: () => true,
      createCredential: jest.fn(),
      getAssertion: jest.fn(),
    },
    imagePicker: { pickImage: jest.fn(async () => null) },
    filePicker: { pickFile: jest.fn(async () => null) },
    fileTransfer: {
      uploadForm: jest.fn(),
      saveDownload: jest.fn(async () => ({ status: 200, body: '' })),
    },
    fileCache: {
      findFile: async () => undefined,
      downloadFile: jest.fn(async () => ({ status: 200, body: '' })),
      uploadFile: jest.fn(),
      readImageAsDataUrl: jest.fn(),
      clearFiles: jest.fn(async () => undefined),
    },
    hideLaunchScreen: jest.fn(async () => undefined),
    ...overrides,
  };
}
