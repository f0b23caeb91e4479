import { yXmlFragmentToProseMirrorRootNode } from '@tiptap/y-tiptap';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import * as Y from 'yjs';
import {
  flattenBlocks,
  getBlockText,
  readBlocks,
} from '../../src/content/document/blocks.ts';
import { getDocumentBody } from '../../src/content/document/body.ts';
import { parseMarkdown } from '../../src/content/document/markdown/parse.ts';
import { serializeMarkdown } from '../../src/content/document/markdown/serialize.ts';
import { documentSchema } from '../../src/content/document/schema.ts';
import {
  createDocumentState,
  replaceBlock,
} from '../../src/content/document/write-blocks.ts';
import {
  captureUpdate,
  createDocFromState,
} from '../../src/content/yjs-state.ts';
import { blockArbitrary, removeIds } from './arbitraries.ts';

const PROPERTY_OPTIONS = { seed: 20_270_220, numRuns: 150 };
const documentArbitrary = fc.array(blockArbitrary, {
  minLength: 2,
  maxLength: 4,
});

const createDoc = blocks => createDocFromState(createDocumentState(blocks));
const normalizeMarkdown = markdown =>
  serializeMarkdown(readBlocks(createDoc(parseMarkdown(markdown))));

describe('the Markdown round trip', () => {
  it('keeps any document', () => {
    fc.assert(
      fc.property(documentArbitrary, blocks => {
        const doc = createDoc(parseMarkdown(serializeMarkdown(blocks)));

        expect(removeIds(readBlocks(doc))).toEqual(removeIds(blocks));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    '## Costs',
    'A **bold**, *italic*, ~~struck~~, <u>underlined</u> and `coded` [link](https://example.com/a_b).',
    '- [x] Sign the lease\n- [ ] Book trucks\n  - Northline',
    '| Item | Cost |\n| --- | --: |\n| A \\| B | $1 |',
    '> Quote\n>\n> 1. First',
    'stock_count is 2 < 3 & rising',
  ])('writes ordinary Markdown back unchanged: %s', markdown => {
    expect(normalizeMarkdown(markdown)).toBe(markdown);
  });
});

describe('parseMarkdown', () => {
  it.each([
    ['a script link', '[run](javascript:alert(1))', 'run'],
    [
      'an image on another host',
      '![Dock](https://example.com/dock.png)',
      '[Dock](https://example.com/dock.png)',
    ],
    ['a deep heading', '##### Small', '### Small'],
    ['bold code', '**`code`**', '`code`'],
    [
      'a byte order mark and CRLF',
      '\uFEFF# Plan\r\n\r\nText\r\n',
      '# Plan\n\nText',
    ],
    [
      'a list of tasks and bullets',
      '- [ ] Task\n- Bullet',
      '- [ ] Task\n\n* Bullet',
    ],
  ])('converts %s', (_name, markdown, expectedMarkdown) => {
    expect(normalizeMarkdown(markdown)).toBe(expectedMarkdown);
  });

  it('keeps HTML as text', () => {
    const html = '<script>alert(1)</script> <img src=x onerror=alert(1)>';

    expect(getBlockText(parseMarkdown(html)[0])).toBe(html);
  });

  it('refuses nesting that would lose content', () => {
    expect(() => parseMarkdown(`${'>'.repeat(200)} text`)).toThrow('nested');
  });
});

describe('createDocumentState', () => {
  const countEditorBlocks = doc => {
    const root = yXmlFragmentToProseMirrorRootNode(
      getDocumentBody(doc),
      documentSchema,
    );
    root.check();
    let blockCount = 0;
    root.descendants(node => {
      blockCount += node.attrs.id ? 1 : 0;
    });
    return blockCount;
  };

  it('writes content that the editor’s schema accepts', () => {
    fc.assert(
      fc.property(documentArbitrary, blocks => {
        expect(countEditorBlocks(createDoc(blocks))).toBe(
          flattenBlocks(blocks).length,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(['>', '-', '- # Heading'])(
    'adds the paragraph that %j needs',
    markdown => {
      const doc = createDoc(parseMarkdown(markdown));
      const expectedCount = flattenBlocks(parseMarkdown(markdown)).length + 1;

      expect(countEditorBlocks(doc)).toBe(expectedCount);
    },
  );
});

describe('replaceBlock', () => {
  it('turns any block into any other', () => {
    fc.assert(
      fc.property(blockArbitrary, blockArbitrary, (oldBlock, newBlock) => {
        const doc = createDoc([oldBlock]);

        replaceBlock(getDocumentBody(doc), 0, [newBlock]);

        expect(serializeMarkdown(readBlocks(doc))).toBe(
          serializeMarkdown([newBlock]),
        );
        expect(readBlocks(doc)[0].id).toBe(oldBlock.id);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('changes nothing when a block is written back', () => {
    fc.assert(
      fc.property(blockArbitrary, block => {
        const doc = createDoc([block]);
        const copy = parseMarkdown(serializeMarkdown([block]) || '<p></p>');

        expect(
          captureUpdate(doc, () => replaceBlock(getDocumentBody(doc), 0, copy)),
        ).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('readBlocks', () => {
  it('skips unknown and malformed nodes', () => {
    const doc = createDoc(parseMarkdown('Kept'));
    getDocumentBody(doc).push([
      new Y.XmlText('stray'),
      new Y.XmlElement('video'),
      new Y.XmlElement('image'),
      new Y.XmlElement('table'),
    ]);

    expect(readBlocks(doc).map(block => getBlockText(block))).toEqual(['Kept']);
  });
});
