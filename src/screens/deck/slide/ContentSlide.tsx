import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import { FitImageContext } from '../../blocks/BlockImage';
import { BODY_RATIOS } from './fitBlocks';
import { CANVAS, type ContentLayout, type SlideImage } from './layoutSlide';
import { SlideBlock } from './SlideBlock';
import { SlideText } from './SlideText';

const FOOTER_FONT_SIZE = 10.5;
/** Rounding makes a body that fits exactly measure a little more than its frame. */
const OVERFLOW_TOLERANCE = 2;

interface ContentSlideProps {
  layout: ContentLayout;
  deckTitle: string;
  scale: number;
  hasBadge: boolean;
  renderImage(image: SlideImage): ReactNode;
}

export function ContentSlide({
  layout: { title, fontSize, blocks, images, hasMore },
  deckTitle,
  scale,
  hasBadge,
  renderImage,
}: ContentSlideProps) {
  const styles = useStyles(createStyles);
  // The layout rests on estimates, so the body is also measured: nothing is clipped without the notice.
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [bodyHeight, setBodyHeight] = useState(0);
  const isClipped =
    blocks.length > 0 && bodyHeight > frameHeight + OVERFLOW_TOLERANCE * scale;
  const gap = CANVAS.columnGap * scale;

  return (
    <View
      style={[
        styles.fill,
        {
          paddingTop: CANVAS.topPadding * scale,
          paddingHorizontal: CANVAS.sidePadding * scale,
        },
      ]}
    >
      {title && (
        <SlideText
          font="bold"
          fontSize={title.fontSize * scale}
          lineHeightRatio={CANVAS.titleLineHeight}
          numberOfLines={hasMore ? title.maxLineCount : undefined}
          style={{
            minHeight: title.fontSize * CANVAS.titleLineHeight * scale,
            marginBottom: CANVAS.titleGap * scale,
            marginRight: (hasBadge ? CANVAS.badgeWidth : 0) * scale,
          }}
        >
          {title.text}
        </SlideText>
      )}
      <View
        style={[styles.columns, { gap }]}
        onLayout={({ nativeEvent }) =>
          setFrameHeight(nativeEvent.layout.height)
        }
      >
        {blocks.length > 0 && (
          <View
            style={[
              styles.body,
              { gap: fontSize * BODY_RATIOS.blockGap * scale },
            ]}
            onLayout={({ nativeEvent }) =>
              setBodyHeight(nativeEvent.layout.height)
            }
          >
            {blocks.map((block, index) => (
              <SlideBlock
                key={index}
                block={block}
                fontSize={fontSize * scale}
                scale={scale}
              />
            ))}
          </View>
        )}
        {images.length > 0 && (
          <View
            style={
              blocks.length > 0
                ? { width: CANVAS.imageWidth * scale, gap: gap / 2 }
                : [styles.columns, { gap }]
            }
          >
            <FitImageContext value>
              {images.map((image, index) => (
                <View key={index} style={styles.fill}>
                  {renderImage(image)}
                </View>
              ))}
            </FitImageContext>
          </View>
        )}
      </View>
      <View
        style={[
          styles.footer,
          { height: CANVAS.footerHeight * scale, gap: 6 * scale },
        ]}
      >
        <View
          style={[styles.accent, { width: 16 * scale, height: 3 * scale }]}
        />
        <SlideText
          fontSize={FOOTER_FONT_SIZE * scale}
          font="medium"
          color="textMetadata"
          numberOfLines={1}
          style={styles.fill}
        >
          {deckTitle}
        </SlideText>
        {(hasMore || isClipped) && (
          <SlideText
            fontSize={FOOTER_FONT_SIZE * scale}
            font="semiBold"
            color="deck"
          >
            More in the source
          </SlideText>
        )}
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    fill: { flex: 1 },
    columns: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
    body: { flex: 1, alignSelf: 'flex-start' },
    footer: { flexDirection: 'row', alignItems: 'center' },
    accent: { borderRadius: 2, backgroundColor: colors.deck },
  });
}
