import { sendToHost } from './host';

const MAX_CELL_SPAN = 100;

/** Rewrites what web pages, Word and Google Docs put on the clipboard into elements that the schema reads. */
export function cleanPastedHtml(html: string): string {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  if (body.querySelector('[data-pm-slice]')) {
    return html;
  }
  if (body.querySelector('img')) {
    sendToHost({ type: 'imagesOmitted' });
  }
  convertWordLists(body);
  convertTaskLists(body);
  flattenCells(body);
  body.querySelectorAll('table').forEach(splitMergedCells);
  for (const heading of body.querySelectorAll('h4, h5, h6')) {
    heading.replaceWith(createElement('h3', heading));
  }
  for (const span of body.querySelectorAll<HTMLElement>('a span')) {
    span.style.removeProperty('text-decoration');
  }
  // Word and Google Docs separate paragraphs with empty ones, or with line breaks between them.
  for (const element of body.querySelectorAll(
    'p.MsoNormal, [id^="docs-internal-guid"] > br, br.Apple-interchange-newline',
  )) {
    if (!element.textContent.trim() && !element.closest('td, th')) {
      element.remove();
    }
  }
  return body.innerHTML;
}

/** Moves the children of `source` into the new element, which belongs to the same inert document. */
function createElement(tagName: string, source: Element): HTMLElement {
  const element = source.ownerDocument.createElement(tagName);
  element.append(...source.childNodes);
  return element;
}

/** Word writes a list as paragraphs that carry a level and a literal marker. */
function convertWordLists(body: HTMLElement): void {
  let openLists: Element[] = [];
  for (const paragraph of body.querySelectorAll('p[style*="mso-list"]')) {
    const level = Number(
      /level(\d+)/.exec(paragraph.getAttribute('style') ?? '')?.[1] ?? 1,
    );
    const marker = paragraph.querySelector('[style*="mso-list:Ignore" i]');
    const tagName = /^\w+[.)]/.test(marker?.textContent.trim() ?? '')
      ? 'ol'
      : 'ul';
    marker?.remove();
    openLists =
      paragraph.previousElementSibling === openLists[0]
        ? openLists.slice(0, level)
        : [];
    if (
      openLists.length === level &&
      openLists[level - 1].localName !== tagName
    ) {
      openLists.pop();
    }
    if (openLists.length < level) {
      const list = body.ownerDocument.createElement(tagName);
      const parentItem = openLists[openLists.length - 1]?.lastElementChild;
      if (parentItem) {
        parentItem.append(list);
      } else {
        paragraph.before(list);
      }
      openLists.push(list);
    }
    openLists[openLists.length - 1].append(createElement('li', paragraph));
    paragraph.remove();
  }
}

function convertTaskLists(body: HTMLElement): void {
  for (const item of body.querySelectorAll('li')) {
    const checkbox = item.querySelector(
      ':scope > input[type="checkbox"], :scope > p > input[type="checkbox"]',
    );
    if (checkbox || item.hasAttribute('aria-checked')) {
      item.dataset.type = 'taskItem';
      item.dataset.checked =
        item.getAttribute('aria-checked') ??
        String(checkbox?.hasAttribute('checked'));
      item.append(createElement('div', item));
      item.parentElement?.setAttribute('data-type', 'taskList');
    }
  }
}

/** A cell holds only paragraphs; the parser would end the table at any other block. */
function flattenCells(body: HTMLElement): void {
  const selector =
    'ul, ol, li, h1, h2, h3, h4, h5, h6, blockquote, pre, hr, table, thead, tbody, tr, td, th';
  for (const element of body.querySelectorAll(`:is(td, th) :is(${selector})`)) {
    element.replaceWith(createElement('div', element));
  }
}

/** Markdown and the read-only views have no merged cells, so a merged cell is followed by empty ones. */
function splitMergedCells({ rows }: HTMLTableElement): void {
  for (const [rowIndex, row] of [...rows].entries()) {
    for (let columnIndex = 0; columnIndex < row.cells.length; columnIndex++) {
      const cell = row.cells[columnIndex];
      const columnCount = Math.min(cell.colSpan, MAX_CELL_SPAN);
      const nextRow = rows.item(rowIndex + 1);
      for (let offset = 1; offset < columnCount; offset++) {
        row.insertCell(columnIndex + 1).rowSpan = cell.rowSpan;
      }
      if (cell.rowSpan > 1 && nextRow) {
        nextRow.insertCell(getCellIndex(nextRow, columnIndex)).rowSpan =
          cell.rowSpan - 1;
      }
      cell.removeAttribute('colspan');
      cell.removeAttribute('rowspan');
    }
  }
}

/** The index in `row.cells` of the cell that begins at `columnIndex`. */
function getCellIndex(row: HTMLTableRowElement, columnIndex: number): number {
  let cellIndex = 0;
  for (
    let width = 0;
    width < columnIndex && cellIndex < row.cells.length;
    cellIndex++
  ) {
    width += row.cells[cellIndex].colSpan;
  }
  return cellIndex;
}
