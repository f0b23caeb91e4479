import { BackHandler } from 'react-native';
import Share from 'react-native-share';
import { createNativeServices } from '../../../src/services/native/createNativeServices';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () =>
  require('../../support/blobUtilMock'),
);
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-passkey', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('../../../src/services/native/WebViewEditorHost', () => ({}));

const services = createNativeServices('https://sheaf.example');

describe('shareText', () => {
  it('reports a share', async () => {
    Share.open.mockResolvedValue({ success: true });

    expect(await services.shareText('Join us')).toBe('shared');
  });

  it('reports a cancellation without rejecting', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await services.shareText('Join us')).toBe('cancelled');
    expect(Share.open).toHaveBeenLastCalledWith({
      message: 'Join us',
      failOnCancel: false,
    });
  });

  it('rejects when the share sheet fails', async () => {
    Share.open.mockRejectedValue(new Error('no activity'));

    await expect(services.shareText('Join us')).rejects.toThrow('no activity');
  });
});

describe('addDismissListener', () => {
  it('consumes the back button, so that the screen stays', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const listener = jest.fn();

    services.addDismissListener(listener);

    expect(addEventListener.mock.lastCall[1]()).toBe(true);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
