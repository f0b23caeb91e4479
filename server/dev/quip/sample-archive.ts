import { buffer } from 'node:stream/consumers';
import yazl from 'yazl';
import {
  formatQuipItem,
  formatQuipList,
  formatQuipTable,
} from './quip-html.ts';

const DOCUMENTS_PER_FOLDER = 50;

function getDocumentPath(index: number): string {
  return `Folder ${Math.floor(index / DOCUMENTS_PER_FOLDER)}/Document ${index}.html`;
}

/** About 300 words, a checklist, a table, and a link to the previous document. */
function createDocumentHtml(index: number): string {
  const paragraphs = Array.from(
    { length: 12 },
    (_, number) =>
      `<p id='p${number}' class='line'>Paragraph ${number} of document ${index} says <b>who brings what</b> to the market, when each stall opens, and how the crew settles the takings.</p>`,
  );
  const checklist = formatQuipList(
    7,
    ['Book the square', 'Print the signs', 'Call the bank']
      .map(text => formatQuipItem(text))
      .join(''),
  );
  const table = formatQuipTable(
    'Stalls',
    [
      ['Food', '8'],
      ['Crafts', '12'],
    ],
    ['Kind', 'Count'],
  );
  const link = `<p><a href="../${getDocumentPath(Math.max(0, index - 1))}">Previous</a></p>`;
  return `<title>Document ${index}</title><div id="document"><h1 id='temp:C:title'>Document ${index}</h1>${paragraphs.join('')}${checklist}${table}${link}</div>`;
}

/** A zip in the layout of quip-export. */
export function createSampleArchive(documentCount: number): Promise<Buffer> {
  const zip = new yazl.ZipFile();
  for (let index = 0; index < documentCount; index++) {
    zip.addBuffer(
      Buffer.from(createDocumentHtml(index)),
      getDocumentPath(index),
    );
  }
  zip.end();
  return buffer(zip.outputStream);
}
