import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Text } from '../../components/Text';
import { RecyclingList } from '../../lists/RecyclingList';
import { gutters } from '../../theme/layout';
import type { RenderedImage } from '../blocks/BlockImage';
import { ChangeBadge } from '../blocks/ChangeBadge';
import { SlideView } from './slide/SlideView';

interface ReadOnlySlideListProps {
  title: string;
  slides: Schemas['RenderedSlide'][];
  header: ReactElement;
  renderImage(image: RenderedImage): ReactNode;
}

/** A deck on the guest page and in the preview of a version. */
export function ReadOnlySlideList({
  title,
  slides,
  header,
  renderImage,
}: ReadOnlySlideListProps) {
  const remainingSlides = slides.filter(slide => slide.change !== 'deleted');
  return (
    <RecyclingList
      data={slides}
      // Nothing in the list takes the focus, so the keyboard needs the list itself to scroll it.
      tabIndex={0}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text color="textMetadata">This deck has no slides.</Text>
      }
      contentContainerStyle={styles.list}
      renderItem={({ item: slide }) => (
        <View style={styles.row}>
          <SlideView
            views={slide.links}
            deckTitle={title}
            renderImage={({ image }) => renderImage(image)}
          />
          <View style={styles.caption}>
            {slide.change !== 'deleted' && (
              <Text variant="label">{remainingSlides.indexOf(slide) + 1}</Text>
            )}
            {slide.change && <ChangeBadge change={slide.change} />}
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: gutters.document, paddingBottom: 48 },
  row: { paddingTop: 4 },
  caption: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 4,
  },
});
