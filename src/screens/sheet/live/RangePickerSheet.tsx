import { useState } from 'react';
import {
  type CellPosition,
  type CellRange,
  countRangeCells,
  createRange,
  createRangeOfSize,
  formatRangeName,
  getRangeStart,
} from '#content/formula/address';
import type { CalculatedSheet } from '#content/sheet/calculated-sheet';
import type { RangeReference } from '#content/sheet/sheet-model';
import type { SheetRangeSource } from '../../../../editor/sheetRange/messages';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { SkeletonPage } from '../../../components/Skeleton';
import { TabButtons } from '../../blocks/TabButtons';
import { SpreadsheetGrid } from '../grid/SpreadsheetGrid';
import { useTabSnapshot } from '../useTabSnapshot';
import { UNAVAILABLE_TEXTS, useOpenSheet } from './useOpenSheet';

const MAX_SUGGESTED_ROW_COUNT = 20;
const MAX_SUGGESTED_COLUMN_COUNT = 8;

interface RangePickerSheetProps {
  itemId: string;
  /** By default, the filled cells of the first tab are selected. */
  initialReference?: RangeReference;
  /** The caller closes the sheet. */
  onSelect(source: SheetRangeSource): void;
  onClose(): void;
}

/** Chooses a range of the sheet `itemId`. */
export function RangePickerSheet({
  itemId,
  initialReference,
  onSelect,
  onClose,
}: RangePickerSheetProps) {
  const openSheet = useOpenSheet(itemId);
  const [reference, setReference] = useState(initialReference);
  return (
    <BottomSheet
      title="Choose cells"
      subtitle="Tap two corners, or drag the handles"
      height="92%"
      isContentDraggable
      onClose={onClose}
    >
      {openSheet.status === 'ready' ? (
        <RangePicker
          sheet={openSheet.sheet}
          reference={reference}
          onChange={setReference}
          onSelect={selectedReference =>
            onSelect({ itemId, ...selectedReference })
          }
        />
      ) : openSheet.status === 'loading' ? (
        <SkeletonPage />
      ) : (
        <EmptyState {...UNAVAILABLE_TEXTS[openSheet.status]} />
      )}
    </BottomSheet>
  );
}

interface RangePickerProps {
  sheet: CalculatedSheet;
  reference: RangeReference | undefined;
  onChange(reference: RangeReference): void;
  onSelect(reference: RangeReference): void;
}

function suggestRange(sheet: CalculatedSheet, tabId: string): CellRange {
  const { rowCount, columnCount } = sheet.getUsedSize(tabId);
  return createRangeOfSize(
    { rowIndex: 0, columnIndex: 0 },
    {
      rowCount: Math.max(1, Math.min(rowCount, MAX_SUGGESTED_ROW_COUNT)),
      columnCount: Math.max(
        1,
        Math.min(columnCount, MAX_SUGGESTED_COLUMN_COUNT),
      ),
    },
  );
}

function RangePicker({
  sheet,
  reference,
  onChange,
  onSelect,
}: RangePickerProps) {
  const { model } = sheet;
  const [focus, setFocus] = useState<CellPosition>();
  const tab = useTabSnapshot(sheet, reference?.tabId);

  const range =
    (reference && model.findRange(reference)) ?? suggestRange(sheet, tab.id);

  function selectRange(anchor: CellPosition, corner: CellPosition) {
    onChange(model.createRangeReference(tab.id, createRange(anchor, corner)));
    setFocus(corner);
  }

  function selectTab(tabId: string) {
    onChange(model.createRangeReference(tabId, suggestRange(sheet, tabId)));
    setFocus(undefined);
  }

  return (
    <>
      <TabButtons
        tabs={model.listTabs()}
        selectedTabId={tab.id}
        onSelect={selectTab}
      />
      <SpreadsheetGrid
        key={tab.id}
        tab={tab}
        selectedRange={range}
        revealedCell={focus ?? getRangeStart(range)}
        hasHandles
        onCellPress={position =>
          selectRange(
            focus && countRangeCells(range) === 1 ? focus : position,
            position,
          )
        }
        onRangeDrag={selectRange}
      />
      <ScreenFooter>
        <Button
          label={`Use ${formatRangeName(range)}`}
          onPress={() => onSelect(model.createRangeReference(tab.id, range))}
        />
      </ScreenFooter>
    </>
  );
}
