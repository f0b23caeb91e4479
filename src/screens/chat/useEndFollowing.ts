import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { MessageRow } from './messageRows';

const END_TOLERANCE = 48;

/**
 * Keeps the list at its end as it grows or its viewport shrinks, until the user scrolls up. FlashList's
 * own autoscroll stops when messages arrive faster than it scrolls.
 */
export function useEndFollowing(rowCount: number, hasNewestMessage: boolean) {
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const isFollowingRef = useRef(false);
  const lastOffsetRef = useRef(0);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  const followEnd = useCallback(() => {
    isFollowingRef.current = true;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  function handleResize() {
    if (isFollowingRef.current) {
      followEnd();
    }
  }

  function handleLoad() {
    const lastVisibleIndex = listRef.current?.computeVisibleIndices().endIndex;
    if (
      isFollowingRef.current ||
      (hasNewestMessage && lastVisibleIndex === rowCount - 1)
    ) {
      followEnd();
    }
  }

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const endDistance =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (endDistance <= END_TOLERANCE) {
      isFollowingRef.current = hasNewestMessage;
    } else if (contentOffset.y < lastOffsetRef.current) {
      isFollowingRef.current = false;
    }
    lastOffsetRef.current = contentOffset.y;
    setIsFarFromEnd(
      !isFollowingRef.current && endDistance > layoutMeasurement.height,
    );
  }

  return {
    listRef,
    isFarFromEnd,
    followEnd,
    handleResize,
    handleLoad,
    handleScroll,
  };
}
