import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Item } from '../../../api/types';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useBottomInset } from '../../../components/useBottomInset';
import { useServices } from '../../../services/ServicesContext';
import { darkColors } from '../../../theme/colors';
import { radii } from '../../../theme/layout';
import { DeckSlide } from '../DeckSlide';
import type { LiveSlide } from '../live/useDeck';
import { SLIDE_ASPECT_RATIO } from '../slide/SlideView';

export const PRESENTATION_ID = 'presentation';

const COUNTER_MARGIN = 12;
const MIN_SWIPE_DISTANCE = 32;
const OFFSET_BY_KEY: Record<string, number | undefined> = {
  ArrowRight: 1,
  ArrowDown: 1,
  PageDown: 1,
  ' ': 1,
  ArrowLeft: -1,
  ArrowUp: -1,
  PageUp: -1,
  Home: -Infinity,
  End: Infinity,
};

interface SlidePagerProps {
  deck: Item;
  slides: LiveSlide[];
  initialSlideId?: string;
}

/** One slide at a time, as large as the window allows. Swipes, taps at the sides and keys change it. */
export function SlidePager({ deck, slides, initialSlideId }: SlidePagerProps) {
  const { hardwareKeyboard } = useServices();
  const { width, height } = useWindowDimensions();
  const bottom = useBottomInset();
  const right = Math.max(useSafeAreaInsets().right, COUNTER_MARGIN);
  // The id keeps the slide on screen while a teammate reorders the deck; the index applies once it is deleted.
  const [position, setPosition] = useState<{ slideId?: string; index: number }>(
    { slideId: initialSlideId ?? slides[0].id, index: 0 },
  );
  const slide =
    slides.find(({ id }) => id === position.slideId) ??
    slides[Math.min(position.index, slides.length - 1)];

  useAnnouncement(`Slide ${slide.number} of ${slides.length}`);

  function stepSlide(offset: number) {
    const index = Math.max(
      0,
      Math.min(slides.length - 1, slide.number - 1 + offset),
    );
    setPosition({ slideId: slides[index].id, index });
  }

  const handleKey = useEffectEvent((key: string) => {
    const offset = OFFSET_BY_KEY[key];
    if (offset) {
      stepSlide(offset);
    }
    return offset !== undefined;
  });
  useEffect(
    () =>
      hardwareKeyboard?.addListener({
        scopeId: PRESENTATION_ID,
        onKeyPress: ({ key }) => handleKey(key),
        onCopy: () => undefined,
        onPaste: () => false,
      }),
    [hardwareKeyboard],
  );

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX, velocityX }) =>
      stepSlide((translationX || velocityX) < 0 ? 1 : -1),
    );

  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.stage}>
        <View
          role="group"
          aria-label={`Slide ${slide.number}`}
          style={{ width: Math.min(width, height * SLIDE_ASPECT_RATIO) }}
        >
          <DeckSlide deck={deck} views={slide.views} style={styles.slide} />
        </View>
        <Pressable
          role="button"
          aria-label="Previous slide"
          onPress={() => stepSlide(-1)}
          style={[styles.tapArea, styles.previous]}
        />
        <Pressable
          role="button"
          aria-label="Next slide"
          onPress={() => stepSlide(1)}
          style={[styles.tapArea, styles.next]}
        />
        <View style={[styles.counter, { bottom, right }]}>
          <Text variant="caption" role="status" style={styles.counterLabel}>
            {slide.number} / {slides.length}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
    backgroundColor: darkColors.backgroundSidebar,
  },
  slide: { borderRadius: 0, boxShadow: [] },
  tapArea: { position: 'absolute', top: 0, bottom: 0, width: '20%' },
  previous: { left: 0 },
  next: { right: 0 },
  counter: {
    position: 'absolute',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.capsule,
    pointerEvents: 'none',
    backgroundColor: darkColors.scrim,
  },
  counterLabel: { color: darkColors.text },
});
