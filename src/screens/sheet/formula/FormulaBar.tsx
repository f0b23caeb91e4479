import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { formatCellName } from '#content/formula/address';
import type { CellAddress } from '#content/sheet/sheet-model';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { useBottomInset } from '../../../components/useBottomInset';
import { MAX_CONTENT_WIDTH, radii } from '../../../theme/layout';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import { describeCellProblem } from '../displayCell';
import { offsetAddress } from '../useSheetSelection';
import { completeFunction, insertOperator } from './formulaDraft';
import { FormulaHint } from './FormulaHint';
import { FormulaInput } from './FormulaInput';
import { OperatorKeys } from './OperatorKeys';
import type { CellEditor } from './useCellEditor';

const GAP = 8;

interface FormulaBarProps {
  editor: CellEditor;
  /** The keyboard's Next key, with the cell below the edited one. */
  onNext(address: CellAddress): void;
  /** A button inside the input's outline. */
  accessory?: ReactNode;
}

function describeEditProblem({
  edit,
  address,
  isModified,
}: CellEditor): string | undefined {
  if (!edit || !address) {
    return 'This cell was deleted.';
  }
  return isModified
    ? edit.refusal
    : describeCellProblem(edit.sheet.getCell(address));
}

/** Shown while `editor` has an edit. */
export function FormulaBar({ editor, onNext, accessory }: FormulaBarProps) {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const inputRef = useRef<TextInput>(null);
  const { edit, address } = editor;
  const requestedSelection = edit?.requestedSelection;
  // A browser moves the focus to whichever cell or key was pressed.
  useEffect(() => {
    if (requestedSelection) {
      inputRef.current?.focus();
    }
  }, [requestedSelection]);

  if (!edit) {
    return null;
  }
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: isKeyboardVisible ? GAP : bottomInset },
      ]}
    >
      <View style={styles.content}>
        <FormulaHint
          draft={edit.draft}
          problem={describeEditProblem(editor)}
          onSelectFunction={name =>
            editor.changeDraft(completeFunction(edit.draft, name))
          }
        />
        <View style={styles.row}>
          <View style={styles.field}>
            {address && (
              <Badge label={formatCellName(address)} tone="spreadsheet" />
            )}
            <FormulaInput
              ref={inputRef}
              aria-label="Value or formula"
              placeholder="Value or =formula"
              value={edit.draft.text}
              selection={requestedSelection}
              autoFocus
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              smartInsertDelete={false}
              spellCheck={false}
              disableFullscreenUI
              enterKeyHint="next"
              submitBehavior="submit"
              // react-native-web does not read submitBehavior.
              blurOnSubmit={false}
              onChangeText={editor.typeText}
              onSelectionChange={({ nativeEvent }) =>
                editor.moveCaret(nativeEvent.selection)
              }
              onSubmitEditing={() =>
                address
                  ? onNext(offsetAddress(address, 1, 0))
                  : editor.commitEdit()
              }
            />
            {accessory}
          </View>
          <IconButton
            icon="checkmark"
            label="Confirm"
            variant="primary"
            onPress={editor.commitEdit}
          />
        </View>
        <OperatorKeys
          onPress={operator =>
            editor.changeDraft(insertOperator(edit.draft, operator))
          }
        />
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    bar: {
      paddingTop: GAP,
      borderTopWidth: 1,
      borderColor: colors.separator,
      backgroundColor: colors.surfaceEditor,
    },
    content: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      paddingHorizontal: 12,
      gap: GAP,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 12,
      borderWidth: 2,
      borderColor: colors.actionBackground,
      borderRadius: radii.capsule,
    },
  });
}
