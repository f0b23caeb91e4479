import { text } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { DOMParser } from '@xmldom/xmldom';
import yauzl from 'yauzl';
import { DAMAGED_FILE_MESSAGE, ImportError } from '../import-error.ts';

const MAX_XML_MEGABYTES = 30;
const MAX_UNPACKED_MEGABYTES = 100;
/** The container of password-protected files, and of .doc and .xls. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const XML_PART = /\.(xml|rels)$/;

/** The text of each XML part by its name. A binary part has the empty string. */
export type PackageParts = Map<string, string>;

/** `note` applies when a part's name matches `partName`, and its text matches `content`. */
export interface LossRule {
  partName: RegExp;
  content?: RegExp;
  note: string;
}

/** Reads a docx or xlsx file, which its library unpacks in memory, and refuses one that is too large. */
export async function readPackageParts(bytes: Buffer): Promise<PackageParts> {
  if (bytes.toString('hex', 0, 4) === COMPOUND_FILE_SIGNATURE) {
    throw new ImportError(
      'The file has a password or is in an old Office format. Save it again as .docx or .xlsx, without a password.',
    );
  }
  const zip = await yauzl.fromBufferPromise(bytes).catch(() => {
    throw new ImportError(DAMAGED_FILE_MESSAGE);
  });
  const parts: PackageParts = new Map();
  let [xmlBytes, unpackedBytes] = [0, 0];
  for await (const entry of zip.eachEntry()) {
    const isXml = XML_PART.test(entry.fileName);
    unpackedBytes += entry.uncompressedSize;
    xmlBytes += isXml ? entry.uncompressedSize : 0;
    if (
      xmlBytes > MAX_XML_MEGABYTES * 1024 ** 2 ||
      unpackedBytes > MAX_UNPACKED_MEGABYTES * 1024 ** 2
    ) {
      throw new ImportError(
        `Unpacked, the file has more than ${MAX_XML_MEGABYTES} MB of text or ${MAX_UNPACKED_MEGABYTES} MB in all. Split it into smaller files.`,
      );
    }
    // Every part is read, because reading fails when one is larger than it declares.
    const stream = await zip.openReadStreamPromise(entry);
    parts.set(entry.fileName, isXml ? await text(stream) : '');
    await finished(stream.resume());
  }
  return parts;
}

export function listLossNotes(
  parts: PackageParts,
  rules: LossRule[],
): string[] {
  return rules
    .filter(({ partName, content }) =>
      [...parts].some(
        ([name, xml]) => partName.test(name) && (content?.test(xml) ?? true),
      ),
    )
    .map(rule => rule.note);
}

/** The elements of a part in any namespace; none when the part is missing. */
export function listPartElements(
  parts: PackageParts,
  partName: string,
  localName: string,
): Element[] {
  const xml = parts.get(partName);
  // The default handler would log the content around a syntax error.
  const parser = new DOMParser({
    errorHandler: () => {
      throw new ImportError(DAMAGED_FILE_MESSAGE);
    },
  });
  return xml
    ? listDescendants(parser.parseFromString(xml, 'text/xml'), localName)
    : [];
}

export function listDescendants(
  parent: Document | Element,
  localName: string,
): Element[] {
  return Array.from(parent.getElementsByTagNameNS('*', localName));
}

/** The text of the runs in a Word paragraph or an Excel note. */
export function getRunText(element: Element): string {
  return listDescendants(element, 't')
    .map(run => run.textContent)
    .join('');
}
