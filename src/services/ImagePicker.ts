export interface PickedImage {
  /** A local address that `FileCache.uploadFile` and `Image` can read. */
  uri: string;
  width: number;
  height: number;
}

export interface ImagePicker {
  /** Downscales the chosen image to at most `maxDimension` pixels a side. Null when the user cancels. */
  pickImage(maxDimension: number): Promise<PickedImage | null>;
}
