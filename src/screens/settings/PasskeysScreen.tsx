import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useDeletePasskey, usePasskeys } from '../../api/passkeys';
import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/Skeleton';
import { IconTile } from '../../components/Tile';
import { showToast } from '../../components/Toast';
import { formatDay } from '../../formatting/formatTime';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../services/ServicesContext';
import { AddPasskeyButton } from '../auth/AddPasskeyButton';
import { QueryLoadError } from '../connection/QueryLoadError';
import { settingsStyles } from './settingsStyles';

export function PasskeysScreen() {
  const { passkeys } = useServices();
  return (
    <Screen header={<ScreenHeader title="Passkeys" onBack={useGoBack()} />}>
      <PasskeyList />
      <ScreenFooter>
        {passkeys.isSupported() ? (
          <AddPasskeyButton onRegistered={() => showToast('Passkey added')} />
        ) : (
          <Notice
            tone="neutral"
            message="This device can’t create passkeys. E-mail codes always work."
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

function PasskeyList() {
  const { data: passkeys, isError, refetch } = usePasskeys();
  if (!passkeys && isError) {
    return <QueryLoadError subject="your passkeys" onRetry={refetch} />;
  }
  if (passkeys?.length === 0) {
    return (
      <EmptyState
        icon="finger-print"
        tone="document"
        title="No passkeys yet"
        message="Add one and sign in with your face, fingerprint or screen lock."
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={settingsStyles.content}>
      {passkeys ? (
        <Card>
          {passkeys.map(passkey => (
            <PasskeyRow key={passkey.id} passkey={passkey} />
          ))}
        </Card>
      ) : (
        <SkeletonList rowCount={1} />
      )}
    </ScrollView>
  );
}

function PasskeyRow({ passkey }: { passkey: Schemas['Passkey'] }) {
  const deletePasskey = useDeletePasskey();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title={passkey.name}
        subtitle={
          passkey.lastUsedAt
            ? `Last used: ${formatDay(passkey.lastUsedAt)}`
            : `Added: ${formatDay(passkey.createdAt)}`
        }
        leading={<IconTile icon="finger-print" />}
        trailing={
          <View style={settingsStyles.rowButtons}>
            <IconButton
              icon="trash-outline"
              label={`Remove ${passkey.name}`}
              variant="plain"
              onPress={() => setIsConfirming(true)}
            />
          </View>
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title="Remove this passkey?"
          message="It stops working right away. You can still sign in with an e-mail code."
          confirmLabel="Remove passkey"
          isDestructive
          isPending={deletePasskey.isPending || deletePasskey.isSuccess}
          onConfirm={() => deletePasskey.mutate(passkey.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
