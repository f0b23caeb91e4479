import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { countRangeCells } from '#content/formula/address';
import type { CalculatedSheet } from '#content/sheet/calculated-sheet';
import { Badge } from '../../components/Badge';
import { ButtonGroup } from '../../components/ButtonGroup';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { describeCellProblem } from './displayCell';
import { formatSelectionName } from './formatSelectionName';
import type { SheetSelection } from './useSheetSelection';

export const SELECTION_BAR_HEIGHT = 52;

interface SelectionBarProps {
  sheet: CalculatedSheet;
  selection: SheetSelection;
  /** Plain icon buttons at the end of the bar. */
  children: ReactNode;
  onEdit(): void;
  onDeselect(): void;
}

/** The selection's name with its sum and average, or the text of its one cell. */
export function SelectionBar({
  sheet,
  selection,
  children,
  onEdit,
  onDeselect,
}: SelectionBarProps) {
  const { anchor, range } = selection;
  const summary =
    countRangeCells(range) > 1
      ? sheet.summarizeRange(anchor.tabId, range)
      : null;
  const isStacked = useIsLargeText();
  const name = formatSelectionName(selection);
  const cell = sheet.getCell(anchor);
  const problem = describeCellProblem(cell);
  return (
    <ButtonGroup style={styles.bar}>
      <Pressable
        role="button"
        aria-label={`Deselect ${name}`}
        onPress={() => onDeselect()}
        style={({ pressed }) => [styles.name, pressed && styles.pressed]}
      >
        <Badge label={name} icon="close" tone="spreadsheet" />
      </Pressable>
      {summary ? (
        <View style={[styles.summary, !isStacked && styles.summaryRow]}>
          <SummaryValue label="Sum" value={summary.sum} isInline={isStacked} />
          <SummaryValue
            label="Average"
            value={summary.average}
            isInline={isStacked}
          />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label="Edit cell"
          onPress={() => onEdit()}
          style={({ pressed }) => [styles.cellText, pressed && styles.pressed]}
        >
          {problem ? (
            <Text variant="caption" color="error" numberOfLines={2}>
              {problem}
            </Text>
          ) : (
            <Text color={cell.raw ? 'text' : 'textMetadata'} numberOfLines={1}>
              {cell.raw || 'Value or =formula'}
            </Text>
          )}
        </Pressable>
      )}
      {children}
    </ButtonGroup>
  );
}

export function EmptyTabHint() {
  return (
    <ButtonGroup style={styles.hint}>
      <Text variant="secondary" color="textMetadata" isCentered>
        Tap a cell to type. Start with = for a formula.
      </Text>
    </ButtonGroup>
  );
}

function SummaryValue({
  label,
  value,
  isInline,
}: {
  label: string;
  value: string;
  isInline: boolean;
}) {
  return (
    <View
      accessible
      role="status"
      aria-label={`${label} ${value}`}
      style={[styles.value, isInline && styles.inlineValue]}
    >
      <Text variant="caption" color="textMetadata">
        {label}
      </Text>
      <Text variant="label" numberOfLines={1} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SELECTION_BAR_HEIGHT, paddingRight: 2 },
  name: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: 14 },
  hint: { justifyContent: 'center', padding: 12 },
  summary: { flex: 1, paddingVertical: 4, paddingLeft: 12 },
  summaryRow: { flexDirection: 'row', gap: 16 },
  inlineValue: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  value: { flexShrink: 1 },
  cellText: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 10,
  },
  pressed: { opacity: 0.6 },
});
