import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { type CellRange, formatRangeName } from '#content/formula/address';
import type {
  CalculatedSheet,
  SheetChange,
} from '#content/sheet/calculated-sheet';
import { setCells } from '#content/sheet/cell-edits';
import type { CellAddress } from '#content/sheet/sheet-model';
import { decodeRaw, encodeRaw } from '#content/sheet/stored-formulas';
import { showToast } from '../../../components/Toast';
import { useCopyText } from '../../../hooks/useCopyText';
import { useServices } from '../../../services/ServicesContext';
import { runSheetEdit } from '../runSheetEdit';
import { useSheetVersion } from '../useTabSnapshot';
import {
  applyTypedText,
  closeParentheses,
  createDraft,
  type FormulaDraft,
  insertReference,
  type TextSpan,
} from './formulaDraft';

export interface CellEdit {
  sheet: CalculatedSheet;
  tabId: string;
  /** The cell's key, not its indexes: a teammate may insert a row above it during the edit. */
  cellKey: string;
  draft: FormulaDraft;
  /** `draft.text` with its references as ids. Undefined until the text is changed. */
  encodedText?: string;
  /** A new object whenever the app, rather than the keyboard, sets the input's selection. */
  requestedSelection?: TextSpan;
  /** Why the model refused the text. */
  refusal?: string;
}

interface StartOptions {
  /** Replaces the cell's text. */
  typedText?: string;
  /** Selects the cell's text, so that typing replaces it. */
  isTextSelected?: boolean;
}

function replaceDraft(edit: CellEdit, draft: FormulaDraft): CellEdit {
  const { sheet, tabId, cellKey } = edit;
  return {
    sheet,
    tabId,
    cellKey,
    draft,
    encodedText: encodeRaw(sheet.model, tabId, draft.text),
  };
}

/** An untouched draft follows its cell; a changed one follows the rows and columns that it refers to. */
function rebaseEdit(edit: CellEdit, { isStructural }: SheetChange): CellEdit {
  const { sheet, tabId, cellKey, draft, encodedText } = edit;
  const address = sheet.model.findCell(cellKey);
  let { text } = draft;
  if (encodedText === undefined && address) {
    text = sheet.getCell(address).raw;
  } else if (encodedText !== undefined && isStructural) {
    text = decodeRaw(sheet.model, tabId, encodedText);
  }
  return text === draft.text
    ? edit
    : { ...edit, draft: createDraft(text), requestedSelection: undefined };
}

export type CellEditor = ReturnType<typeof useCellEditor>;

/** The edit in the formula bar, for the sheet editor and for live tables. */
export function useCellEditor() {
  const { triggerHaptic } = useServices();
  const copyText = useCopyText();
  const [edit, setEdit] = useState<CellEdit>();
  const editedSheet = edit?.sheet;
  useSheetVersion(editedSheet);
  /** Null when there is no edit, or a teammate has deleted its cell. */
  const address = edit?.sheet.model.findCell(edit.cellKey) ?? null;
  const isModified = edit?.encodedText !== undefined;

  useEffect(
    () =>
      editedSheet?.subscribe(change =>
        setEdit(current => current && rebaseEdit(current, change)),
      ),
    [editedSheet],
  );

  function startEdit(
    sheet: CalculatedSheet,
    cell: CellAddress,
    { typedText, isTextSelected }: StartOptions = {},
  ) {
    const text = typedText ?? sheet.getCell(cell).raw;
    const selection = {
      start: isTextSelected ? 0 : text.length,
      end: text.length,
    };
    const draft = { text, selection };
    const started = {
      sheet,
      tabId: cell.tabId,
      cellKey: sheet.model.getCellKey(cell),
      draft,
    };
    setEdit({
      ...(typedText === undefined ? started : replaceDraft(started, draft)),
      requestedSelection: selection,
    });
  }

  /** Returns false, and keeps the edit open, when the text is refused. */
  function commitEdit(): boolean {
    if (edit && isModified) {
      const { sheet, tabId, draft } = edit;
      const showRefusal = (refusal: string) => {
        triggerHaptic('notificationError');
        setEdit({ ...edit, refusal });
      };
      if (!address) {
        showToast('That cell was deleted while you were typing.', {
          label: 'Copy text',
          onPress: () => copyText(draft.text),
        });
      } else if (
        !runSheetEdit(
          () =>
            setCells(sheet.model, tabId, [
              { ...address, raw: closeParentheses(draft.text) },
            ]),
          showRefusal,
        )
      ) {
        return false;
      }
    }
    setEdit(undefined);
    return true;
  }

  function changeDraft(draft: FormulaDraft) {
    setEdit(
      current =>
        current && {
          ...replaceDraft(current, draft),
          requestedSelection: draft.selection,
        },
    );
  }

  /** Returns false when the formula expects no reference at the caret. */
  function referToRange(range: CellRange): boolean {
    const draft = edit && insertReference(edit.draft, formatRangeName(range));
    if (draft) {
      changeDraft(draft);
    }
    return draft !== undefined;
  }

  // A layout effect, because the replica is released in a passive one.
  const commitOnUnmount = useEffectEvent(commitEdit);
  useLayoutEffect(
    () => () => {
      commitOnUnmount();
    },
    [],
  );

  return {
    edit,
    address,
    isModified,
    startEdit,
    commitEdit,
    changeDraft,
    referToRange,
    cancelEdit: () => setEdit(undefined),
    typeText: (text: string) =>
      setEdit(
        current =>
          current && replaceDraft(current, applyTypedText(current.draft, text)),
      ),
    moveCaret: (selection: TextSpan) =>
      setEdit(
        current =>
          current && {
            ...current,
            draft: { ...current.draft, selection },
            requestedSelection: undefined,
          },
      ),
  };
}
