import { useNavigation } from '@react-navigation/native';
import { useItem } from '../../api/items';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import type { RecoveryVersion } from '../../session/uploadRecoveryState';
import { useUserSession } from '../../session/UserSession';
import { useAppSelector } from '../../store/hooks';
import { useObservableValue } from '../../sync/ObservableValue';
import { RefusedChangesSheet } from './RefusedChangesSheet';

/** Tells the user, on whichever screen is open, about edits that did not reach an item. */
export function SyncPrompts() {
  const isInWorkspace = useAppSelector(
    state =>
      state.auth.session !== null && state.preferences.workspaceId !== null,
  );
  return isInWorkspace ? <NextPrompt /> : null;
}

function NextPrompt() {
  const { syncClient, recoveryVersions } = useUserSession();
  const [refusedReplica] = useObservableValue(syncClient.refusalPrompts);
  const [version, ...laterVersions] = useObservableValue(recoveryVersions);
  if (refusedReplica) {
    return (
      <RefusedChangesSheet
        key={refusedReplica.doc.guid}
        replica={refusedReplica}
      />
    );
  }
  return version ? (
    <RecoveryVersionSheet
      key={version.versionId}
      version={version}
      onClose={() => recoveryVersions.setValue(laterVersions)}
    />
  ) : null;
}

function RecoveryVersionSheet({
  version,
  onClose,
}: {
  version: RecoveryVersion;
  onClose(): void;
}) {
  const navigation = useNavigation();
  const title = useItem(version.itemId).data?.title;
  function openVersion() {
    onClose();
    navigation.navigate('VersionPreview', version);
  }
  return (
    <BottomSheet
      title="We saved your text"
      message={`A teammate removed or reshaped the part of ${title ? `“${title}”` : 'a document'} you were writing in. Your copy is in its version history.`}
      onClose={onClose}
    >
      <Button label="View my version" onPress={openVersion} />
      <Button label="Not now" variant="outline" onPress={onClose} />
    </BottomSheet>
  );
}
