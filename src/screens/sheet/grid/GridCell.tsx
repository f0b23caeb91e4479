import { memo } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { type CellPosition, formatCellName } from '#content/formula/address';
import { Badge } from '../../../components/Badge';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import { fonts, typography } from '../../../theme/typography';
import type { DisplayCell } from '../displayCell';

export const MAX_CELL_FONT_SCALE = 2;
export const CELL_VERTICAL_PADDING = 12;
const CELL_HORIZONTAL_PADDING = 8;
/** The mean width of a number's characters in Inter, relative to the font size. */
const DIGIT_WIDTH_RATIO = 0.6;

interface GridCellProps extends CellPosition, DisplayCell {
  width: number;
  onPress(position: CellPosition): void;
}

/** Every prop is a primitive or stable, so that a cell renders only when its own content changes. */
export const GridCell = memo(function GridCellContent({
  rowIndex,
  columnIndex,
  width,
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
  const fontSize =
    alignment === 'right'
      ? getNumberFontSize(text, width)
      : typography.body.fontSize;
  // One native view for each cell keeps scrolling cheap.
  return (
    <Text
      {...cellProps}
      numberOfLines={1}
      suppressHighlighting
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={[
        styles.cell,
        styles.text,
        styles[alignment],
        isBold && styles.bold,
        { width, fontSize },
      ]}
    >
      {text}
    </Text>
  );
});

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
      flexShrink: 0,
      paddingHorizontal: CELL_HORIZONTAL_PADDING,
      borderRightWidth: 1,
      borderColor: colors.separator,
    },
    text: {
      ...typography.body,
      paddingTop: CELL_VERTICAL_PADDING - 1,
      fontVariant: ['tabular-nums'],
      color: colors.text,
      userSelect: 'none',
    },
    left: { textAlign: 'left' },
    center: { textAlign: 'center' },
    right: { textAlign: 'right' },
    bold: { fontFamily: fonts.semiBold },
    badgeCell: { alignItems: 'flex-end', justifyContent: 'center' },
  });
}
