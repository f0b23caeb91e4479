import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type CellPosition,
  countRangeCells,
  createRange,
} from '#content/formula/address';
import type { AxisName } from '#content/sheet/axis';
import type { CalculatedSheet } from '#content/sheet/calculated-sheet';
import type { MenuAction } from '../../components/ContextMenu';
import { IconButton } from '../../components/IconButton';
import { SkeletonPage } from '../../components/Skeleton';
import { useResponsiveLayout } from '../../components/useResponsiveLayout';
import { radii } from '../../theme/layout';
import type { ItemEditorProps } from '../item/itemEditor';
import { ItemFrame } from '../item/ItemFrame';
import { ItemStatusScreen } from '../item/ItemStatusScreen';
import { useItemToolbarClearance } from '../item/ItemToolbar';
import { CellActionsSheet } from './actions/CellActionsSheet';
import { FormulaBar } from './formula/FormulaBar';
import { useCellEditor } from './formula/useCellEditor';
import { SpreadsheetGrid } from './grid/SpreadsheetGrid';
import { useCalculatedSheet } from './longCalculations';
import {
  EmptyTabHint,
  SELECTION_BAR_HEIGHT,
  SelectionBar,
} from './SelectionBar';
import { createSheetCommands, getUndoManager } from './sheetCommands';
import { TabsSheet } from './TabsSheet';
import { useCellComments } from './useCellComments';
import { useGridMarks, useSharedSelection } from './useGridMarks';
import { useSheetKeyboard } from './useSheetKeyboard';
import { useSheetSelection } from './useSheetSelection';

export function SheetEditor(props: ItemEditorProps) {
  const sheet = useCalculatedSheet(props.replica.doc);

  return sheet ? (
    <CalculatedSheetEditor sheet={sheet} {...props} />
  ) : (
    <ItemStatusScreen>
      <SkeletonPage />
    </ItemStatusScreen>
  );
}

function CalculatedSheetEditor({
  sheet,
  ...props
}: ItemEditorProps & { sheet: CalculatedSheet }) {
  const { replica } = props;
  const { model } = sheet;
  const undoManager = getUndoManager(model);
  const controls = useSheetSelection(sheet);
  const { tab, selection, selectCells, selectTab } = controls;
  const commands =
    selection && createSheetCommands(sheet, selection, selectCells);
  const editor = useCellEditor();
  const isEditing = editor.edit !== undefined;
  const { panel, getCommentAnchor, commentedCellKeys, selectedThreadId } =
    useCellComments(props, sheet, controls);
  const marks = useGridMarks({
    replica,
    model,
    tab,
    commentedCellKeys,
    editor,
  });
  const [openDialog, setOpenDialog] = useState<'actions' | 'tabs'>();
  const toolbarClearance = useItemToolbarClearance();
  const { isWide } = useResponsiveLayout();
  // On a phone the panel replaces the toolbar, and its rounded corners overlap the grid.
  const overlayHeight =
    panel.content && !isWide
      ? radii.sheet
      : toolbarClearance + SELECTION_BAR_HEIGHT;
  const scopeId = useId();
  useSharedSelection(replica, model, selection);
  useSheetKeyboard({ ...controls, scopeId, sheet, editor, commands });

  function editCell(position: CellPosition, isTextSelected = false) {
    if (editor.commitEdit()) {
      const address = { ...position, tabId: tab.id };
      selectCells(address);
      editor.startEdit(sheet, address, { isTextSelected });
    }
  }

  function handleRangeDrag(anchor: CellPosition, focus: CellPosition) {
    if (
      !editor.referToRange(createRange(anchor, focus)) &&
      editor.commitEdit()
    ) {
      selectCells({ ...anchor, tabId: tab.id }, focus);
    }
  }

  /** The first press selects the row or column, and the second opens its actions. */
  function handleHeaderPress(axisName: AxisName, position: CellPosition) {
    const indexName = axisName === 'row' ? 'rowIndex' : 'columnIndex';
    if (
      selection?.axisName === axisName &&
      selection.anchor[indexName] === position[indexName]
    ) {
      setOpenDialog('actions');
    } else if (editor.commitEdit()) {
      selectCells({ ...position, tabId: tab.id }, position, axisName);
    }
  }

  const tabsAction: MenuAction = {
    label: 'Tabs',
    icon: 'albums-outline',
    onPress: () => editor.commitEdit() && setOpenDialog('tabs'),
  };
  const undoAction: MenuAction = {
    label: 'Undo',
    icon: 'arrow-undo-outline',
    onPress: () => undoManager.undo(),
  };
  const redoAction: MenuAction = {
    label: 'Redo',
    icon: 'arrow-redo-outline',
    onPress: () => undoManager.redo(),
  };
  const cellButtons = (
    <>
      {selectedThreadId && (
        <IconButton
          icon="chatbox-ellipses"
          label="Open this cell’s comments"
          variant="plain"
          color="warning"
          onPress={() =>
            editor.commitEdit() && panel.openThread(selectedThreadId)
          }
        />
      )}
      <IconButton
        icon="options-outline"
        label="Cell actions"
        variant="plain"
        onPress={() => editor.commitEdit() && setOpenDialog('actions')}
      />
    </>
  );

  return (
    <ItemFrame
      {...props}
      panel={panel}
      hasHeaderTitle
      hasFixedTop
      subtitle={{
        label: tab.name,
        onPress: tabsAction.onPress,
      }}
      isEditing={isEditing}
      onDone={editor.commitEdit}
      getCommentAnchor={getCommentAnchor}
      menuActions={[
        ...(undoManager.canUndo() ? [undoAction] : []),
        ...(undoManager.canRedo() ? [redoAction] : []),
        tabsAction,
      ]}
      toolbarAccessory={
        selection ? (
          <SelectionBar
            sheet={sheet}
            selection={selection}
            onDeselect={() => selectTab(tab.id)}
            onEdit={() => editCell(selection.anchor)}
          >
            {undoManager.canUndo() &&
              !selectedThreadId &&
              countRangeCells(selection.range) === 1 && (
                <IconButton
                  icon="arrow-undo-outline"
                  label="Undo"
                  variant="plain"
                  onPress={undoAction.onPress}
                />
              )}
            {cellButtons}
          </SelectionBar>
        ) : (
          tab.rowCount === 0 && <EmptyTabHint />
        )
      }
    >
      <View id={scopeId} style={styles.fill}>
        <SpreadsheetGrid
          key={tab.id}
          tab={tab}
          selectedRange={selection?.range}
          revealedCell={selection?.focus}
          hasHandles={!isEditing && !selection?.axisName}
          marks={marks}
          bottomInset={isEditing ? 0 : overlayHeight}
          onCellPress={position =>
            editor.referToRange(createRange(position)) || editCell(position)
          }
          onRangeDrag={handleRangeDrag}
          onHeaderPress={handleHeaderPress}
        />
        <FormulaBar
          editor={editor}
          accessory={cellButtons}
          onNext={address => editCell(address, true)}
        />
      </View>
      {openDialog === 'actions' && selection && commands && (
        <CellActionsSheet
          sheet={sheet}
          selection={selection}
          commands={commands}
          onClose={() => setOpenDialog(undefined)}
        />
      )}
      {openDialog === 'tabs' && (
        <TabsSheet
          model={model}
          openTabId={tab.id}
          onSelect={selectTab}
          onClose={() => setOpenDialog(undefined)}
        />
      )}
    </ItemFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
