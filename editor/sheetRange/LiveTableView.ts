import type { Node } from '@tiptap/pm/model';
import { sendToHost } from '../host';
import type {
  CellOffset,
  LiveTableBlock,
  LiveTableCell,
  LiveTableContent,
} from './messages';

const LOADING_CONTENT: LiveTableContent = { status: 'loading' };

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  text = '',
) {
  return Object.assign(document.createElement(tag), {
    className,
    textContent: text,
  });
}

function createButton(className: string, text: string, onClick: () => void) {
  const button = createElement('button', className, text);
  button.addEventListener('click', onClick);
  return button;
}

/** The DOM of one live table. */
export class LiveTableView {
  readonly element = createElement('div', 'live-table');
  private readonly titleButton = createButton('live-table-title', '', () =>
    sendToHost({ type: 'liveTableOptions', blockId: this.block.blockId }),
  );
  private readonly openButton = createButton('live-table-open', 'Live', () =>
    sendToHost({ type: 'liveTableOpen', blockId: this.block.blockId }),
  );
  private readonly table = createElement('table', '');
  private readonly message = createElement('div', 'live-table-message');
  private content?: LiveTableContent;

  constructor(public node: Node) {
    const header = createElement('div', 'live-table-header');
    header.append(this.titleButton, this.openButton);
    const scrollArea = createElement('div', 'live-table-scroll');
    scrollArea.tabIndex = 0;
    scrollArea.append(this.table);
    this.openButton.setAttribute('aria-label', 'Live: open the sheet');
    this.titleButton.setAttribute('aria-haspopup', 'dialog');
    this.element.contentEditable = 'false';
    this.element.append(header, scrollArea, this.message);
    // The focus stays in the formula bar while other cells are pressed.
    this.element.addEventListener('mousedown', event => event.preventDefault());
  }

  get block(): LiveTableBlock {
    const {
      id,
      itemId,
      tabId,
      startRowId,
      startColumnId,
      endRowId,
      endColumnId,
    } = this.node.attrs;
    return {
      blockId: id,
      source: {
        itemId,
        tabId,
        startRowId,
        startColumnId,
        endRowId,
        endColumnId,
      },
    };
  }

  renderContent(content = LOADING_CONTENT): void {
    this.element.dataset.id = this.block.blockId;
    if (content === this.content) {
      return;
    }
    const previousEditedCell = this.findEditedCell()?.dataset.offset;
    this.content = content;
    this.element.dataset.status = content.status;
    this.titleButton.textContent =
      content.status === 'loading' ? 'Loading table…' : content.title;
    this.table.setAttribute('aria-label', this.titleButton.textContent);
    if (content.status === 'ready') {
      this.renderRows(content.rows, content.editedCell);
      this.message.textContent = content.footnote ?? '';
    } else {
      this.table.replaceChildren();
      this.message.textContent =
        content.status === 'loading' ? '' : content.message;
    }
    if (this.findEditedCell()?.dataset.offset !== previousEditedCell) {
      this.revealEditedCell();
    }
  }

  revealEditedCell(): void {
    this.findEditedCell()?.scrollIntoView({
      block: 'nearest',
      inline: 'nearest',
    });
  }

  private findEditedCell() {
    return this.table.querySelector<HTMLElement>('.is-edited');
  }

  /** Reuses the cells, so that an update between a finger's press and release does not lose the click. */
  private renderRows(rows: LiveTableCell[][], editedCell?: CellOffset): void {
    if (
      this.table.rows.length !== rows.length ||
      this.table.rows[0]?.cells.length !== rows[0]?.length
    ) {
      this.createCells(rows);
    }
    rows.forEach((cells, rowOffset) =>
      cells.forEach(({ text, alignment, isBold, isError }, columnOffset) => {
        const cell = this.table.rows[rowOffset].cells[columnOffset];
        const isEdited =
          editedCell?.rowOffset === rowOffset &&
          editedCell.columnOffset === columnOffset;
        cell.style.textAlign = alignment;
        cell.classList.toggle('is-bold', isBold);
        cell.classList.toggle('is-error', isError);
        cell.classList.toggle('is-edited', isEdited);
        cell.children[0].textContent = text;
      }),
    );
  }

  private createCells(rows: LiveTableCell[][]): void {
    this.table.replaceChildren();
    rows.forEach((cells, rowOffset) => {
      const row = this.table.insertRow();
      for (const columnOffset of cells.keys()) {
        const cell = row.insertCell();
        cell.dataset.offset = `${rowOffset},${columnOffset}`;
        cell.append(createElement('span', ''));
        cell.addEventListener('click', () =>
          sendToHost({
            type: 'liveTableCellPress',
            blockId: this.block.blockId,
            rowOffset,
            columnOffset,
          }),
        );
      }
    });
  }
}
