import { StyleSheet, View } from 'react-native';
import type { ImportJobSummary } from '../../api/imports';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';

const COLUMNS = [
  { field: 'imported', label: 'Imported', color: 'spreadsheet' },
  { field: 'skipped', label: 'Skipped', color: 'warning' },
  { field: 'failed', label: 'Failed', color: 'error' },
] as const;

export function JobCounts({ job }: { job: ImportJobSummary }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View style={isLargeText ? styles.rows : styles.columns}>
        {COLUMNS.map(({ field, label, color }, index) => (
          <View
            key={field}
            accessible
            role="group"
            aria-label={`${job[field]} ${field}`}
            style={
              isLargeText
                ? styles.row
                : [styles.column, index > 0 && styles.divider]
            }
          >
            <Text
              variant="title"
              color={job[field] > 0 ? color : 'textMetadata'}
              style={styles.count}
            >
              {job[field].toLocaleString('en-US')}
            </Text>
            <Text variant="secondary" color="textMetadata">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    columns: { flexDirection: 'row', paddingVertical: 16 },
    column: { flex: 1, alignItems: 'center' },
    divider: { borderLeftWidth: 1, borderLeftColor: colors.separator },
    rows: { padding: 16, gap: 4 },
    row: {
      flexDirection: 'row-reverse',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    count: { fontVariant: ['tabular-nums'] },
  });
}
