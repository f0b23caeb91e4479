import type { LayoutRectangle, ScaledSize } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../theme/layout';

const MENU_WIDTH = 250;
const ANCHOR_GAP = 8;
const WINDOW_MARGIN = 12;
const MIN_VISIBLE_HEIGHT = 160;

/** Below the anchor where the menu fits, otherwise on the side with more space. */
export function getMenuPosition(
  anchor: LayoutRectangle,
  menuHeight: number,
  window: ScaledSize,
  insets: EdgeInsets,
) {
  const minLeft = insets.left + WINDOW_MARGIN;
  const maxRight = window.width - insets.right - WINDOW_MARGIN;
  const width = Math.min(
    MENU_WIDTH * Math.max(window.fontScale, 1),
    maxRight - minLeft,
  );
  const fitsRight = anchor.x + width <= maxRight;
  const right = fitsRight ? anchor.x + width : anchor.x + anchor.width;
  const left = Math.max(minLeft, Math.min(right, maxRight) - width);

  const minTop = insets.top + WINDOW_MARGIN;
  const maxBottom = window.height - insets.bottom - WINDOW_MARGIN;
  const topWhenBelow = anchor.y + anchor.height + ANCHOR_GAP;
  const bottomWhenAbove = anchor.y - ANCHOR_GAP;
  const spaceBelow = maxBottom - topWhenBelow;
  const spaceAbove = bottomWhenAbove - minTop;
  if (
    Math.max(spaceBelow, spaceAbove) < Math.min(menuHeight, MIN_VISIBLE_HEIGHT)
  ) {
    // The anchor fills the window, so the menu covers it.
    return { left, width, top: minTop, maxHeight: maxBottom - minTop };
  }
  return spaceBelow >= Math.min(menuHeight + TAB_BAR_HEIGHT, spaceAbove)
    ? { left, width, top: topWhenBelow, maxHeight: spaceBelow }
    : {
        left,
        width,
        bottom: window.height - bottomWhenAbove,
        maxHeight: spaceAbove,
      };
}
