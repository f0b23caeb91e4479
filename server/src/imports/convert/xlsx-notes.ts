import path from 'node:path/posix';
import {
  type CellPosition,
  parseCellName,
} from '../../content/formula/address.ts';
import {
  getRunText,
  listPartElements,
  type PackageParts,
} from './office-package.ts';

const WORKBOOK_PART = 'xl/workbook.xml';

export interface CellNote {
  position: CellPosition | null;
  authorName: string;
  text: string;
}

export function readCellNotes(
  parts: PackageParts,
  worksheetName: string,
): CellNote[] {
  const relationshipId = listPartElements(parts, WORKBOOK_PART, 'sheet')
    .find(sheet => sheet.getAttribute('name') === worksheetName)
    ?.getAttribute('r:id');
  const worksheet = listRelatedParts(parts, WORKBOOK_PART, 'worksheet').find(
    ({ id }) => id === relationshipId,
  );
  const comments =
    worksheet && listRelatedParts(parts, worksheet.partName, 'comments').at(0);
  return comments ? readNotesPart(parts, comments.partName) : [];
}

function listRelatedParts(
  parts: PackageParts,
  sourcePartName: string,
  type: string,
) {
  const { dir: directory, base: fileName } = path.parse(sourcePartName);
  return listPartElements(
    parts,
    `${directory}/_rels/${fileName}.rels`,
    'Relationship',
  )
    .filter(relationship =>
      relationship.getAttribute('Type')?.endsWith(`/${type}`),
    )
    .map(relationship => ({
      id: relationship.getAttribute('Id'),
      partName: path
        .resolve('/', directory, relationship.getAttribute('Target') ?? '')
        .slice(1),
    }));
}

function readNotesPart(parts: PackageParts, partName: string): CellNote[] {
  const authors = listPartElements(parts, partName, 'author');
  return listPartElements(parts, partName, 'comment').map(comment => {
    const author = authors.at(
      Number(comment.getAttribute('authorId')),
    )?.textContent;
    return {
      position: parseCellName(comment.getAttribute('ref') ?? ''),
      // The copy of a threaded comment has the thread's id as its author.
      authorName: author && !author.startsWith('tc=') ? author : 'Excel note',
      text: getRunText(comment),
    };
  });
}
