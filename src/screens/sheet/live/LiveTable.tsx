import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  containsPosition,
  createRange,
  getRangeSize,
  getRangeStart,
} from '#content/formula/address';
import type { CellAddress } from '#content/sheet/sheet-model';
import type {
  CellOffset,
  LiveTableBlock,
  LiveTableContent,
} from '../../../../editor/sheetRange/messages';
import { usePageMessage, usePageState } from '../../document/bridgeHooks';
import type { EditorBridge } from '../../document/EditorBridge';
import { FormulaBar } from '../formula/FormulaBar';
import type { CellEditor } from '../formula/useCellEditor';
import { LiveTableOptionsSheet } from './LiveTableOptionsSheet';
import { type LiveRange, useLiveRange } from './useLiveRange';
import { UNAVAILABLE_TEXTS } from './useOpenSheet';

interface LiveTableProps extends LiveTableBlock {
  bridge: EditorBridge;
  editor: CellEditor;
  /** True when `editor`'s edit began in this table. */
  isEdited: boolean;
  onEditStart(): void;
}

function createContent(
  liveRange: LiveRange,
  editedAddress: CellAddress | null,
): LiveTableContent {
  if (liveRange.status === 'loading') {
    return liveRange;
  }
  if (liveRange.status !== 'ready') {
    const { title, message } = UNAVAILABLE_TEXTS[liveRange.status];
    return { status: 'unavailable', title, message };
  }
  const { title, rows, range } = liveRange;
  const { rowCount, columnCount } = getRangeSize(range);
  const isComplete = rows.length === rowCount && rows[0].length === columnCount;
  return {
    status: 'ready',
    title,
    rows,
    footnote: isComplete ? undefined : 'Open the sheet to see the rest.',
    editedCell: editedAddress
      ? {
          rowOffset: editedAddress.rowIndex - range.startRowIndex,
          columnOffset: editedAddress.columnIndex - range.startColumnIndex,
        }
      : undefined,
  };
}

/** The app's side of one live table: it feeds the editor page, which draws the cells, and answers its presses. */
export function LiveTable({
  bridge,
  blockId,
  source,
  editor,
  isEdited,
  onEditStart,
}: LiveTableProps) {
  const navigation = useNavigation();
  const liveRange = useLiveRange(source);
  const [hasOptionsOpen, setHasOptionsOpen] = useState(false);
  const { itemId, tabId } = source;

  function editCell(address: CellAddress, isTextSelected = false) {
    if (
      editor.commitEdit() &&
      liveRange.status === 'ready' &&
      containsPosition(liveRange.range, address)
    ) {
      onEditStart();
      editor.startEdit(liveRange.sheet, address, { isTextSelected });
    }
  }

  function handleCellPress({ rowOffset, columnOffset }: CellOffset) {
    if (liveRange.status === 'ready') {
      const { startRowIndex, startColumnIndex } = liveRange.range;
      const address = {
        tabId,
        rowIndex: startRowIndex + rowOffset,
        columnIndex: startColumnIndex + columnOffset,
      };
      if (!(isEdited && editor.referToRange(createRange(address)))) {
        editCell(address);
      }
    }
  }

  function openSheet() {
    if (liveRange.status === 'ready') {
      const anchorId = liveRange.sheet.model.getCellKey({
        tabId,
        ...getRangeStart(liveRange.range),
      });
      navigation.dispatch(StackActions.push('Item', { itemId, anchorId }));
    }
  }

  usePageState(bridge, {
    type: 'liveTableContent',
    blockId,
    content: createContent(liveRange, isEdited ? editor.address : null),
  });
  usePageMessage(
    bridge,
    'liveTableCellPress',
    message => message.blockId === blockId && handleCellPress(message),
  );
  usePageMessage(
    bridge,
    'liveTableOpen',
    message =>
      message.blockId === blockId && editor.commitEdit() && openSheet(),
  );
  usePageMessage(
    bridge,
    'liveTableOptions',
    message =>
      message.blockId === blockId &&
      editor.commitEdit() &&
      setHasOptionsOpen(true),
  );

  return (
    <>
      {hasOptionsOpen && (
        <LiveTableOptionsSheet
          source={source}
          liveRange={liveRange}
          onChange={nextSource =>
            bridge.sendMessage({
              type: 'updateLiveTable',
              blockId,
              source: nextSource,
            })
          }
          onRemove={() =>
            bridge.sendMessage({ type: 'removeLiveTable', blockId })
          }
          onClose={() => setHasOptionsOpen(false)}
        />
      )}
      {isEdited && (
        <FormulaBar
          editor={editor}
          onNext={address => editCell(address, true)}
        />
      )}
    </>
  );
}
