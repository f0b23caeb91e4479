import { pick } from '@react-native-documents/picker';
import { nativeFilePicker } from '../../../src/services/native/nativeFilePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

describe('nativeFilePicker', () => {
  it('returns the picked file', async () => {
    pick.mockResolvedValue([
      { uri: 'content://files/1', name: 'Plan.docx', size: 12 },
    ]);

    expect(await nativeFilePicker.pickFile()).toEqual({
      uri: 'content://files/1',
      name: 'Plan.docx',
      byteCount: 12,
    });
  });

  it('returns null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await nativeFilePicker.pickFile()).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
    pick.mockRejectedValue(error);

    await expect(nativeFilePicker.pickFile()).rejects.toBe(error);
  });
});
