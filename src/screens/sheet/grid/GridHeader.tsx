import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { formatColumnName } from '#content/formula/address';
import type { AxisName } from '#content/sheet/axis';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import { fonts, MAX_FONT_SCALE, typography } from '../../../theme/typography';
import { useTextScale } from '../../blocks/useTextScale';

interface GridHeaderProps {
  axis: AxisName;
  index: number;
  /** The distance from the start of `axis`. */
  offset: number;
  width: number;
  height: number;
  isSelected: boolean;
  onPress?(axis: AxisName, index: number): void;
}

/** A row's number or a column's letters. */
export const GridHeader = memo(function GridHeaderContent({
  axis,
  index,
  offset,
  width,
  height,
  isSelected,
  onPress,
}: GridHeaderProps) {
  const styles = useStyles(createStyles);
  const isRow = axis === 'row';
  const name = isRow ? String(index + 1) : formatColumnName(index);
  const textScale = useTextScale();
  const lineHeight = typography.caption.lineHeight * textScale;
  const frame = {
    width,
    height,
    paddingVertical: (height - lineHeight - 1) / 2,
    [isRow ? 'top' : 'left']: offset,
  };
  return (
    <Text
      role={onPress && 'button'}
      aria-label={onPress && `${isRow ? 'Row' : 'Column'} ${name}`}
      numberOfLines={1}
      suppressHighlighting
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={onPress && (() => onPress(axis, index))}
      style={[styles.header, isSelected && styles.selected, frame]}
    >
      {name}
    </Text>
  );
});

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    header: {
      ...typography.caption,
      position: 'absolute',
      borderRightWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.separator,
      textAlign: 'center',
      fontFamily: fonts.semiBold,
      color: colors.textMetadata,
      userSelect: 'none',
    },
    selected: {
      color: colors.spreadsheet,
      backgroundColor: colors.spreadsheetFill,
    },
  });
}
