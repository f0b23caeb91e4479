import type { Editor } from '@tiptap/core';
import { sendToHost } from './host';
import type { PageMessage } from './messages';

export function installPointerHandlers(editor: Editor): void {
  const { dom } = editor.view;
  let pressMessage: PageMessage | undefined;
  // A cancelled mousedown leaves the focus, and so the keyboard, as it is.
  dom.addEventListener(
    'mousedown',
    event => {
      pressMessage =
        event.button === 0
          ? getPressMessage(event, editor.view.hasFocus())
          : undefined;
      if (pressMessage) {
        event.preventDefault();
      }
    },
    { capture: true },
  );
  dom.addEventListener('click', event => {
    if (event.target instanceof Element && event.target.closest('a')) {
      event.preventDefault();
    }
    if (pressMessage) {
      sendToHost(pressMessage);
    } else if (event.target === dom) {
      appendParagraphBelow(editor, event.clientY);
    }
  });
  dom.addEventListener('change', event => toggleTask(editor, event), {
    capture: true,
  });
}

/** While the user edits, a plain press on a link or a comment moves the caret instead. */
function getPressMessage(
  { target, metaKey, ctrlKey }: MouseEvent,
  isEditing: boolean,
): PageMessage | undefined {
  if (!(target instanceof Element) || (isEditing && !metaKey && !ctrlKey)) {
    return undefined;
  }
  const itemId = target
    .closest('.mention[role="link"]')
    ?.getAttribute('data-target-id');
  if (itemId) {
    return { type: 'itemPress', itemId };
  }
  const href = target.closest('a')?.getAttribute('href');
  if (href) {
    return { type: 'linkPress', href };
  }
  const threadId = target.closest('button, input')
    ? null
    : target.closest('.comment')?.getAttribute('data-thread-id');
  return threadId ? { type: 'threadPress', threadId } : undefined;
}

/** Replaces the task item's own handler, which would focus the editor and open the keyboard. */
function toggleTask({ view }: Editor, event: Event): void {
  const checkbox = event.target;
  const content =
    checkbox instanceof HTMLInputElement &&
    checkbox.closest('li')?.lastElementChild;
  if (content) {
    event.stopPropagation();
    const itemPosition = view.state.doc
      .resolve(view.posAtDOM(content, 0))
      .before();
    view.dispatch(
      view.state.tr.setNodeAttribute(itemPosition, 'checked', checkbox.checked),
    );
    sendToHost({ type: 'taskToggle' });
  }
}

/** A document that ends with a table, an image or code has no other line to continue on. */
function appendParagraphBelow(editor: Editor, clientY: number): void {
  const { doc } = editor.state;
  const endY =
    editor.view.dom.lastElementChild?.getBoundingClientRect().bottom ??
    Infinity;
  if (
    clientY > endY &&
    ['table', 'image', 'sheetRange', 'codeBlock', 'horizontalRule'].includes(
      doc.lastChild?.type.name ?? '',
    )
  ) {
    editor
      .chain()
      .insertContentAt(doc.content.size, { type: 'paragraph' })
      .focus('end')
      .run();
  }
}
