export interface PickedFile {
  /** A local address that `FileTransfer.uploadForm` can read. */
  uri: string;
  name: string;
  /** Null when the file's provider does not report it. */
  byteCount: number | null;
}

export interface FilePicker {
  /** Opens the system's file picker. Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
