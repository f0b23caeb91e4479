import { StyleSheet, View } from 'react-native';
import { describeError, NetworkError } from '../../api/errors';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { CARD_GAP } from '../../theme/layout';

/** A load error for a sheet or a panel, which has no room for an illustration. */
export function PanelLoadError({
  error,
  onRetry,
}: {
  error: Error;
  onRetry(): void;
}) {
  const isOffline = error instanceof NetworkError;
  return (
    <View style={styles.container}>
      <Notice
        tone={isOffline ? 'neutral' : 'error'}
        icon={isOffline ? 'cloud-offline-outline' : undefined}
        message={describeError(error)}
      />
      <Button
        label="Try again"
        icon="refresh"
        variant="outline"
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: CARD_GAP } });
