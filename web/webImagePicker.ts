import type { ImagePicker, PickedImage } from '../src/services/ImagePicker';
import { chooseFile } from './chooseFile';

const JPEG_QUALITY = 0.8;

/** A JPEG is always encoded again, which removes its location metadata. */
async function downscaleImage(
  file: File,
  maxDimension: number,
): Promise<PickedImage> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    maxDimension / Math.max(bitmap.width, bitmap.height),
  );
  const [width, height] = [bitmap.width, bitmap.height].map(size =>
    Math.ceil(size * scale),
  );
  if (scale === 1 && file.type !== 'image/jpeg') {
    return { uri: URL.createObjectURL(file), width, height };
  }
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: file.type,
    quality: JPEG_QUALITY,
  });
  return { uri: URL.createObjectURL(blob), width, height };
}

export const webImagePicker: ImagePicker = {
  async pickImage(maxDimension) {
    const file = await chooseFile('image/png,image/jpeg,image/gif,image/webp');
    return file ? downscaleImage(file, maxDimension) : null;
  },
};
