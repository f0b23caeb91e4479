import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import {
  appendInline,
  createMarks,
} from '../../src/content/document/inlines.ts';

const FRAGMENTS = [
  'plan',
  'Kent',
  '倉庫',
  '🚚',
  ' ',
  ' ',
  '\t',
  '\n',
  '\u00a0',
  '1.',
  '2)',
  '&amp;',
  '<u>',
  '<br>',
  '[ ]',
  '---',
  '```',
  ...'*_~`\\|<>[]()!#&+-=:.'.split(''),
];

const text = fc
  .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 4 })
  .map(parts => parts.join(''));
const uuid = fc.uuid();
const marks = fc
  .tuple(
    fc.oneof(
      fc.constant([]),
      fc.constant(['code']),
      fc.subarray(['bold', 'italic', 'underline', 'strike']),
    ),
    fc.oneof(
      fc.constant(undefined),
      fc.constant(undefined),
      text.map(path => `https://example.com/${path}`),
    ),
  )
  .map(([names, href]) => createMarks(name => names.includes(name), href));

const inlines = fc
  .array(
    fc.oneof(
      {
        weight: 8,
        arbitrary: fc.record({ type: fc.constant('text'), text, marks }),
      },
      { weight: 1, arbitrary: fc.constant({ type: 'hardBreak' }) },
      {
        weight: 1,
        arbitrary: fc.record({
          type: fc.constant('mention'),
          kind: fc.constantFrom('member', 'item'),
          targetId: uuid,
        }),
      },
    ),
    { maxLength: 4 },
  )
  .map(values => {
    const merged = [];
    values.forEach(value => appendInline(merged, { ...value }));
    return merged;
  });

function createBlockArbitrary(type: string, fields = {}) {
  return fc
    .record(fields)
    .map(values => ({ type, id: randomUUID(), ...values }));
}

const createList = arbitrary =>
  fc.array(arbitrary, { minLength: 1, maxLength: 3 });
const paragraph = createBlockArbitrary('paragraph', { inlines });
const table = fc
  .array(fc.constantFrom(null, 'left', 'center', 'right'), {
    minLength: 1,
    maxLength: 3,
  })
  .chain(aligns =>
    createBlockArbitrary('table', {
      rows: createList(
        fc.tuple(...aligns.map(() => createList(paragraph))),
      ).map(rows =>
        rows.map((row, rowIndex) =>
          row.map((children, index) => ({
            isHeader: rowIndex === 0,
            align: aligns[index],
            children,
          })),
        ),
      ),
    }),
  );

function createAnyBlockArbitrary(depth: number) {
  const leaves = [
    paragraph,
    table,
    createBlockArbitrary('heading', {
      level: fc.constantFrom(1, 2, 3),
      inlines,
    }),
    createBlockArbitrary('codeBlock', {
      language: fc.constantFrom(null, 'sql'),
      text,
    }),
    createBlockArbitrary('horizontalRule'),
    createBlockArbitrary('image', {
      fileId: uuid,
      alt: text,
      width: fc.constant(800),
      height: fc.constant(600),
    }),
    createBlockArbitrary('sheetRange', {
      itemId: uuid,
      tabId: text,
      startRowId: text,
      startColumnId: text,
      endRowId: text,
      endColumnId: text,
    }),
  ];
  if (depth === 0) {
    return fc.oneof(...leaves);
  }
  const child = createAnyBlockArbitrary(depth - 1);
  const children = fc
    .tuple(paragraph, fc.array(child, { maxLength: 2 }))
    .map(([first, rest]) => [first, ...rest]);
  const listItems = createList(
    createBlockArbitrary('listItem', {
      isChecked: fc.constant(false),
      children,
    }),
  );
  return fc.oneof(
    ...leaves,
    createBlockArbitrary('blockquote', { children: createList(child) }),
    createBlockArbitrary('bulletList', {
      start: fc.constant(1),
      children: listItems,
    }),
    createBlockArbitrary('orderedList', {
      start: fc.constantFrom(0, 1, 9),
      children: listItems,
    }),
    createBlockArbitrary('taskList', {
      start: fc.constant(1),
      children: createList(
        createBlockArbitrary('taskItem', { isChecked: fc.boolean(), children }),
      ),
    }),
  );
}

export const blockArbitrary = createAnyBlockArbitrary(2);

export function removeIds(blocks) {
  return JSON.parse(
    JSON.stringify(blocks, (key, value) => (key === 'id' ? undefined : value)),
  );
}
