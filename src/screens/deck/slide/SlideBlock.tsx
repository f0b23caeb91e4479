import { StyleSheet, View } from 'react-native';
import type {
  RenderedMarker,
  RenderedSpan,
} from '#content/document/rendered-blocks';
import { Icon } from '../../../components/Icon';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import { Spans } from '../../blocks/Spans';
import {
  BODY_RATIOS,
  type FittedBlock,
  getIndentRatio,
  RULE_WIDTH,
} from './fitBlocks';
import { SlideText } from './SlideText';

interface SlideBlockProps<Block> {
  block: Block;
  /** In points on the screen. */
  fontSize: number;
  scale: number;
}

export function SlideBlock({ block, ...props }: SlideBlockProps<FittedBlock>) {
  return block.type === 'table' ? (
    <SlideTable block={block} {...props} />
  ) : (
    <SlideParagraph block={block} {...props} />
  );
}

/** Drops the code mark, whose font size is fixed, and links, which would take the slide's taps. */
function SlideSpans({ spans }: { spans: RenderedSpan[] }) {
  return (
    <Spans
      spans={spans.map(span => ({ ...span, code: false, href: undefined }))}
    />
  );
}

function SlideParagraph({
  block,
  fontSize,
}: SlideBlockProps<Extract<FittedBlock, { type: 'text' }>>) {
  const styles = useStyles(createStyles);
  const indent = getIndentRatio(block) * fontSize;
  const markerWidth = BODY_RATIOS.indent * fontSize;
  const isBody = block.style === 'paragraph' || block.style === 'code';
  return (
    <View style={{ paddingLeft: indent }}>
      {block.isQuoted && (
        <View style={[styles.quoteBar, { width: fontSize / 6 }]} />
      )}
      {block.marker && (
        <View
          style={[
            styles.marker,
            {
              left: indent - markerWidth,
              height: fontSize * BODY_RATIOS.lineHeight,
            },
          ]}
        >
          <Marker marker={block.marker} fontSize={fontSize} />
        </View>
      )}
      <SlideText
        fontSize={fontSize}
        font={
          block.style === 'code' ? 'monospace' : isBody ? 'regular' : 'semiBold'
        }
        color={isBody ? 'textSubtle' : 'text'}
        numberOfLines={block.maxLineCount}
      >
        <SlideSpans spans={block.spans} />
      </SlideText>
    </View>
  );
}

function Marker({
  marker,
  fontSize,
}: {
  marker: RenderedMarker;
  fontSize: number;
}) {
  if (marker.type === 'checkbox') {
    return (
      <View
        accessible
        role="img"
        aria-label={marker.isChecked ? 'Done' : 'Not done'}
      >
        <Icon
          name={marker.isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          color={marker.isChecked ? 'deck' : 'controlBorder'}
          size={fontSize * 1.1}
        />
      </View>
    );
  }
  return (
    <SlideText fontSize={fontSize} font="semiBold" color="deck">
      {marker.type === 'number' ? `${marker.number}.` : '•'}
    </SlideText>
  );
}

function SlideTable({
  block: { rows, columnWidths },
  fontSize,
  scale,
}: SlideBlockProps<Extract<FittedBlock, { type: 'table' }>>) {
  const styles = useStyles(createStyles);
  const rowSize = {
    paddingVertical: fontSize * BODY_RATIOS.cellPadding,
    borderTopWidth: RULE_WIDTH * scale,
  };
  return (
    <View role="table">
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} role="row" style={[styles.row, rowSize]}>
          {row.map((cell, columnIndex) => {
            // A heading takes the alignment of the figures under it.
            const isAboveFigures =
              rowIndex === 0 && rows[1]?.[columnIndex].align === 'right';
            const textAlign = isAboveFigures ? 'right' : cell.align;
            return (
              <SlideText
                key={columnIndex}
                role={cell.isHeader ? 'columnheader' : 'cell'}
                fontSize={fontSize}
                font={
                  cell.isHeader
                    ? 'semiBold'
                    : cell.align === 'right'
                      ? 'medium'
                      : 'regular'
                }
                style={{
                  width: columnWidths[columnIndex] * scale,
                  textAlign,
                }}
              >
                <SlideSpans spans={cell.spans} />
              </SlideText>
            );
          })}
        </View>
      ))}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    quoteBar: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      backgroundColor: colors.selectedFill,
    },
    marker: { position: 'absolute', justifyContent: 'center' },
    row: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      borderColor: colors.separator,
    },
  });
}
