import { getMenuPosition } from '../../src/components/menuPosition';

const WINDOW = { width: 390, height: 844, fontScale: 1 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const MENU_HEIGHT = 220;

function createAnchor(fields = {}) {
  return { x: 16, y: 100, width: 48, height: 48, ...fields };
}

describe('a menu', () => {
  it('opens 8 points under its anchor', () => {
    const position = getMenuPosition(
      createAnchor(),
      MENU_HEIGHT,
      WINDOW,
      INSETS,
    );

    expect(position).toMatchObject({ left: 16, top: 156, width: 250 });
  });

  it('opens above an anchor in the bottom right corner, aligned to its right edge', () => {
    const anchor = createAnchor({ x: 326, y: 700 });

    const position = getMenuPosition(anchor, MENU_HEIGHT, WINDOW, INSETS);

    expect(position).toMatchObject({ left: 124, bottom: 152 });
  });

  it('covers an anchor that fills the window', () => {
    const anchor = createAnchor({ y: 60, height: 760 });

    const position = getMenuPosition(anchor, MENU_HEIGHT, WINDOW, INSETS);

    expect(position).toMatchObject({ top: 59, maxHeight: 739 });
  });

  it('widens with large text, up to the window’s margins', () => {
    const window = { ...WINDOW, fontScale: 2 };

    const position = getMenuPosition(
      createAnchor(),
      MENU_HEIGHT,
      window,
      INSETS,
    );

    expect(position).toMatchObject({ left: 12, width: 366 });
  });
});
