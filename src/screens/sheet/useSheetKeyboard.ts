import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { CalculatedSheet } from '#content/sheet/calculated-sheet';
import type { KeyPress } from '../../services/HardwareKeyboard';
import { useServices } from '../../services/ServicesContext';
import type { CellEditor } from './formula/useCellEditor';
import { getUndoManager, type SheetCommands } from './sheetCommands';
import { offsetAddress, type SelectionControls } from './useSheetSelection';

const ARROW_OFFSETS: Record<string, [number, number] | undefined> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

interface SheetKeyboardOptions extends SelectionControls {
  /** The `id` of the view around the grid and the formula bar. */
  scopeId: string;
  sheet: CalculatedSheet;
  editor: CellEditor;
  commands: SheetCommands | undefined;
}

/** A hardware keyboard's navigation, shortcuts and clipboard. */
export function useSheetKeyboard({
  scopeId,
  sheet,
  tab,
  selection,
  selectCells,
  selectTab,
  editor,
  commands,
}: SheetKeyboardOptions): void {
  const { hardwareKeyboard } = useServices();
  const isFocused = useIsFocused();
  const draft = editor.edit?.draft;
  const selectedLength = draft
    ? draft.selection.end - draft.selection.start
    : 0;
  /** The input has neither changes nor a caret inside its text, so keys still act on the cell. */
  const isCellTargeted =
    !draft || (!editor.isModified && selectedLength === draft.text.length);

  function moveSelection(
    [rowOffset, columnOffset]: [number, number],
    isExtending: boolean,
  ): boolean {
    if (!selection) {
      selectCells({ tabId: tab.id, rowIndex: 0, columnIndex: 0 });
    } else if (editor.commitEdit()) {
      const { anchor, focus, axisName } = selection;
      if (isExtending) {
        selectCells(
          anchor,
          offsetAddress({ ...focus, tabId: tab.id }, rowOffset, columnOffset),
          axisName,
        );
      } else {
        selectCells(offsetAddress(anchor, rowOffset, columnOffset));
      }
    }
    return true;
  }

  function runShortcut({ key, hasShift }: KeyPress): boolean {
    const undoManager = getUndoManager(sheet.model);
    const shortcuts: Record<string, (() => unknown) | undefined> = {
      z: () => (hasShift ? undoManager.redo() : undoManager.undo()),
      y: () => undoManager.redo(),
      d: () => commands?.fillDown(),
      b: () =>
        selection &&
        commands?.formatCells({
          isBold: !sheet.getCell(selection.anchor).isBold,
        }),
    };
    const shortcut = editor.isModified
      ? undefined
      : shortcuts[key.toLowerCase()];
    shortcut?.();
    return shortcut !== undefined;
  }

  function handleCellKey(key: string): boolean {
    if (!selection) {
      return false;
    }
    if (key === 'Delete' || key === 'Backspace') {
      commands?.clearCells();
    } else if (key === 'Escape') {
      // Without a selection, Tab leaves the grid.
      selectTab(tab.id);
    } else if (key === 'Enter' || key === 'F2' || key.length === 1) {
      selectCells(selection.anchor);
      editor.startEdit(sheet, selection.anchor, {
        typedText: key.length === 1 ? key : undefined,
      });
    } else {
      return false;
    }
    return true;
  }

  const handleKeyPress = useEffectEvent((keyPress: KeyPress): boolean => {
    const { key, hasShift, hasCommand } = keyPress;
    const offsets = ARROW_OFFSETS[key];
    if (hasCommand) {
      return runShortcut(keyPress);
    }
    if (offsets && (offsets[0] !== 0 || isCellTargeted)) {
      return moveSelection(offsets, hasShift);
    }
    if (key === 'Tab' && selection) {
      return moveSelection([0, hasShift ? -1 : 1], false);
    }
    if (key === 'Enter' && draft) {
      return moveSelection([hasShift ? -1 : 1, 0], false);
    }
    if (key === 'Escape' && draft) {
      editor.cancelEdit();
      return true;
    }
    return !draft && handleCellKey(key);
  });

  const handleCopy = useEffectEvent((options: { isCut: boolean }) =>
    editor.isModified || selectedLength > 0
      ? undefined
      : commands?.copyCells(options),
  );

  const handlePaste = useEffectEvent((text: string): boolean => {
    const isRangeText = /[\t\n]/.test(text);
    if (!commands || editor.isModified || !(isCellTargeted || isRangeText)) {
      return false;
    }
    editor.cancelEdit();
    commands.pasteCells(text);
    return true;
  });

  useEffect(
    () =>
      isFocused
        ? hardwareKeyboard?.addListener({
            scopeId,
            onKeyPress: keyPress => handleKeyPress(keyPress),
            onCopy: options => handleCopy(options),
            onPaste: text => handlePaste(text),
          })
        : undefined,
    [hardwareKeyboard, isFocused, scopeId],
  );
}
