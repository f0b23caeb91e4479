import { MAX_IMAGE_BYTES } from '../content/limits.ts';
import { ApiError } from '../http/api-error.ts';
import type { ByteSource } from './file-store.ts';

/** The leading bytes of each format, in hexadecimal. SVG is absent because it can hold scripts. */
const SIGNATURES = {
  'image/png': /^89504e470d0a1a0a/,
  'image/jpeg': /^ffd8ff/,
  'image/gif': /^474946383[79]61/,
  'image/webp': /^52494646.{8}57454250/,
};

export interface ImageBytes {
  contentType: string;
  bytes: Buffer;
}

/** Reads `source` and takes the type from its content; a declared type is not trusted. */
export async function readImageBytes(source: ByteSource): Promise<ImageBytes> {
  const parts: Uint8Array[] = [];
  let byteCount = 0;
  for await (const part of source) {
    byteCount += part.byteLength;
    if (byteCount > MAX_IMAGE_BYTES) {
      throw new ApiError(
        'payload_too_large',
        `image exceeds MAX_IMAGE_BYTES (${MAX_IMAGE_BYTES})`,
        { reason: 'image_too_large' },
      );
    }
    parts.push(part);
  }
  const bytes = Buffer.concat(parts);
  const header = bytes.toString('hex', 0, 12);
  const [contentType] =
    Object.entries(SIGNATURES).find(([, signature]) =>
      signature.test(header),
    ) ?? [];
  if (!contentType) {
    throw new ApiError(
      'validation_failed',
      'expected a PNG, JPEG, GIF or WebP image',
      { reason: 'unsupported_image' },
    );
  }
  return { contentType, bytes };
}
