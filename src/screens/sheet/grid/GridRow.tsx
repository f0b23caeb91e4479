import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CellPosition } from '#content/formula/address';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import type { TabSnapshot } from '../useTabSnapshot';
import { GridCell } from './GridCell';
import type { GridColumn } from './GridLayout';

interface GridRowProps {
  tab: TabSnapshot;
  rowIndex: number;
  height: number;
  /** The columns to render, in order and adjacent. */
  columns: GridColumn[];
  onCellPress(position: CellPosition): void;
}

export const GridRow = memo(function GridRowContent({
  tab,
  rowIndex,
  height,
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
      {columns.map(({ index, width }) => (
        <GridCell
          key={index}
          rowIndex={rowIndex}
          columnIndex={index}
          width={width}
          onPress={onCellPress}
          {...tab.getDisplayCell(rowIndex, index)}
        />
      ))}
    </View>
  );
});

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
