import type { Editor } from '@tiptap/core';
import { findBlockPosition } from './blockPositions';
import { showAllBlocks } from './blockWindow';
import { addHostListener } from './host';

const HIGHLIGHT_DURATION_MS = 1200;

function revealActiveThread(): void {
  document
    .querySelector('.comment.is-active')
    ?.scrollIntoView({ block: 'nearest' });
}

function revealBlock({ state, view }: Editor, blockId: string): void {
  const block = findBlockPosition(state.doc, blockId);
  const element = block && view.nodeDOM(block.position);
  if (element instanceof HTMLElement) {
    showAllBlocks();
    element.scrollIntoView({
      block: element.offsetHeight < window.innerHeight ? 'center' : 'start',
    });
    const highlight = {
      backgroundColor: 'var(--warningFill)',
      boxShadow: '0 0 0 6px var(--warningFill)',
    };
    element.animate(
      [highlight, { ...highlight, offset: 0.7 }, {}],
      HIGHLIGHT_DURATION_MS,
    );
  }
}

export function installScrolling(editor: Editor): void {
  let activeThreadId: string | undefined;
  addHostListener('threads', threads => {
    // A link names its thread before the thread has loaded.
    const threadId = threads.anchors.find(
      anchor => anchor.threadId === threads.activeThreadId,
    )?.threadId;
    if (threadId !== activeThreadId) {
      activeThreadId = threadId;
      showAllBlocks();
      revealActiveThread();
    }
  });
  addHostListener('revealBlock', ({ blockId }) =>
    document.fonts.ready.then(() => revealBlock(editor, blockId)),
  );
  // The keyboard, the toolbar and the comments sheet each shorten the page.
  window.addEventListener('resize', () =>
    editor.view.hasFocus()
      ? editor.commands.scrollIntoView()
      : revealActiveThread(),
  );
}
