import { addHostListener, sendToHost } from './host';

/** The title is a column of the item, not Yjs content; it is in the page so that it scrolls with the text. */
export function installTitleField(onEnter: () => void): void {
  const field = document.createElement('textarea');
  Object.assign(field, {
    id: 'title',
    rows: 1,
    placeholder: 'Untitled',
    enterKeyHint: 'next',
  });
  field.setAttribute('aria-label', 'Title');
  document.getElementById('body')?.before(field);

  function fitHeight() {
    field.style.height = '0';
    field.style.height = `${field.scrollHeight}px`;
  }

  addHostListener('title', ({ title }) => {
    if (!document.hasFocus() || document.activeElement !== field) {
      field.value = title;
      fitHeight();
    }
  });
  field.addEventListener('input', () => {
    fitHeight();
    sendToHost({ type: 'title', title: field.value.replaceAll('\n', ' ') });
  });
  field.addEventListener('keydown', event => {
    if (event.key === 'Enter' && !event.isComposing) {
      event.preventDefault();
      onEnter();
    }
  });
  addHostListener('appearance', fitHeight);
  window.addEventListener('resize', fitHeight);
  document.fonts.addEventListener('loadingdone', fitHeight);
}
