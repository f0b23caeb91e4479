import { ScrollView, View } from 'react-native';
import { MAX_MEMBER_COUNT } from '#content/limits';
import { useMembers } from '../../api/members';
import type { Workspace } from '../../api/types';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { useCurrentWorkspace } from '../../hooks/useCurrentWorkspace';
import { useGoBack } from '../../hooks/useGoBack';
import { QueryLoadError } from '../connection/QueryLoadError';
import { AdminControlsSection } from './AdminControlsSection';
import { AdminOnlyState } from './AdminOnlyState';
import { InvitesSection } from './InvitesSection';
import { MemberRow } from './MemberRow';
import { PlanCard } from './PlanCard';
import { settingsStyles } from './settingsStyles';

export function PlanMembersScreen() {
  const workspace = useCurrentWorkspace();
  return (
    <Screen
      header={
        <ScreenHeader
          title="Plan & members"
          subtitle={workspace?.name}
          onBack={useGoBack()}
        />
      }
    >
      {!workspace && (
        <View style={settingsStyles.content}>
          <SkeletonList />
        </View>
      )}
      {workspace?.role === 'member' && (
        <AdminOnlyState task="change the plan or invite people" />
      )}
      {workspace && workspace.role !== 'member' && (
        <AdminContent workspace={workspace} />
      )}
    </Screen>
  );
}

function AdminContent({ workspace }: { workspace: Workspace }) {
  const { data: members, isError, refetch } = useMembers();
  if (!members && isError) {
    return <QueryLoadError subject="the members" onRetry={refetch} />;
  }
  return (
    <ScrollView contentContainerStyle={settingsStyles.content}>
      <PlanCard workspace={workspace} />
      <SectionHeader
        title="Members"
        detail={`${workspace.memberCount} of ${MAX_MEMBER_COUNT}`}
      />
      {members ? (
        <Card>
          {members.map(member => (
            <MemberRow
              key={member.userId}
              member={member}
              workspace={workspace}
            />
          ))}
        </Card>
      ) : (
        <SkeletonList rowCount={3} />
      )}
      <InvitesSection workspace={workspace} />
      <AdminControlsSection workspace={workspace} />
    </ScrollView>
  );
}
