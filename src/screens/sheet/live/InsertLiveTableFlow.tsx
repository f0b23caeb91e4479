import { useState } from 'react';
import * as Y from 'yjs';
import { createRangeOfSize } from '#content/formula/address';
import { MAX_TITLE_LENGTH } from '#content/limits';
import { FIRST_TAB_ID, getSheetModel } from '#content/sheet/sheet-model';
import { truncateText } from '#content/text';
import type { SheetRangeSource } from '../../../../editor/sheetRange/messages';
import { useCreateItem } from '../../../api/itemMutations';
import type { Item } from '../../../api/types';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ItemPickerSheet } from '../../home/ItemPickerSheet';
import { RangePickerSheet } from './RangePickerSheet';

const NEW_TABLE_RANGE = createRangeOfSize(
  { rowIndex: 0, columnIndex: 0 },
  { rowCount: 4, columnCount: 3 },
);

interface InsertLiveTableFlowProps {
  document: Item;
  /** The caller closes the flow. */
  onInsert(source: SheetRangeSource): void;
  onClose(): void;
}

/** Asks for a new or an existing sheet, and then for the cells to show. */
export function InsertLiveTableFlow({
  document,
  onInsert,
  onClose,
}: InsertLiveTableFlowProps) {
  const [isPickingSheet, setIsPickingSheet] = useState(false);
  const [sheetId, setSheetId] = useState<string>();
  const { mutate: createItem, isPending } = useCreateItem();

  function createSheet() {
    const { title, folderId, visibility } = document;
    // Every empty sheet has the same row and column ids.
    const reference = getSheetModel(new Y.Doc()).createRangeReference(
      FIRST_TAB_ID,
      NEW_TABLE_RANGE,
    );
    createItem(
      {
        type: 'sheet',
        title: truncateText(`Table in ${title}`, MAX_TITLE_LENGTH),
        folderId,
        visibility,
      },
      {
        onSuccess: ({ id }) => onInsert({ itemId: id, ...reference }),
        onError: onClose,
      },
    );
  }

  if (sheetId) {
    return (
      <RangePickerSheet
        itemId={sheetId}
        onSelect={onInsert}
        onClose={onClose}
      />
    );
  }
  if (isPickingSheet) {
    return (
      <ItemPickerSheet
        title="Choose a sheet"
        type="sheet"
        onSelect={({ id }) => setSheetId(id)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title="Live table" onClose={onClose}>
      <Card>
        <ListRow
          icon="add-circle-outline"
          title="New sheet"
          subtitle={isPending ? 'Creating…' : 'Start with an empty table'}
          onPress={isPending ? undefined : createSheet}
        />
        <ListRow
          icon="grid-outline"
          title="Existing sheet"
          subtitle="Show cells that stay up to date"
          hasChevron
          onPress={() => setIsPickingSheet(true)}
        />
      </Card>
    </BottomSheet>
  );
}
