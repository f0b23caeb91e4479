const QUIP_ORIGIN = String.raw`https?://(?:[\w-]+\.)*(?:quip|onquip|quip-[\w-]+)\.com`;
const OBJECT_ADDRESS = new RegExp(
  String.raw`^${QUIP_ORIGIN}/([\w-]{6,})(?:[/?#]|$)`,
  'i',
);
const BLOB_ADDRESS = new RegExp(
  String.raw`^(?:${QUIP_ORIGIN})?(?:/-)?/blob/([\w-]+)/([\w-]+)`,
  'i',
);

/** The id of the person, thread or folder that `address` names. */
export function getQuipId(address: string): string | undefined {
  return OBJECT_ADDRESS.exec(address)?.[1];
}

/** People, threads and folders have the same kind of address. The fifth character of an id tells them apart. */
export function isQuipUserId(id: string | undefined): boolean {
  return id?.length === 11 && id[4] === 'E';
}

/** The API path of an image or attachment. The host in `address` is never contacted. */
export function getBlobPath(address: string): string | undefined {
  const match = BLOB_ADDRESS.exec(address);
  return match ? `/1/blob/${match[1]}/${match[2]}` : undefined;
}
