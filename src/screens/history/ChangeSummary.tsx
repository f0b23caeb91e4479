import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { formatCount } from '../../formatting/formatCount';
import { formatVersionTime } from './describeVersion';

export function ChangeSummary({
  preview,
}: {
  preview: Schemas['VersionPreview'];
}) {
  const { insertionCount, deletionCount } = preview;
  return (
    <View style={styles.row}>
      {insertionCount > 0 && (
        <Badge
          icon="add"
          tone="spreadsheet"
          label={`${insertionCount} added`}
        />
      )}
      {deletionCount > 0 && (
        <Badge icon="remove" tone="error" label={`${deletionCount} removed`} />
      )}
      <Text variant="caption" color="textMetadata">
        {describeChanges(preview)}
      </Text>
    </View>
  );
}

function describeChanges({
  insertionCount,
  deletionCount,
  previousCreatedAt,
  agentRun,
}: Schemas['VersionPreview']): string {
  const hasTextChanges = insertionCount + deletionCount > 0;
  if (agentRun) {
    return `${hasTextChanges ? 'in' : 'No text changes in'} ${formatCount(agentRun.editCount, 'edit')}`;
  }
  if (!previousCreatedAt) {
    return 'The first version';
  }
  const time = formatVersionTime(previousCreatedAt).replace(
    /^(Today|Yesterday)/,
    day => day.toLowerCase(),
  );
  return `${hasTextChanges ? 'since' : 'No text changes since'} ${time}`;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingTop: 8,
  },
});
