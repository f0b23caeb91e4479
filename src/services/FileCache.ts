export interface FileRequest {
  url: string;
  headers: Record<string, string>;
}

export interface FileResponse {
  status: number;
  /** Empty after a successful download. */
  body: string;
}

/** Moves files between the server and the device. A transfer rejects when there is no response. */
export interface FileCache {
  /** A local address that `Image` can show, or undefined when `key` is not cached. */
  findFile(key: string): Promise<string | undefined>;
  /** Caches the response under `key` when its status is 200. */
  downloadFile(key: string, request: FileRequest): Promise<FileResponse>;
  /** Posts the file at `uri` as the request's body. */
  uploadFile(uri: string, request: FileRequest): Promise<FileResponse>;
  /** For the editor page, which can load nothing else. */
  readImageAsDataUrl(uri: string): Promise<string>;
  clearFiles(): Promise<void>;
}
