import { useState } from 'react';
import { View } from 'react-native';
import {
  type Membership,
  useRemoveMember,
  useSetMemberRole,
  useTransferOwnership,
} from '../../api/members';
import type { Workspace } from '../../api/types';
import { showUpgradeSheet } from '../../billing/showUpgradeSheet';
import { Avatar } from '../../components/Avatar';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { MenuAction } from '../../components/ContextMenu';
import { ListRow } from '../../components/ListRow';
import { MenuButton } from '../../components/MenuButton';
import { useCurrentUser } from '../../store/hooks';
import { settingsStyles } from './settingsStyles';

const ROLE_NAMES = { owner: 'Owner', admin: 'Admin', member: 'Member' };

interface MemberRowProps {
  member: Membership;
  workspace: Workspace;
}

export function MemberRow({ member, workspace }: MemberRowProps) {
  const { user, role } = member;
  const isCurrentUser = useCurrentUser().id === user.id;
  const name = user.displayName || user.email;
  return (
    <ListRow
      title={isCurrentUser ? `${name} (you)` : name}
      subtitle={ROLE_NAMES[role]}
      leading={<Avatar subject={{ ...user, displayName: name }} />}
      trailing={
        !isCurrentUser &&
        role !== 'owner' && (
          <MemberMenu member={member} workspace={workspace} name={name} />
        )
      }
    />
  );
}

function MemberMenu({
  member,
  workspace,
  name,
}: MemberRowProps & { name: string }) {
  const [openSheet, setOpenSheet] = useState<'transfer' | 'remove'>();
  const setRole = useSetMemberRole(member);
  const transferOwnership = useTransferOwnership(member);
  const removeMember = useRemoveMember(member);
  const closeSheet = () => setOpenSheet(undefined);
  const otherRole = member.role === 'admin' ? 'member' : 'admin';
  const transferAction: MenuAction = {
    label: 'Transfer ownership',
    icon: 'key-outline',
    onPress: () => setOpenSheet('transfer'),
  };
  const actions: MenuAction[] = [
    {
      label: `Make ${otherRole}`,
      icon: 'shield-checkmark-outline',
      onPress: () =>
        workspace.plan === 'business'
          ? setRole.mutate(otherRole)
          : showUpgradeSheet('adminControls'),
    },
    ...(workspace.role === 'owner' ? [transferAction] : []),
    {
      label: 'Remove',
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('remove'),
    },
  ];
  return (
    <View style={settingsStyles.rowButtons}>
      <MenuButton
        label={`Options for ${name}`}
        variant="plain"
        actions={actions}
      />
      {openSheet === 'transfer' && (
        <ConfirmSheet
          title={`Make ${name} the owner?`}
          message={`You become an admin. Only ${member.user.email} can hand the workspace back.`}
          confirmLabel="Transfer ownership"
          isPending={transferOwnership.isPending}
          onConfirm={() =>
            transferOwnership.mutate(undefined, { onSuccess: closeSheet })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'remove' && (
        <ConfirmSheet
          title={`Remove ${name}?`}
          message={`${member.user.email} loses access right away. Their work stays, and all open invite codes stop working.`}
          confirmLabel="Remove member"
          isDestructive
          isPending={removeMember.isPending}
          onConfirm={() =>
            removeMember.mutate(undefined, { onSuccess: closeSheet })
          }
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
