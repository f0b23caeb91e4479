import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatColumnName } from '#content/formula/address';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { RecyclingList } from '../../lists/RecyclingList';
import { gutters, TAP_TARGET_SIZE } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { Spans } from './Spans';

const COLUMN_WIDTH = 112;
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
  const styles = useStyles(createStyles);
  const [tabId, setTabId] = useState(
    () => tabs.find(({ rows }) => rows.some(hasChanges))?.id,
  );
  const tab = tabs.find(({ id }) => id === tabId) ?? tabs[0];
  return (
    <>
      {tabs.length > 1 && (
        <ScrollView
          horizontal
          style={styles.tabList}
          contentContainerStyle={styles.tabListContent}
        >
          {tabs.map(({ id, name }) => (
            <Button
              key={id}
              label={name}
              isSmall
              variant={id === tab.id ? 'primary' : 'tonal'}
              onPress={() => setTabId(id)}
            />
          ))}
        </ScrollView>
      )}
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
  const columnIndexes = useMemo(
    () =>
      [
        ...new Set(
          rows.flatMap(row => row.cells.map(cell => cell.columnIndex)),
        ),
      ].sort((left, right) => left - right),
    [rows],
  );
  return (
    <ScrollView horizontal tabIndex={0} style={styles.grid}>
      <View
        role="table"
        style={{
          width: ROW_HEADER_WIDTH + columnIndexes.length * COLUMN_WIDTH,
        }}
      >
        <View role="row" style={styles.row}>
          <View style={[styles.cell, styles.header, styles.rowHeader]} />
          {columnIndexes.map(columnIndex => (
            <View
              key={columnIndex}
              role="columnheader"
              style={[styles.cell, styles.header]}
            >
              <Text variant="caption" color="textMetadata" isCentered>
                {formatColumnName(columnIndex)}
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
                <View
                  role="rowheader"
                  style={[styles.cell, styles.header, styles.rowHeader]}
                >
                  <Text variant="caption" color="textMetadata" isCentered>
                    {rowIndex + 1}
                  </Text>
                </View>
                {columnIndexes.map(columnIndex => (
                  <SheetCell
                    key={columnIndex}
                    cell={cellsByColumn.get(columnIndex)}
                  />
                ))}
              </View>
            );
          }}
        />
      </View>
    </ScrollView>
  );
}

function SheetCell({ cell }: { cell: Cell | undefined }) {
  const styles = useStyles(createStyles);
  return (
    <View role="cell" style={styles.cell}>
      {cell && (
        <Text
          variant="secondary"
          selectable
          style={[styles.cellText, { textAlign: cell.align }]}
        >
          <Spans spans={listCellSpans(cell)} />
        </Text>
      )}
    </View>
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
    tabList: { flexGrow: 0, flexShrink: 0 },
    tabListContent: {
      paddingHorizontal: gutters.document,
      paddingBottom: 12,
      gap: 8,
    },
    grid: { flex: 1, borderTopWidth: 1, borderTopColor: colors.separator },
    row: { flexDirection: 'row' },
    cell: {
      width: COLUMN_WIDTH,
      minHeight: TAP_TARGET_SIZE,
      paddingHorizontal: 10,
      paddingVertical: 6,
      justifyContent: 'center',
      borderRightWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.separator,
    },
    cellText: { fontVariant: ['tabular-nums'] },
    header: { backgroundColor: colors.controlFill },
    rowHeader: { width: ROW_HEADER_WIDTH, paddingHorizontal: 0 },
  });
}
