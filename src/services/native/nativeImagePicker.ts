import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '../ImagePicker';

export const nativeImagePicker: ImagePicker = {
  async pickImage(maxDimension) {
    const { assets, didCancel, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: 0.8,
      // Converts HEIC, which browsers cannot show, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const { uri, width = 0, height = 0 } = assets?.[0] ?? {};
    // Android reports a size of -1 for a file that it cannot decode.
    if (!uri || width <= 0 || height <= 0) {
      throw new Error(
        `the photo picker returned no image, errorCode ${errorCode}`,
      );
    }
    return { uri, width, height };
  },
};
