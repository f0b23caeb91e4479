import { useState } from 'react';
import { formatRangeName } from '#content/formula/address';
import type { AxisName } from '#content/sheet/axis';
import { insertLines } from '#content/sheet/line-edits';
import type { SheetRangeSource } from '../../../../editor/sheetRange/messages';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { runSheetEdit } from '../runSheetEdit';
import { RangePickerSheet } from './RangePickerSheet';
import type { LiveRange, ReadyLiveRange } from './useLiveRange';

interface LiveTableOptionsSheetProps {
  source: SheetRangeSource;
  liveRange: LiveRange;
  onChange(source: SheetRangeSource): void;
  onRemove(): void;
  onClose(): void;
}

export function LiveTableOptionsSheet({
  source,
  liveRange,
  onChange,
  onRemove,
  onClose,
}: LiveTableOptionsSheetProps) {
  const [isPickingRange, setIsPickingRange] = useState(false);
  const readyRange = liveRange.status === 'ready' ? liveRange : undefined;

  function changeSource(nextSource: SheetRangeSource) {
    onChange(nextSource);
    onClose();
  }

  /** Inserts into the sheet, so that the cells beyond the table do not appear in it. */
  function appendLine(
    { sheet: { model }, range }: ReadyLiveRange,
    axisName: AxisName,
  ) {
    const endName = axisName === 'row' ? 'endRowIndex' : 'endColumnIndex';
    const index = range[endName] + 1;
    runSheetEdit(() => {
      insertLines(model, source.tabId, axisName, index, 1);
      changeSource({
        ...source,
        ...model.createRangeReference(source.tabId, {
          ...range,
          [endName]: index,
        }),
      });
    });
  }

  if (isPickingRange) {
    return (
      <RangePickerSheet
        itemId={source.itemId}
        initialReference={source}
        onSelect={changeSource}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title="Live table"
      subtitle={
        readyRange &&
        `${readyRange.title} · ${formatRangeName(readyRange.range)}`
      }
      onClose={onClose}
    >
      <Card>
        {readyRange && (
          <>
            <ListRow
              icon="arrow-down"
              title="Add row"
              onPress={() => appendLine(readyRange, 'row')}
            />
            <ListRow
              icon="arrow-forward"
              title="Add column"
              onPress={() => appendLine(readyRange, 'column')}
            />
          </>
        )}
        {(readyRange || liveRange.status === 'removed') && (
          <ListRow
            icon="scan-outline"
            title="Choose other cells"
            hasChevron
            onPress={() => setIsPickingRange(true)}
          />
        )}
        <ListRow
          icon="trash-outline"
          title="Remove from document"
          color="error"
          onPress={onRemove}
        />
      </Card>
    </BottomSheet>
  );
}
