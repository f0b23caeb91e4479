import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function UpdateRequiredScreen() {
  return (
    <Screen>
      <EmptyState
        icon="arrow-up-circle-outline"
        tone="warning"
        title="Update Sheaf"
        message="This version is too old to edit safely. Your changes are safe on this device."
      />
    </Screen>
  );
}
