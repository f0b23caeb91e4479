import { launchImageLibrary } from 'react-native-image-picker';
import { nativeImagePicker } from '../../../src/services/native/nativeImagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const IMAGE = { uri: 'file:///tmp/photo.jpg', width: 2048, height: 1536 };

describe('nativeImagePicker', () => {
  it('returns the photo, limited to maxDimension', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ ...IMAGE, fileSize: 1 }],
    });

    expect(await nativeImagePicker.pickImage(2048)).toEqual(IMAGE);
    expect(launchImageLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({ maxWidth: 2048, maxHeight: 2048 }),
    );
  });

  it('returns null when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await nativeImagePicker.pickImage(2048)).toBeNull();
  });

  it("rejects with the picker's errorCode", async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

    await expect(nativeImagePicker.pickImage(2048)).rejects.toThrow(
      'errorCode permission',
    );
  });

  it('rejects a file that the device cannot decode', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ ...IMAGE, width: -1, height: -1 }],
    });

    await expect(nativeImagePicker.pickImage(2048)).rejects.toThrow('no image');
  });
});
