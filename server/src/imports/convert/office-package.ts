import { finished } from 'node:stream/promises';
import yauzl from 'yauzl';
import { DAMAGED_FILE_MESSAGE, ImportError } from '../import-error.ts';

const MAX_XML_MEGABYTES = 30;
const MAX_UNPACKED_MEGABYTES = 100;
/** The container of password-protected files, and of .doc and .xls. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Lists the parts of a docx or xlsx file, which its library unpacks in memory, and refuses one that is too large. */
export async function listPackageParts(bytes: Buffer): Promise<string[]> {
  if (bytes.toString('hex', 0, 4) === COMPOUND_FILE_SIGNATURE) {
    throw new ImportError(
      'The file has a password or is in an old Office format. Save it again as .docx or .xlsx, without a password.',
    );
  }
  const zip = await yauzl.fromBufferPromise(bytes).catch(() => {
    throw new ImportError(DAMAGED_FILE_MESSAGE);
  });
  const partNames: string[] = [];
  let [xmlBytes, unpackedBytes] = [0, 0];
  for await (const entry of zip.eachEntry()) {
    partNames.push(entry.fileName);
    unpackedBytes += entry.uncompressedSize;
    xmlBytes += entry.fileName.endsWith('.xml') ? entry.uncompressedSize : 0;
    if (
      xmlBytes > MAX_XML_MEGABYTES * 1024 ** 2 ||
      unpackedBytes > MAX_UNPACKED_MEGABYTES * 1024 ** 2
    ) {
      throw new ImportError(
        `Unpacked, the file has more than ${MAX_XML_MEGABYTES} MB of text or ${MAX_UNPACKED_MEGABYTES} MB in all. Split it into smaller files.`,
      );
    }
    // Reading fails when a part is larger than it declares.
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
  return partNames;
}

/** The notes of the patterns that match a part's name. */
export function listPartNotes(
  partNames: string[],
  notesByPattern: [RegExp, string][],
): string[] {
  return notesByPattern
    .filter(([pattern]) => partNames.some(name => pattern.test(name)))
    .map(([, note]) => note);
}
