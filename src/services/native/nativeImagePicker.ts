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
    const { uri, width, height } = assets?.[0] ?? {};
    if (!uri || !width || !height) {
      throw new Error(
        `the photo picker returned no image, errorCode ${errorCode}`,
      );
    }
    return { uri, width, height };
  },
};
