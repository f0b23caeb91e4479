import { memo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { type CellPosition, formatCellName } from '#content/formula/address';
import { Badge } from '../../../components/Badge';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import { fonts, MAX_FONT_SCALE, typography } from '../../../theme/typography';
import type { DisplayCell } from '../displayCell';

export const CELL_VERTICAL_PADDING = 12;
const CELL_HORIZONTAL_PADDING = 8;
/** Mean character widths in Inter, relative to the font size. Measuring each cell would slow scrolling. */
const DIGIT_WIDTH_RATIO = 0.6;
const LETTER_WIDTH_RATIO = 0.54;

interface GridCellProps extends CellPosition, DisplayCell {
  width: number;
  textScale: number;
  /** The width of the empty cells to the right that the text runs into. */
  overflowWidth: number;
  /** False where text crosses the cell's right edge. */
  hasBorder: boolean;
  onPress(position: CellPosition): void;
}

/** Every prop is a primitive or stable, so that a cell renders only when its own content changes. */
export const GridCell = memo(function GridCellContent({
  rowIndex,
  columnIndex,
  width,
  textScale,
  overflowWidth,
  hasBorder,
  text,
  alignment,
  isBold,
  isError,
  isImported,
  onPress,
}: GridCellProps) {
  const styles = useStyles(createStyles);
  const name = formatCellName({ rowIndex, columnIndex });
  const cellProps = {
    role: 'cell',
    'aria-label': `${name}, ${text || 'empty'}`,
    onPress: () => onPress({ rowIndex, columnIndex }),
  } as const;
  if (isError || isImported) {
    return (
      <Pressable
        {...cellProps}
        tabIndex={-1}
        style={[styles.cell, styles.badgeCell, { width }]}
      >
        <Badge
          label={text}
          tone={isError ? 'error' : 'warning'}
          icon={isError ? undefined : 'alert-circle'}
        />
      </Pressable>
    );
  }
  if (overflowWidth > 0) {
    return (
      <Pressable {...cellProps} tabIndex={-1} style={{ width }}>
        <View style={[styles.overflow, { width: width + overflowWidth }]}>
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.text, isBold && styles.bold]}
          >
            {text}
          </Text>
        </View>
      </Pressable>
    );
  }
  const fontSize =
    alignment === 'right'
      ? getNumberFontSize(text, width / textScale)
      : typography.body.fontSize;
  // One native view for each cell keeps scrolling cheap.
  return (
    <Text
      {...cellProps}
      numberOfLines={1}
      suppressHighlighting
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.cell,
        styles.text,
        styles[alignment],
        isBold && styles.bold,
        !hasBorder && styles.borderless,
        { width, fontSize },
      ]}
    >
      {text}
    </Text>
  );
});

export function estimateTextWidth(text: string): number {
  return (
    text.length * typography.body.fontSize * LETTER_WIDTH_RATIO +
    2 * CELL_HORIZONTAL_PADDING
  );
}

/** A long number shrinks before it is cut off. */
function getNumberFontSize(text: string, cellWidth: number): number {
  const fittingSize =
    (cellWidth - 2 * CELL_HORIZONTAL_PADDING) /
    (text.length * DIGIT_WIDTH_RATIO);
  return Math.min(
    typography.body.fontSize,
    Math.max(typography.caption.fontSize, Math.floor(fittingSize)),
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    cell: {
      // A browser gives each positioned element a paint layer of its own.
      position: 'static',
      flexShrink: 0,
      paddingHorizontal: CELL_HORIZONTAL_PADDING,
      borderRightWidth: 1,
      borderColor: colors.separator,
    },
    text: {
      ...typography.body,
      paddingTop: CELL_VERTICAL_PADDING - 1,
      color: colors.text,
      userSelect: 'none',
    },
    left: { textAlign: 'left' },
    center: { textAlign: 'center' },
    right: { textAlign: 'right', fontVariant: ['tabular-nums'] },
    borderless: { borderRightWidth: 0 },
    overflow: {
      position: 'absolute',
      paddingHorizontal: CELL_HORIZONTAL_PADDING,
      pointerEvents: 'none',
    },
    bold: { fontFamily: fonts.semiBold },
    badgeCell: { alignItems: 'flex-end', justifyContent: 'center' },
  });
}
