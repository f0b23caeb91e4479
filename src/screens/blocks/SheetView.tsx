import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatColumnName } from '#content/formula/address';
import type { Schemas } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { RecyclingList } from '../../lists/RecyclingList';
import { gutters, TAP_TARGET_SIZE } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { CELL_PADDING, listSheetColumns } from './listSheetColumns';
import { Spans } from './Spans';
import { TabButtons } from './TabButtons';
import { useTextScale } from './useTextScale';

const ROW_HEADER_WIDTH = 52;
/** Rows that stay visible above the first change. */
const CONTEXT_ROW_COUNT = 6;

type Tab = Schemas['RenderedTab'];
type Cell = Schemas['RenderedSheetCell'];

function hasChanges(row: Tab['rows'][number]): boolean {
  return row.cells.some(
    cell => cell.previousText !== undefined || cell.isFormatChanged,
  );
}

/** The filled rows and columns of a sheet, read-only. It opens at the first changed cell's row. */
export function SheetView({ tabs }: { tabs: Tab[] }) {
  const [tabId, setTabId] = useState(
    () => tabs.find(({ rows }) => rows.some(hasChanges))?.id,
  );
  const tab = tabs.find(({ id }) => id === tabId) ?? tabs[0];
  return (
    <>
      <TabButtons tabs={tabs} selectedTabId={tab.id} onSelect={setTabId} />
      {tab.rows.length > 0 ? (
        <TabGrid key={tab.id} tab={tab} />
      ) : (
        <EmptyState
          icon="grid-outline"
          tone="spreadsheet"
          title="No cells yet"
          message="This tab is empty."
        />
      )}
    </>
  );
}

function TabGrid({ tab: { rows } }: { tab: Tab }) {
  const styles = useStyles(createStyles);
  const textScale = useTextScale();
  const rowHeaderStyle = [
    styles.cell,
    styles.header,
    styles.rowHeader,
    { width: ROW_HEADER_WIDTH * textScale },
  ];
  const columns = useMemo(
    () => listSheetColumns(rows, textScale),
    [rows, textScale],
  );
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.grid}
      contentContainerStyle={styles.gridContent}
    >
      <View
        role="table"
        style={{
          width: columns.reduce(
            (sum, { width }) => sum + width,
            ROW_HEADER_WIDTH * textScale,
          ),
        }}
      >
        <View role="row" style={styles.row}>
          <View style={rowHeaderStyle} />
          {columns.map(({ index, width }) => (
            <View
              key={index}
              role="columnheader"
              style={[styles.cell, styles.header, { width }]}
            >
              <Text variant="caption" color="textMetadata" isCentered>
                {formatColumnName(index)}
              </Text>
            </View>
          ))}
        </View>
        <RecyclingList
          data={rows}
          role="rowgroup"
          tabIndex={0}
          initialScrollIndex={Math.max(
            0,
            rows.findIndex(hasChanges) - CONTEXT_ROW_COUNT,
          )}
          renderItem={({ item: { rowIndex, cells } }) => {
            const cellsByColumn = new Map(
              cells.map(cell => [cell.columnIndex, cell]),
            );
            return (
              <View role="row" style={styles.row}>
                <View role="rowheader" style={rowHeaderStyle}>
                  <Text variant="caption" color="textMetadata" isCentered>
                    {rowIndex + 1}
                  </Text>
                </View>
                {columns.map(({ index, width }) => (
                  <View
                    key={index}
                    role="cell"
                    style={[styles.cell, { width }]}
                  >
                    <CellText cell={cellsByColumn.get(index)} />
                  </View>
                ))}
              </View>
            );
          }}
        />
      </View>
    </ScrollView>
  );
}

function CellText({ cell }: { cell: Cell | undefined }) {
  const styles = useStyles(createStyles);
  return (
    cell && (
      <Text
        variant="secondary"
        selectable
        style={[styles.cellText, { textAlign: cell.align }]}
      >
        <Spans spans={listCellSpans(cell)} />
      </Text>
    )
  );
}

function listCellSpans({
  text,
  bold,
  previousText,
  isFormatChanged,
}: Cell): Schemas['RenderedSpan'][] {
  if (previousText === undefined) {
    return [{ text, bold, change: isFormatChanged ? 'formatted' : undefined }];
  }
  const spans: Schemas['RenderedSpan'][] = [
    { text: previousText, change: 'deleted' },
    { text, bold, change: 'inserted' },
  ];
  return spans.filter(span => span.text !== '');
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    grid: { flex: 1 },
    gridContent: { paddingHorizontal: gutters.document },
    row: { flexDirection: 'row' },
    cell: {
      minHeight: TAP_TARGET_SIZE,
      paddingHorizontal: CELL_PADDING,
      paddingVertical: 6,
      justifyContent: 'center',
      borderRightWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.separator,
    },
    cellText: { fontVariant: ['tabular-nums'] },
    header: { backgroundColor: colors.controlFill },
    rowHeader: { paddingHorizontal: 0 },
  });
}
