import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { CellRange } from '#content/formula/address';
import { Text } from '../../../components/Text';
import { radii } from '../../../theme/layout';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import { fonts } from '../../../theme/typography';
import type { GridLayout } from './GridLayout';

const COMMENT_MARKER_SIZE = 10;

export type GridMark = { key: string; range: CellRange } & (
  | { kind: 'fill' | 'outline' | 'dashedOutline'; color: string }
  | { kind: 'presence'; color: string; name: string }
  | { kind: 'comment' }
  | { kind: 'draft'; text: string }
);

interface GridOverlaysProps {
  marks: GridMark[];
  layout: GridLayout;
  /** Marks are cut to this range: a phone cannot draw a border that is thousands of rows long. */
  renderedRange: CellRange;
}

function intersectRanges(first: CellRange, second: CellRange): CellRange {
  return {
    startRowIndex: Math.max(first.startRowIndex, second.startRowIndex),
    startColumnIndex: Math.max(first.startColumnIndex, second.startColumnIndex),
    endRowIndex: Math.min(first.endRowIndex, second.endRowIndex),
    endColumnIndex: Math.min(first.endColumnIndex, second.endColumnIndex),
  };
}

export function GridOverlays({
  marks,
  layout,
  renderedRange,
}: GridOverlaysProps) {
  return marks.map(mark => {
    const { x, y, width, height } = layout.getRectangle(
      intersectRanges(mark.range, renderedRange),
    );
    return width > 0 && height > 0 ? (
      <GridOverlay
        key={mark.key}
        mark={mark}
        frame={{ left: x, top: y, width, height }}
      />
    ) : null;
  });
}

function GridOverlay({ mark, frame }: { mark: GridMark; frame: ViewStyle }) {
  const styles = useStyles(createStyles);
  switch (mark.kind) {
    case 'fill':
      return (
        <View
          style={[styles.overlay, frame, { backgroundColor: mark.color }]}
        />
      );
    case 'draft':
      return (
        <View aria-hidden style={[styles.overlay, styles.draft, frame]}>
          <Text numberOfLines={1}>{mark.text}</Text>
        </View>
      );
    case 'comment':
      return (
        <View style={[styles.overlay, frame]}>
          <View
            accessible
            role="img"
            aria-label="Has comments"
            style={styles.commentMarker}
          />
        </View>
      );
    default:
      return (
        <View
          style={[
            styles.overlay,
            styles.outline,
            mark.kind === 'dashedOutline' && styles.dashed,
            frame,
            { borderColor: mark.color },
          ]}
        >
          {mark.kind === 'presence' && (
            <Text
              variant="caption"
              color="textOnTint"
              numberOfLines={1}
              style={[styles.name, { backgroundColor: mark.color }]}
            >
              {mark.name}
            </Text>
          )}
        </View>
      );
  }
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    overlay: { position: 'absolute', pointerEvents: 'none' },
    outline: { borderWidth: 2, borderRadius: 2 },
    draft: {
      justifyContent: 'center',
      paddingHorizontal: 8,
      backgroundColor: colors.surfaceEditor,
    },
    dashed: { borderStyle: 'dashed' },
    name: {
      position: 'absolute',
      top: '100%',
      left: -2,
      paddingHorizontal: 6,
      overflow: 'hidden',
      borderBottomLeftRadius: radii.checkbox,
      borderBottomRightRadius: radii.checkbox,
      fontFamily: fonts.semiBold,
    },
    commentMarker: {
      alignSelf: 'flex-end',
      borderTopWidth: COMMENT_MARKER_SIZE,
      borderLeftWidth: COMMENT_MARKER_SIZE,
      borderTopColor: colors.commentUnderline,
      borderLeftColor: 'transparent',
    },
  });
}
