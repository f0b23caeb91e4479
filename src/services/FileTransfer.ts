import type { FileRequest, FileResponse } from './FileCache';
import type { PickedFile } from './FilePicker';

export interface FormUpload extends FileRequest {
  fields: Record<string, string>;
  /** Sent last, as the field `file`. */
  file: PickedFile;
  signal: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress(fraction: number): void;
}

export interface FileDownload extends FileRequest {
  /** Must be a safe name without a directory. */
  fileName: string;
  signal: AbortSignal;
}

/** Moves the user's own files in and out. A transfer rejects when it is aborted or gets no response. */
export interface FileTransfer {
  uploadForm(upload: FormUpload): Promise<FileResponse>;
  /** When the status is 200, hands the file to the share sheet, or to the browser's downloads. */
  saveDownload(download: FileDownload): Promise<FileResponse>;
}
