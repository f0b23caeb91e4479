import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CellPosition } from '#content/formula/address';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import type { TabSnapshot } from '../useTabSnapshot';
import { estimateTextWidth, GridCell } from './GridCell';
import type { GridColumn } from './GridLayout';

interface GridRowProps {
  tab: TabSnapshot;
  rowIndex: number;
  height: number;
  textScale: number;
  /** The columns to render, in order and adjacent. */
  columns: GridColumn[];
  onCellPress(position: CellPosition): void;
}

export const GridRow = memo(function GridRowContent({
  tab,
  rowIndex,
  height,
  textScale,
  columns,
  onCellPress,
}: GridRowProps) {
  const styles = useStyles(createStyles);
  return (
    <View
      role="row"
      style={[
        styles.row,
        { top: rowIndex * height, left: columns[0].left, height },
      ]}
    >
      {layOutCells(tab, rowIndex, columns, textScale).map(cell => (
        <GridCell
          key={cell.columnIndex}
          textScale={textScale}
          onPress={onCellPress}
          {...cell}
        />
      ))}
    </View>
  );
});

/** Long text runs into the empty cells to its right, as in other spreadsheets. */
function layOutCells(
  tab: TabSnapshot,
  rowIndex: number,
  columns: GridColumn[],
  textScale: number,
) {
  const cells = columns.map(({ index, width }) => ({
    ...tab.getDisplayCell(rowIndex, index),
    rowIndex,
    columnIndex: index,
    width,
    overflowWidth: 0,
    hasBorder: true,
  }));
  cells.forEach((cell, index) => {
    const canOverflow = cell.alignment === 'left' && !cell.isImported;
    const missingWidth = canOverflow
      ? estimateTextWidth(cell.text) * textScale - cell.width
      : 0;
    for (
      let nextIndex = index + 1;
      cell.overflowWidth < missingWidth && cells[nextIndex]?.text === '';
      nextIndex++
    ) {
      cell.overflowWidth += cells[nextIndex].width;
      cells[nextIndex - 1].hasBorder = false;
    }
  });
  return cells;
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      position: 'absolute',
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderColor: colors.separator,
    },
  });
}
