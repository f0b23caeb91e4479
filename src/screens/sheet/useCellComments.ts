import { useEffect } from 'react';
import { formatCellName } from '#content/formula/address';
import type { CalculatedSheet } from '#content/sheet/calculated-sheet';
import { truncateText } from '#content/text';
import { useThreads } from '../../api/comments';
import type { CommentAnchor, ItemEditorProps } from '../item/itemEditor';
import { useItemPanel } from '../item/useItemPanel';
import type { SelectionControls } from './useSheetSelection';

const MAX_QUOTE_LENGTH = 120;

/** Connects comment threads to cells, and selects the cell of a link or of the open thread. */
export function useCellComments(
  { item, params }: ItemEditorProps,
  sheet: CalculatedSheet,
  { selection, selectCells }: SelectionControls,
) {
  const panel = useItemPanel(params);
  const { data: threads = [] } = useThreads(item.id);
  const openThreads = threads.filter(thread => !thread.resolved);
  const selectedKey = selection && sheet.model.getCellKey(selection.anchor);
  const activeThreadKey = threads.find(
    thread => thread.id === panel.activeThreadId,
  )?.anchorBlockId;

  useCellLink(sheet, selectCells, params.anchorId);
  useCellLink(sheet, selectCells, activeThreadKey);

  function getCommentAnchor(): CommentAnchor | undefined {
    if (!selection || !selectedKey) {
      return undefined;
    }
    const name = formatCellName(selection.anchor);
    const { text } = sheet.getCell(selection.anchor);
    return {
      anchorBlockId: selectedKey,
      quote: truncateText(text ? `${name}: ${text}` : name, MAX_QUOTE_LENGTH),
    };
  }

  return {
    panel,
    getCommentAnchor,
    commentedCellKeys: openThreads.flatMap(
      thread => thread.anchorBlockId ?? [],
    ),
    selectedThreadId: openThreads.find(
      thread => thread.anchorBlockId === selectedKey,
    )?.id,
  };
}

function useCellLink(
  sheet: CalculatedSheet,
  selectCells: SelectionControls['selectCells'],
  cellKey?: string | null,
): void {
  useEffect(() => {
    const address = cellKey ? sheet.model.findCell(cellKey) : null;
    if (address) {
      selectCells(address);
    }
  }, [sheet, selectCells, cellKey]);
}
