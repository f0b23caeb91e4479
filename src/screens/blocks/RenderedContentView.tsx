import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Text } from '../../components/Text';
import { RecyclingList } from '../../lists/RecyclingList';
import { gutters, HEADER_FADE_HEIGHT } from '../../theme/layout';
import { MAX_HEADER_FONT_SCALE } from '../../theme/typography';
import { ReadOnlySlideList } from '../deck/ReadOnlySlideList';
import { BlockView, type BlockViewProps } from './BlockView';
import { SheetView } from './SheetView';

interface RenderedContentViewProps extends Pick<BlockViewProps, 'renderImage'> {
  title: string;
  content: Schemas['RenderedContent'];
  /** Shown above the title. */
  summary?: ReactNode;
}

/** An item of any type, read-only, for the preview of a version and the guest page. */
export function RenderedContentView({
  title,
  content,
  summary,
  renderImage,
}: RenderedContentViewProps) {
  const header = (
    <View style={styles.header}>
      {summary}
      <Text
        variant={content.type === 'doc' ? 'largeTitle' : 'title'}
        role="heading"
        selectable
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        numberOfLines={content.type === 'doc' ? undefined : 2}
      >
        {title}
      </Text>
    </View>
  );
  switch (content.type) {
    case 'doc':
      return (
        <RecyclingList
          data={content.blocks}
          getItemType={block => block.type}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <Text color="textMetadata">This doc is empty.</Text>
          }
          contentContainerStyle={styles.document}
          renderItem={({ item: block }) => (
            <BlockView block={block} renderImage={renderImage} />
          )}
        />
      );
    case 'deck':
      return (
        <ReadOnlySlideList
          title={title}
          slides={content.slides}
          header={header}
          renderImage={renderImage}
        />
      );
    case 'sheet':
      return (
        <>
          <View style={styles.gutter}>{header}</View>
          <SheetView tabs={content.tabs} />
        </>
      );
  }
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: HEADER_FADE_HEIGHT, paddingBottom: 8 },
  gutter: { paddingHorizontal: gutters.document },
  document: { paddingHorizontal: gutters.document, paddingBottom: 48 },
});
