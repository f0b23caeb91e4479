import { randomBytes } from 'node:crypto';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

/** `byteCount` bytes that the server takes for a PNG. */
export function createPng(byteCount = 100) {
  return Buffer.concat([
    PNG_SIGNATURE,
    randomBytes(byteCount - PNG_SIGNATURE.length),
  ]);
}

export function uploadImage(client, item, bytes = createPng()) {
  return client.post(`/items/${item.id}/images`).type('image/png').send(bytes);
}
