import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** A FlashList that may lose rows at any time. FlashList itself throws for an index past the end of `data`. */
export function RecyclingList<Row>({
  initialScrollIndex,
  ...props
}: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  const lastIndex = (props.data?.length ?? 0) - 1;
  return (
    <FlashList
      CellRendererComponent={Cell}
      initialScrollIndex={
        initialScrollIndex && Math.min(initialScrollIndex, lastIndex)
      }
      {...props}
    />
  );
}

/**
 * A layout event is delivered after the measurement, when the cell may have been unmounted or given
 * another index. It goes to the current `onLayout`, because an earlier one is bound to the old index.
 */
function Cell({ onLayout, ...props }: ViewProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => onLayoutRef.current?.(event)} />;
}
