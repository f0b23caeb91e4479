import { Text } from '../../components/Text';
import { useObservableValue } from '../../sync/ObservableValue';
import type { Replica, SaveStatus } from '../../sync/Replica';

const LABELS: Record<SaveStatus, string> = {
  saved: 'Saved',
  unsynced: 'Saving…',
  refused: 'Couldn’t sync your changes',
};

export function SaveStatusLabel({ replica }: { replica: Replica }) {
  const saveStatus = useObservableValue(replica.saveStatus);
  return (
    <Text
      variant="caption"
      color={saveStatus === 'refused' ? 'error' : 'textMetadata'}
      numberOfLines={1}
    >
      {LABELS[saveStatus]}
    </Text>
  );
}
