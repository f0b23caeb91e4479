import { ScrollView, StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radii, TAP_TARGET_SIZE } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/typography';
import { Spans } from './Spans';
import { useTextScale } from './useTextScale';

const MIN_COLUMN_WIDTH = 104;

interface BlockTableProps {
  rows: Schemas['RenderedTableCell'][][];
  sheetTitle?: string;
}

export function BlockTable({ rows, sheetTitle }: BlockTableProps) {
  const styles = useStyles(createStyles);
  const width =
    MIN_COLUMN_WIDTH *
    useTextScale() *
    rows.reduce((count, row) => Math.max(count, row.length), 0);
  const isNumberColumn = (columnIndex: number) =>
    sheetTitle !== undefined && rows[1]?.[columnIndex]?.align === 'right';
  return (
    <View style={styles.frame}>
      {sheetTitle !== undefined && (
        <View style={styles.source}>
          <Icon name="grid" size={16} color="spreadsheet" />
          <Text
            variant="label"
            color="spreadsheet"
            numberOfLines={1}
            style={styles.sourceTitle}
          >
            {sheetTitle}
          </Text>
          <Text variant="label" color="spreadsheet">
            Live
          </Text>
        </View>
      )}
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={[styles.scrollContent, { width }]}
      >
        <View role="table" style={styles.table}>
          {rows.map((row, rowIndex) => (
            <View
              key={rowIndex}
              role="row"
              style={[styles.row, rowIndex > 0 && styles.separatedRow]}
            >
              {row.map(({ spans, isHeader, align }, columnIndex) => (
                <View
                  key={columnIndex}
                  role={isHeader ? 'columnheader' : 'cell'}
                  style={[styles.cell, isHeader && styles.headerCell]}
                >
                  <Text
                    selectable
                    style={[
                      { textAlign: align },
                      rowIndex === 0 &&
                        isNumberColumn(columnIndex) &&
                        styles.numberHeading,
                      isHeader && styles.headerText,
                    ]}
                  >
                    <Spans spans={spans} />
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.separator,
      borderRadius: radii.input,
    },
    source: {
      minHeight: TAP_TARGET_SIZE,
      paddingHorizontal: 14,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      backgroundColor: colors.spreadsheetFill,
    },
    sourceTitle: { flex: 1 },
    scrollContent: { minWidth: '100%' },
    table: { flex: 1 },
    row: { flexDirection: 'row' },
    separatedRow: { borderTopWidth: 1, borderTopColor: colors.separator },
    cell: {
      flex: 1,
      minHeight: TAP_TARGET_SIZE,
      paddingHorizontal: 14,
      paddingVertical: 12,
    },
    headerCell: { backgroundColor: colors.controlFill },
    numberHeading: { textAlign: 'right' },
    headerText: { fontFamily: fonts.semiBold },
  });
}
