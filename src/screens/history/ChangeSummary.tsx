import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { formatCount } from '../../formatting/formatCount';
import {
  formatClockTime,
  formatDayInSentence,
} from '../../formatting/formatTime';
import { CHANGE_APPEARANCES } from '../blocks/ChangeBadge';

type Preview = Schemas['VersionPreview'];

export function ChangeSummary({ preview }: { preview: Preview }) {
  const totals = [
    { change: 'inserted', count: preview.insertionCount, verb: 'added' },
    { change: 'deleted', count: preview.deletionCount, verb: 'removed' },
    { change: 'formatted', count: preview.modificationCount, verb: 'changed' },
  ] as const;
  const visibleTotals = totals.filter(({ count }) => count > 0);
  return (
    <View style={styles.row}>
      {visibleTotals.map(({ change, count, verb }) => (
        <Badge
          key={change}
          {...CHANGE_APPEARANCES[change]}
          label={`${count} ${verb}`}
        />
      ))}
      <Text variant="caption" color="textMetadata">
        {describePeriod(preview, visibleTotals.length > 0)}
      </Text>
    </View>
  );
}

function describePeriod(
  { previousCreatedAt, agentRun }: Preview,
  hasChanges: boolean,
): string {
  const prefix = hasChanges ? '' : 'No visible changes ';
  if (agentRun) {
    return `${prefix}in ${formatCount(agentRun.editCount, 'edit')}`;
  }
  return previousCreatedAt
    ? `${prefix}since ${formatDayInSentence(previousCreatedAt)}, ${formatClockTime(previousCreatedAt)}`
    : 'The first version';
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
});
