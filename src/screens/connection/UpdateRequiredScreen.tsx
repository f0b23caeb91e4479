import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/ServicesContext';

export function UpdateRequiredScreen() {
  const { reloadApp } = useServices();
  return (
    <Screen>
      <EmptyState
        icon="arrow-up-circle-outline"
        tone="warning"
        title="Update Sheaf"
        message="This version is too old to edit safely. Your changes are safe on this device."
      >
        {reloadApp && (
          <Button label="Reload" icon="refresh" onPress={() => reloadApp()} />
        )}
      </EmptyState>
    </Screen>
  );
}
