import { CommonActions, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { HEADER_FADE_HEIGHT } from '../../theme/layout';
import type { LiveSlide } from './live/useDeck';

/** The selected slide. A link's anchor and the open thread's slide are selected and scrolled into view. */
export function useSlideSelection(
  slides: LiveSlide[],
  linkedSlideId: string | undefined,
  threadSlideId: string | null | undefined,
) {
  const navigation = useNavigation();
  const animated = !useReducedMotion();
  const listRef = useRef<FlashListRef<LiveSlide>>(null);
  const [selectedSlideId, setSelectedSlideId] = useState<string>();
  const [isScrollPending, setIsScrollPending] = useState(false);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const selectedIndex = slides.findIndex(slide => slide.id === selectedSlideId);
  const isLastSelected = selectedIndex === slides.length - 1;

  const revealSlide = useCallback((slideId: string) => {
    setSelectedSlideId(slideId);
    setIsScrollPending(true);
  }, []);

  useEffect(() => {
    if (linkedSlideId) {
      revealSlide(linkedSlideId);
      // Cleared, so that a second link to the same slide scrolls again.
      navigation.dispatch(CommonActions.setParams({ anchorId: undefined }));
    }
  }, [navigation, revealSlide, linkedSlideId]);

  useEffect(() => {
    if (threadSlideId) {
      revealSlide(threadSlideId);
    }
  }, [revealSlide, threadSlideId]);

  useEffect(() => {
    if (isScrollPending && isListLoaded && selectedIndex >= 0) {
      // `scrollToIndex` stops before the footer, which would leave the last slide's buttons under the toolbar.
      if (isLastSelected) {
        listRef.current?.scrollToEnd({ animated });
      } else {
        listRef.current?.scrollToIndex({
          index: selectedIndex,
          viewOffset: -HEADER_FADE_HEIGHT,
          animated,
        });
      }
      setIsScrollPending(false);
    }
  }, [animated, isScrollPending, isListLoaded, isLastSelected, selectedIndex]);

  return {
    listProps: { ref: listRef, onLoad: () => setIsListLoaded(true) },
    selectedSlide: slides.find(slide => slide.id === selectedSlideId),
    revealSlide,
    toggleSlide: (slideId: string) =>
      setSelectedSlideId(slideId === selectedSlideId ? undefined : slideId),
  };
}
