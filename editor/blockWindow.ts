// The browser's cost of opening a document, and of each keystroke, grows with the number
// of blocks that it lays out. At those two times, distant top-level blocks are hidden.
import { Extension } from '@tiptap/core';
import { Plugin } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';

const FIRST_SCREEN_BLOCK_COUNT = 30;
const WINDOW_RADIUS = 50;
const MIN_WINDOWED_BLOCK_COUNT = 3 * WINDOW_RADIUS;
const FULL_LAYOUT_DELAY_MS = 200;

/**
 * Counted from each end, so that blocks added inside the window enlarge it. The first and
 * last block always show, so that Select All and Ctrl+End reach the document's ends.
 */
interface TypingWindow {
  hiddenBeforeCount: number;
  hiddenAfterCount: number;
}

const styleElement = document.head.appendChild(document.createElement('style'));
let typingWindow: TypingWindow | undefined;

export function showAllBlocks(): void {
  typingWindow = undefined;
  styleElement.textContent = '';
}

export function showFirstScreen(): void {
  styleElement.textContent = `.tiptap > :nth-child(n + ${FIRST_SCREEN_BLOCK_COUNT + 1}) { display: none }`;
  requestAnimationFrame(() => setTimeout(showAllBlocks, FULL_LAYOUT_DELAY_MS));
  document.addEventListener('focusin', showAllBlocks, { once: true });
}

/** Hides distant blocks from the first edit until the selection or the viewport nears them, or focus leaves. */
export const BlockWindow = Extension.create({
  name: 'blockWindow',
  addProseMirrorPlugins: () => [
    new Plugin({
      view(view) {
        window.addEventListener('scroll', () => verifyWindow(view));
        window.addEventListener('resize', () => verifyWindow(view));
        // Delayed, because a toolbar button takes the focus briefly.
        view.dom.addEventListener('blur', () =>
          setTimeout(
            () => view.hasFocus() || showAllBlocks(),
            FULL_LAYOUT_DELAY_MS,
          ),
        );
        return {
          update(_view, previousState) {
            if (typingWindow) {
              verifyWindow(view);
            } else if (view.state.doc !== previousState.doc) {
              hideDistantBlocks(view);
            }
          },
        };
      },
    }),
  ],
});

function verifyWindow(view: EditorView): void {
  if (typingWindow && !isWindowSufficient(view, typingWindow)) {
    showAllBlocks();
  }
}

function hideDistantBlocks(view: EditorView): void {
  const { doc, selection } = view.state;
  // Hiding text changes the offsets that a keyboard holds during a composition.
  if (
    doc.childCount < MIN_WINDOWED_BLOCK_COUNT ||
    !view.hasFocus() ||
    view.composing
  ) {
    return;
  }
  const caretIndex = selection.$head.index(0);
  const nextWindow = {
    hiddenBeforeCount: Math.max(0, caretIndex - WINDOW_RADIUS),
    hiddenAfterCount: Math.max(0, doc.childCount - caretIndex - WINDOW_RADIUS),
  };
  if (isWindowSufficient(view, nextWindow)) {
    styleElement.textContent = createWindowStyles(view, nextWindow);
    typingWindow = nextWindow;
  }
}

function getEdgeIndexes(
  { dom }: EditorView,
  { hiddenBeforeCount, hiddenAfterCount }: TypingWindow,
) {
  const maxIndex = dom.children.length - 1;
  return {
    firstIndex: hiddenBeforeCount + 1,
    lastIndex: maxIndex - hiddenAfterCount - 1,
    maxIndex,
  };
}

function measureBlock({ dom }: EditorView, index: number): DOMRect {
  return dom.children[index].getBoundingClientRect();
}

/** Whether the window holds the selection and the viewport, with a margin for scrolling. */
function isWindowSufficient(view: EditorView, candidate: TypingWindow) {
  const { firstIndex, lastIndex } = getEdgeIndexes(view, candidate);
  const { $from, $to } = view.state.selection;
  const margin = window.innerHeight / 2;
  const isTopCovered =
    candidate.hiddenBeforeCount === 0 ||
    ($from.index(0) > firstIndex &&
      measureBlock(view, firstIndex).top < -margin);
  const isBottomCovered =
    candidate.hiddenAfterCount === 0 ||
    ($to.index(0) < lastIndex &&
      measureBlock(view, lastIndex).bottom > window.innerHeight + margin);
  return isTopCovered && isBottomCovered;
}

/** Margins replace the height of the hidden blocks, so that nothing moves. */
function createWindowStyles(view: EditorView, candidate: TypingWindow): string {
  const { hiddenBeforeCount, hiddenAfterCount } = candidate;
  const { firstIndex, lastIndex, maxIndex } = getEdgeIndexes(view, candidate);
  const measureGap = (upperIndex: number, lowerIndex: number) =>
    measureBlock(view, lowerIndex).top - measureBlock(view, upperIndex).bottom;
  let styles = '';
  if (hiddenBeforeCount > 0) {
    styles += `
      .tiptap > :nth-child(n + 2):nth-child(-n + ${hiddenBeforeCount + 1}) { display: none }
      .tiptap > :first-child { margin-bottom: ${measureGap(0, firstIndex)}px !important }`;
  }
  if (hiddenAfterCount > 0) {
    styles += `
      .tiptap > :nth-last-child(n + 2):nth-last-child(-n + ${hiddenAfterCount + 1}) { display: none }
      .tiptap > :last-child { margin-top: ${measureGap(lastIndex, maxIndex)}px !important }`;
  }
  return styles;
}
