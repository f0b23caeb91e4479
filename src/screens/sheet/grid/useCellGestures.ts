import { useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import {
  Gesture,
  type PanGesture,
  PointerType,
} from 'react-native-gesture-handler';
import type { CellPosition } from '#content/formula/address';
import { useServices } from '../../../services/ServicesContext';
import type { GridLayout, Point } from './GridLayout';
import { useStableCallback } from './useStableCallback';

const LONG_PRESS_DELAY_MS = 350;
/** Beyond this, a finger is scrolling and a mouse is selecting. */
const DRAG_DISTANCE = 10;

interface CellGestureOptions {
  layout: GridLayout;
  onCellPress(position: CellPosition): void;
  onRangeDrag(anchor: CellPosition, focus: CellPosition): void;
}

/** Long-press and drag, or a drag with a mouse, selects a range. Both results are stable. */
export function useCellGestures({
  layout,
  onCellPress,
  onRangeDrag,
}: CellGestureOptions) {
  const { triggerHaptic } = useServices();
  const findCell = useStableCallback((point: Point) => layout.findCell(point));
  const dragRange = useStableCallback(onRangeDrag);
  const isDraggingRef = useRef(false);

  const gesture = useMemo(() => {
    let anchor: CellPosition = { rowIndex: 0, columnIndex: 0 };
    function addDragHandlers(
      pan: PanGesture,
      isMouseOnly: boolean,
    ): PanGesture {
      return pan
        .runOnJS(true)
        .onBegin(point => {
          anchor = findCell(point);
        })
        .onStart(({ pointerType }) => {
          if (!isMouseOnly || pointerType === PointerType.MOUSE) {
            isDraggingRef.current = true;
            triggerHaptic('impactMedium');
            dragRange(anchor, anchor);
          }
        })
        .onUpdate(point => {
          if (isDraggingRef.current) {
            dragRange(anchor, findCell(point));
          }
        })
        .onEnd(() => {
          // A browser sends a click after the release, which must not edit the cell.
          setTimeout(() => {
            isDraggingRef.current = false;
          });
        });
    }
    return Gesture.Race(
      addDragHandlers(
        Gesture.Pan()
          .activateAfterLongPress(LONG_PRESS_DELAY_MS)
          .failOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE])
          .failOffsetY([-DRAG_DISTANCE, DRAG_DISTANCE]),
        false,
      ),
      addDragHandlers(
        Gesture.Pan()
          .minDistance(DRAG_DISTANCE)
          .enabled(Platform.OS === 'web'),
        true,
      ),
    );
  }, [dragRange, findCell, triggerHaptic]);

  const pressCell = useStableCallback((position: CellPosition) => {
    if (!isDraggingRef.current) {
      onCellPress(position);
    }
  });

  return { gesture, pressCell };
}
