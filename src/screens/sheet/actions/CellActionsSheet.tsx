import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatColumnName } from '#content/formula/address';
import type { AxisName } from '#content/sheet/axis';
import type { CalculatedSheet } from '#content/sheet/calculated-sheet';
import { getColumnWidth } from '#content/sheet/line-edits';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { showToast } from '../../../components/Toast';
import { formatCount } from '../../../formatting/formatCount';
import { useCopyText } from '../../../hooks/useCopyText';
import { useServices } from '../../../services/ServicesContext';

import { formatSelectionName } from '../formatSelectionName';
import { getLineSpan, type SheetCommands } from '../sheetCommands';
import type { SheetSelection } from '../useSheetSelection';
import { ActionTile } from './ActionTile';
import { FormatActions } from './FormatActions';

type Section = 'edit' | 'format';

const SECTIONS: { value: Section; label: string }[] = [
  { value: 'edit', label: 'Edit' },
  { value: 'format', label: 'Format' },
];

const LINE_INSERTIONS = {
  row: [
    { side: 'before', icon: 'arrow-up', direction: 'above' },
    { side: 'after', icon: 'arrow-down', direction: 'below' },
  ],
  column: [
    { side: 'before', icon: 'arrow-back', direction: 'left' },
    { side: 'after', icon: 'arrow-forward', direction: 'right' },
  ],
} as const;

interface CellActionsSheetProps {
  sheet: CalculatedSheet;
  selection: SheetSelection;
  commands: SheetCommands;
  onClose(): void;
}

export function CellActionsSheet(props: CellActionsSheetProps) {
  const { sheet, selection, commands, onClose } = props;
  const [section, setSection] = useState<Section>('edit');
  const { anchor, axisName } = selection;
  return (
    <BottomSheet title={formatSelectionName(selection)} onClose={onClose}>
      <SegmentedControl<Section>
        label="Actions"
        options={SECTIONS}
        value={section}
        onChange={setSection}
      />
      {section === 'edit' ? (
        <EditActions {...props} />
      ) : (
        <FormatActions
          cell={sheet.getCell(anchor)}
          columnWidth={
            axisName === 'row'
              ? undefined
              : getColumnWidth(sheet.model, anchor.tabId, anchor.columnIndex)
          }
          commands={commands}
        />
      )}
    </BottomSheet>
  );
}

function EditActions({ selection, commands, onClose }: CellActionsSheetProps) {
  const { readClipboardText } = useServices();
  const copyText = useCopyText();
  const axisNames: AxisName[] = selection.axisName
    ? [selection.axisName]
    : ['row', 'column'];
  const columnName = formatColumnName(selection.anchor.columnIndex);

  const createAction = (action: () => unknown) => () => {
    onClose();
    action();
  };

  function copyCells(isCut: boolean) {
    const text = commands.copyCells({ isCut });
    if (text !== undefined) {
      copyText(
        text,
        `${isCut ? 'Paste to move' : 'Copied'} ${formatSelectionName(selection)}`,
      );
    }
  }

  function pasteCells() {
    readClipboardText().then(
      text =>
        text
          ? commands.pasteCells(text)
          : showToast('There’s nothing to paste. Copy some cells first.'),
      () => showToast('Allow Sheaf to use the clipboard, then try again.'),
    );
  }

  return (
    <>
      <View style={styles.tiles}>
        <ActionTile
          icon="cut-outline"
          label="Cut"
          onPress={createAction(() => copyCells(true))}
        />
        <ActionTile
          icon="copy-outline"
          label="Copy"
          onPress={createAction(() => copyCells(false))}
        />
        <ActionTile
          icon="clipboard-outline"
          label="Paste"
          onPress={createAction(pasteCells)}
        />
        {selection.axisName !== 'column' && (
          <ActionTile
            icon="download-outline"
            label="Fill down"
            onPress={createAction(commands.fillDown)}
          />
        )}
        <ActionTile
          icon="backspace-outline"
          label="Clear"
          onPress={createAction(commands.clearCells)}
        />
      </View>
      {axisNames.map(axisName => {
        const { count } = getLineSpan(selection.range, axisName);
        const lines = count === 1 ? axisName : formatCount(count, axisName);
        return (
          <View key={axisName} style={styles.tiles}>
            {LINE_INSERTIONS[axisName].map(({ side, icon, direction }) => (
              <ActionTile
                key={side}
                icon={icon}
                label={`Add ${lines} ${direction}`}
                onPress={createAction(() =>
                  commands.insertLines(axisName, side),
                )}
              />
            ))}
            <ActionTile
              icon="trash-outline"
              label={`Delete ${lines}`}
              isDestructive
              onPress={createAction(() => commands.deleteLines(axisName))}
            />
          </View>
        );
      })}
      {selection.axisName !== 'row' && (
        <Card>
          <ListRow
            icon="trending-up"
            title={`Sort by ${columnName}, A to Z`}
            onPress={createAction(() => commands.sortRows('ascending'))}
          />
          <ListRow
            icon="trending-down"
            title={`Sort by ${columnName}, Z to A`}
            onPress={createAction(() => commands.sortRows('descending'))}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
