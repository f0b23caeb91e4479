import { describeError } from '../../api/errors';
import type { Workspace } from '../../api/types';
import { useUpdateWorkspace } from '../../api/workspaces';
import { showUpgradeSheet } from '../../billing/showUpgradeSheet';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { showToast } from '../../components/Toast';
import { type Option, OptionRow } from './OptionRow';

const GUEST_LINK_OPTIONS: Option<Workspace['guestLinkPolicy']>[] = [
  {
    value: 'everyone',
    label: 'Everyone',
    description: 'Any member can create one',
  },
  {
    value: 'admins',
    label: 'Admins only',
    description: 'Only the owner and admins can',
  },
  {
    value: 'off',
    label: 'Off',
    description: 'Nothing is shared outside the team',
  },
];

export function AdminControlsSection({ workspace }: { workspace: Workspace }) {
  const updateWorkspace = useUpdateWorkspace(workspace.id);
  const upgradeProps = {
    trailing: <Badge label="Business" />,
    onPress: () => showUpgradeSheet('adminControls'),
  };
  return (
    <>
      <SectionHeader title="Admin controls" />
      {workspace.plan === 'business' ? (
        <Card>
          <OptionRow
            title="Guest links"
            icon="link-outline"
            options={GUEST_LINK_OPTIONS}
            value={workspace.guestLinkPolicy}
            onChange={guestLinkPolicy =>
              updateWorkspace.mutate(
                { guestLinkPolicy },
                { onError: error => showToast(describeError(error)) },
              )
            }
          />
        </Card>
      ) : (
        <Card>
          <ListRow
            title="Member roles"
            subtitle="Choose admins"
            icon="shield-checkmark-outline"
            {...upgradeProps}
          />
          <ListRow
            title="Guest links"
            subtitle="Set who can share"
            icon="link-outline"
            {...upgradeProps}
          />
        </Card>
      )}
    </>
  );
}
