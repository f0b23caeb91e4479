import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {
  type CellPosition,
  type CellRange,
  countRangeCells,
  createRange,
} from '#content/formula/address';
import type { AxisName } from '#content/sheet/axis';
import type { Theme } from '../../../theme/theme';
import { useStyles, useTheme } from '../../../theme/ThemeProvider';
import type { TabSnapshot } from '../useTabSnapshot';
import { GridHeader } from './GridHeader';
import { type GridMark, GridOverlays } from './GridOverlays';
import { GridRow } from './GridRow';
import { SelectionHandle } from './SelectionHandle';
import { useCellGestures } from './useCellGestures';
import { useGridScroll } from './useGridScroll';
import { useGridWindow } from './useGridWindow';
import { useStableCallback } from './useStableCallback';

interface SpreadsheetGridProps {
  tab: TabSnapshot;
  selectedRange?: CellRange;
  /** Scrolled into view when it or the grid's size changes. */
  revealedCell?: CellPosition;
  hasHandles: boolean;
  marks?: GridMark[];
  /** The height of the controls that float over the bottom of the grid. */
  bottomInset?: number;
  onCellPress(position: CellPosition): void;
  onRangeDrag(anchor: CellPosition, focus: CellPosition): void;
  /** `position` is the first visible cell of the row or column. */
  onHeaderPress?(axis: AxisName, position: CellPosition): void;
}

/** Renders only the cells near the viewport, under frozen row and column headers. */
export function SpreadsheetGrid({
  tab,
  selectedRange,
  revealedCell,
  hasHandles,
  marks = [],
  bottomInset = 0,
  onCellPress,
  onRangeDrag,
  onHeaderPress,
}: SpreadsheetGridProps) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const scroll = useGridScroll();
  const {
    layout,
    columns,
    rowCount,
    renderedRange,
    rowHeaderWidth,
    textScale,
  } = useGridWindow(tab, scroll.windowX, scroll.windowY, revealedCell);
  const { gesture, pressCell } = useCellGestures({
    layout,
    onCellPress,
    onRangeDrag,
  });
  // Not state: a sheet's or the keyboard's animation resizes the grid in every frame.
  const viewportRef = useRef({ width: 0, height: 0 });
  const { rowHeight } = layout;

  const pressHeader = useStableCallback((axis: AxisName, index: number) => {
    const firstVisibleCell = layout.findCell(scroll.getScrollOffset());
    onHeaderPress?.(axis, {
      ...firstVisibleCell,
      [axis === 'row' ? 'rowIndex' : 'columnIndex']: index,
    });
  });

  const revealCell = useStableCallback(() => {
    const viewport = viewportRef.current;
    if (revealedCell && viewport.height > 0) {
      scroll.revealRectangle(
        layout.getRectangle(createRange(revealedCell)),
        viewport.width - rowHeaderWidth,
        viewport.height - bottomInset,
      );
    }
  });
  useEffect(
    () => revealCell(),
    [revealCell, revealedCell?.rowIndex, revealedCell?.columnIndex],
  );

  const { startRowIndex, endRowIndex } = renderedRange;
  const rowIndexes = Array.from(
    { length: endRowIndex - startRowIndex + 1 },
    (_, offset) => startRowIndex + offset,
  );
  const allMarks = [...marks, ...listSelectionMarks(selectedRange, colors)];

  return (
    <View style={styles.grid}>
      <View style={[styles.headerRow, { height: rowHeight }]}>
        <View style={[styles.corner, { width: rowHeaderWidth }]} />
        <View style={styles.columnHeaders}>
          <Animated.View
            style={[
              { width: layout.width, height: rowHeight },
              scroll.columnHeaderStyle,
            ]}
          >
            {columns.map(({ index, left, width }) => (
              <GridHeader
                key={index}
                axis="column"
                index={index}
                offset={left}
                width={width}
                height={rowHeight}
                isSelected={isInSpan(
                  index,
                  selectedRange?.startColumnIndex,
                  selectedRange?.endColumnIndex,
                )}
                onPress={onHeaderPress && pressHeader}
              />
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        ref={scroll.verticalRef}
        testID="grid-rows"
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={1}
        onScroll={scroll.onVerticalScroll}
        onLayout={({ nativeEvent }) => {
          viewportRef.current = nativeEvent.layout;
          revealCell();
        }}
      >
        <View style={[styles.body, { height: rowCount * rowHeight }]}>
          <View style={[styles.rowHeaders, { width: rowHeaderWidth }]}>
            {rowIndexes.map(index => (
              <GridHeader
                key={index}
                axis="row"
                index={index}
                offset={index * rowHeight}
                width={rowHeaderWidth}
                height={rowHeight}
                isSelected={isInSpan(
                  index,
                  selectedRange?.startRowIndex,
                  selectedRange?.endRowIndex,
                )}
                onPress={onHeaderPress && pressHeader}
              />
            ))}
          </View>
          <Animated.ScrollView
            ref={scroll.horizontalRef}
            tabIndex={0}
            horizontal
            bounces={false}
            overScrollMode="never"
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            scrollEventThrottle={1}
            onScroll={scroll.onHorizontalScroll}
          >
            <GridOverlays
              marks={allMarks.filter(mark => mark.kind === 'fill')}
              layout={layout}
              renderedRange={renderedRange}
            />
            <GestureDetector gesture={gesture} touchAction="manipulation">
              <View
                role="table"
                aria-label={tab.name}
                collapsable={false}
                style={{ width: layout.width }}
              >
                {rowIndexes.map(rowIndex => (
                  <GridRow
                    key={rowIndex}
                    tab={tab}
                    rowIndex={rowIndex}
                    height={rowHeight}
                    textScale={textScale}
                    columns={columns}
                    onCellPress={pressCell}
                  />
                ))}
              </View>
            </GestureDetector>
            <GridOverlays
              marks={allMarks.filter(mark => mark.kind !== 'fill')}
              layout={layout}
              renderedRange={renderedRange}
            />
            {selectedRange &&
              hasHandles &&
              (['start', 'end'] as const).map(corner => (
                <SelectionHandle
                  key={corner}
                  corner={corner}
                  range={selectedRange}
                  layout={layout}
                  getScrollOffset={scroll.getScrollOffset}
                  onDrag={onRangeDrag}
                />
              ))}
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}

function listSelectionMarks(
  range: CellRange | undefined,
  colors: Theme['colors'],
): GridMark[] {
  if (!range) {
    return [];
  }
  const outline: GridMark = {
    key: 'selection-outline',
    kind: 'outline',
    range,
    color: colors.spreadsheet,
  };
  const fill: GridMark = {
    key: 'selection-fill',
    kind: 'fill',
    range,
    color: colors.spreadsheetFill,
  };
  return countRangeCells(range) > 1 ? [outline, fill] : [outline];
}

function isInSpan(index: number, startIndex = -1, endIndex = -1): boolean {
  return index >= startIndex && index <= endIndex;
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    grid: {
      flex: 1,
      borderTopWidth: 1,
      borderColor: colors.separator,
      backgroundColor: colors.surfaceEditor,
    },
    headerRow: { flexDirection: 'row', backgroundColor: colors.controlFill },
    corner: {
      borderRightWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.separator,
    },
    columnHeaders: { flex: 1, overflow: 'hidden' },
    body: { flexDirection: 'row' },
    rowHeaders: { backgroundColor: colors.controlFill },
  });
}
