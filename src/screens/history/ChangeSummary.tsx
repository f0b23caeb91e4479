import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { formatVersionTime } from './describeVersion';

export function ChangeSummary({
  preview: { insertionCount, deletionCount, previousCreatedAt },
}: {
  preview: Schemas['VersionPreview'];
}) {
  const prefix =
    insertionCount + deletionCount > 0 ? 'since' : 'No text changes since';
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
        {previousCreatedAt
          ? `${prefix} ${formatVersionTime(previousCreatedAt).replace(/^(Today|Yesterday)/, day => day.toLowerCase())}`
          : 'The first version'}
      </Text>
    </View>
  );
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
