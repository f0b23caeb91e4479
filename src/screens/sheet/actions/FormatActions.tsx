import { StyleSheet, View } from 'react-native';
import { MAX_COLUMN_WIDTH, MIN_COLUMN_WIDTH } from '#content/sheet/line-edits';
import { NUMBER_FORMATS } from '#content/sheet/number-formats';
import type { SheetCell } from '#content/sheet/sheet-cell';
import { Card } from '../../../components/Card';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import type { SheetCommands } from '../sheetCommands';

const COLUMN_WIDTH_STEP = 24;

const NUMBER_FORMAT_CHOICES = [
  { label: 'Automatic', pattern: null, sample: undefined },
  { label: 'Number', pattern: NUMBER_FORMATS.number, sample: '1,250.00' },
  { label: 'Currency', pattern: NUMBER_FORMATS.currency, sample: '$1,250.00' },
  { label: 'Percent', pattern: NUMBER_FORMATS.percent, sample: '12.50%' },
  { label: 'Date', pattern: NUMBER_FORMATS.date, sample: 'Feb 20, 2027' },
];

interface FormatActionsProps {
  /** The cell whose format the controls show. */
  cell: SheetCell;
  /** Undefined hides the width control. */
  columnWidth: number | undefined;
  commands: SheetCommands;
}

export function FormatActions({
  cell,
  columnWidth,
  commands,
}: FormatActionsProps) {
  const isLargeText = useIsLargeText();
  return (
    <>
      <Card>
        <ChoiceRow
          role="switch"
          title="Bold"
          isChecked={cell.isBold}
          onPress={() => commands.formatCells({ isBold: !cell.isBold })}
        />
        {columnWidth !== undefined && (
          <ListRow
            title="Column width"
            trailing={
              <WidthStepper
                width={columnWidth}
                onChange={commands.resizeColumns}
              />
            }
          />
        )}
      </Card>
      <Card role="radiogroup" aria-label="Number format">
        {NUMBER_FORMAT_CHOICES.map(({ label, pattern, sample }) => (
          <ChoiceRow
            key={label}
            role="radio"
            title={label}
            {...(isLargeText ? { subtitle: sample } : { value: sample })}
            isChecked={cell.numberFormat === pattern}
            onPress={() => commands.formatCells({ numberFormat: pattern })}
          />
        ))}
      </Card>
    </>
  );
}

function WidthStepper({
  width,
  onChange,
}: {
  width: number;
  onChange(width: number): void;
}) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove-circle-outline"
        label="Narrower"
        variant="plain"
        isDisabled={width <= MIN_COLUMN_WIDTH}
        onPress={() =>
          onChange(Math.max(MIN_COLUMN_WIDTH, width - COLUMN_WIDTH_STEP))
        }
      />
      <Text variant="label">{Math.round(width)}</Text>
      <IconButton
        icon="add-circle-outline"
        label="Wider"
        variant="plain"
        isDisabled={width >= MAX_COLUMN_WIDTH}
        onPress={() =>
          onChange(Math.min(MAX_COLUMN_WIDTH, width + COLUMN_WIDTH_STEP))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
