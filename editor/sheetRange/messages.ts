/** The attributes of a `sheetRange` node. */
export interface SheetRangeSource {
  itemId: string;
  tabId: string;
  startRowId: string;
  startColumnId: string;
  endRowId: string;
  endColumnId: string;
}

export interface LiveTableBlock {
  blockId: string;
  source: SheetRangeSource;
}

export interface LiveTableCell {
  text: string;
  alignment: 'left' | 'center' | 'right';
  isBold: boolean;
  isError: boolean;
}

/** A cell's position relative to the first cell of its table. */
export interface CellOffset {
  rowOffset: number;
  columnOffset: number;
}

export type LiveTableContent =
  | { status: 'loading' }
  | { status: 'unavailable'; title: string; message: string }
  | {
      status: 'ready';
      title: string;
      rows: LiveTableCell[][];
      /** Says how much of a large range is shown. */
      footnote?: string;
      editedCell?: CellOffset;
    };

export type SheetRangeHostMessage =
  | { type: 'liveTableContent'; blockId: string; content: LiveTableContent }
  | { type: 'insertLiveTable'; source: SheetRangeSource }
  | { type: 'updateLiveTable'; blockId: string; source: SheetRangeSource }
  | { type: 'removeLiveTable'; blockId: string };

export type SheetRangePageMessage =
  | { type: 'liveTables'; blocks: LiveTableBlock[] }
  | ({ type: 'liveTableCellPress'; blockId: string } & CellOffset)
  | { type: 'liveTableOpen'; blockId: string }
  | { type: 'liveTableOptions'; blockId: string };
