import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  type CellPosition,
  type CellRange,
  createRange,
  getRangeStart,
} from '#content/formula/address';
import { TAP_TARGET_SIZE } from '../../../theme/layout';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import type { GridLayout, Point } from './GridLayout';

const DOT_SIZE = 16;

interface SelectionHandleProps {
  corner: 'start' | 'end';
  range: CellRange;
  layout: GridLayout;
  getScrollOffset(): Point;
  onDrag(anchor: CellPosition, focus: CellPosition): void;
}

/** Dragging it moves one corner of `range`, while the opposite corner stays. */
export function SelectionHandle({
  corner,
  range,
  layout,
  getScrollOffset,
  onDrag,
}: SelectionHandleProps) {
  const styles = useStyles(createStyles);
  const dragRef = useRef<{ anchor: CellPosition; origin: Point }>(undefined);
  const isStart = corner === 'start';
  const start = getRangeStart(range);
  const end = {
    rowIndex: range.endRowIndex,
    columnIndex: range.endColumnIndex,
  };
  const [cell, oppositeCell] = isStart ? [start, end] : [end, start];
  const { x, y, width, height } = layout.getRectangle(createRange(cell));

  // Window coordinates, because both the handle and the grid move during a drag.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      const scroll = getScrollOffset();
      dragRef.current = {
        anchor: oppositeCell,
        origin: {
          x: x + width / 2 - absoluteX - scroll.x,
          y: y + height / 2 - absoluteY - scroll.y,
        },
      };
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      if (dragRef.current) {
        const { anchor, origin } = dragRef.current;
        const scroll = getScrollOffset();
        onDrag(
          anchor,
          layout.findCell({
            x: origin.x + absoluteX + scroll.x,
            y: origin.y + absoluteY + scroll.y,
          }),
        );
      }
    });

  const position = isStart
    ? { left: Math.max(x, DOT_SIZE / 2), top: Math.max(y, DOT_SIZE / 2) }
    : { left: x + width, top: y + height };
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.target, position]}>
        <View style={styles.dot} />
      </View>
    </GestureDetector>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    target: {
      position: 'absolute',
      width: TAP_TARGET_SIZE,
      height: TAP_TARGET_SIZE,
      margin: -TAP_TARGET_SIZE / 2,
      alignItems: 'center',
      justifyContent: 'center',
    },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: DOT_SIZE / 2,
      borderWidth: 2,
      borderColor: colors.surfaceEditor,
      backgroundColor: colors.spreadsheet,
    },
  });
}
