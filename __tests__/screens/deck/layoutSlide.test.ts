import { layoutSlide } from '../../../src/screens/deck/slide/layoutSlide';

const createText = (text, style = 'paragraph') => ({
  type: 'text',
  style,
  listDepth: 0,
  spans: [{ text }],
});
const TITLE = createText('Costs', 'heading2');

function createTable(rowCount, columnCount) {
  const row = Array.from({ length: columnCount }, () => ({
    spans: [{ text: '$17,950' }],
  }));
  return { type: 'table', rows: Array.from({ length: rowCount }, () => row) };
}

function layoutBlocks(...blocks) {
  return layoutSlide(
    blocks.map(block => ({ status: 'live', blocks: [block] })),
  );
}

describe('layoutSlide', () => {
  it('makes a cover of a lone heading', () => {
    expect(layoutBlocks(TITLE)).toMatchObject({ kind: 'cover', text: 'Costs' });
  });

  it('shrinks longer text so that all of it fits', () => {
    const short = layoutBlocks(TITLE, createText('Trucks are booked.'));
    const long = layoutBlocks(
      TITLE,
      createText('Trucks are booked. '.repeat(16)),
    );

    expect(long.hasMore).toBe(false);
    expect(long.fontSize).toBeLessThan(short.fontSize);
  });

  it.each([
    ['text', [createText('Trucks are booked. '.repeat(60))]],
    ['text without spaces', [createText('倉庫'.repeat(200))]],
    ['blocks', Array(20).fill(createText('Trucks'))],
    ['rows', [createTable(20, 2)]],
    ['columns', [createTable(2, 20)]],
    ['images', Array(4).fill({ type: 'image' })],
  ])('reports %s beyond what fits at the smallest size', (_name, blocks) => {
    expect(layoutBlocks(TITLE, ...blocks)).toMatchObject({
      hasMore: true,
      fontSize: 9.5,
    });
  });

  it('names a link without access among the others', () => {
    const layout = layoutSlide([
      { status: 'live', blocks: [TITLE] },
      { status: 'no_access', blocks: [] },
    ]);

    expect(layout.blocks).toMatchObject([{ spans: [{ text: 'No access' }] }]);
  });
});
