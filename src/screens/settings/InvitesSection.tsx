import dayjs from 'dayjs';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_MEMBER_COUNT } from '#content/limits';
import {
  useCreateInvite,
  useInvites,
  useRevokeInvite,
} from '../../api/invites';
import type { Schemas, Workspace } from '../../api/types';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MenuButton } from '../../components/MenuButton';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { IconTile } from '../../components/Tile';
import { showToast } from '../../components/Toast';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../services/ServicesContext';
import { CARD_GAP } from '../../theme/layout';
import { LoadErrorRow } from '../connection/LoadErrorRow';
import { settingsStyles } from './settingsStyles';

export function InvitesSection({ workspace }: { workspace: Workspace }) {
  const { data: invites = [], isLoadingError, refetch } = useInvites();
  const createInvite = useCreateInvite();
  return (
    <>
      <SectionHeader title="Invite codes" />
      <View style={styles.content}>
        {workspace.memberCount >= MAX_MEMBER_COUNT && (
          <Notice
            tone="warning"
            message={`This workspace already has ${MAX_MEMBER_COUNT} members. Nobody can join until someone leaves.`}
          />
        )}
        <Card>
          {isLoadingError && (
            <LoadErrorRow subject="the codes" onRetry={refetch} />
          )}
          {invites.map(invite => (
            <InviteRow
              key={invite.id}
              invite={invite}
              workspaceName={workspace.name}
            />
          ))}
          <ListRow
            title="New invite code"
            leading={<IconTile icon="add" />}
            trailing={
              createInvite.isPending && (
                <ActivityIndicator aria-label="Creating" />
              )
            }
            minHeight={64}
            onPress={() => !createInvite.isPending && createInvite.mutate()}
          />
        </Card>
      </View>
    </>
  );
}

function InviteRow({
  invite,
  workspaceName,
}: {
  invite: Schemas['Invite'];
  workspaceName: string;
}) {
  const { serverUrl, shareText } = useServices();
  const copyText = useCopyText();
  const revokeInvite = useRevokeInvite();
  const code = `${invite.code.slice(0, 4)}-${invite.code.slice(4)}`;

  async function shareCode() {
    const outcome = await shareText(
      `Join ${workspaceName} in Sheaf with the invite code ${code}: ${serverUrl}/app/join/${code}`,
    );
    if (outcome === 'copied') {
      showToast('Invitation copied');
    }
  }

  return (
    <ListRow
      title={code}
      subtitle={`Works until ${dayjs(invite.expiresAt).format('MMM D')}`}
      leading={<IconTile icon="ticket-outline" />}
      trailing={
        <View style={settingsStyles.rowButtons}>
          <IconButton
            icon="share-outline"
            label={`Share ${code}`}
            variant="plain"
            onPress={shareCode}
          />
          <MenuButton
            label={`Options for ${code}`}
            variant="plain"
            actions={[
              {
                label: 'Copy code',
                icon: 'copy-outline',
                onPress: () => copyText(code, 'Invite code copied'),
              },
              {
                label: 'Revoke',
                icon: 'close-circle-outline',
                isDestructive: true,
                onPress: () => revokeInvite.mutate(invite.id),
              },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
});
