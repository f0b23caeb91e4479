import { StyleSheet, View } from 'react-native';
import type { Item } from '../../../api/types';
import { ListRow } from '../../../components/ListRow';
import { ReorderSheet } from '../../home/ReorderSheet';
import { DeckSlide } from '../DeckSlide';
import type { LiveSlide } from '../live/useDeck';
import { describeLink } from '../slide/linkView';

interface ReorderSlidesSheetProps {
  deck: Item;
  slides: LiveSlide[];
  onMove(slideId: string, toIndex: number): void;
  onClose(): void;
}

export function ReorderSlidesSheet({
  deck,
  slides,
  onMove,
  onClose,
}: ReorderSlidesSheetProps) {
  return (
    <ReorderSheet
      title="Reorder slides"
      height="92%"
      entries={slides}
      getLabel={slide => `slide ${slide.number}`}
      renderRow={(slide, handle) => (
        <ListRow
          title={
            slide.views[0]
              ? describeLink(slide.views[0]).title
              : 'Nothing linked yet'
          }
          subtitle={`Slide ${slide.number}`}
          leading={
            <View aria-hidden style={styles.thumbnail}>
              <DeckSlide deck={deck} views={slide.views} style={styles.slide} />
            </View>
          }
          trailing={handle}
          minHeight={80}
        />
      )}
      onMove={(fromIndex, toIndex) => onMove(slides[fromIndex].id, toIndex)}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 100 },
  slide: { borderRadius: 6 },
});
