import { ScrollView, StyleSheet } from 'react-native';
import { useCreateInvite } from '../../api/workspaces';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { WorkspaceTile } from '../../components/Tile';
import { useCurrentWorkspace } from '../../hooks/useCurrentWorkspace';
import { useSignOut } from '../../session/useSignOut';
import {
  useAppDispatch,
  useCurrentUser,
  useWorkspaceId,
} from '../../store/hooks';
import { workspaceSelected } from '../../store/preferencesSlice';
import { CARD_GAP, gutters, LIST_BOTTOM_PADDING } from '../../theme/layout';
import { PLAN_NAMES } from '../workspaces/planNames';
import { InviteCodeSheet } from './InviteCodeSheet';

export function WorkspaceScreen() {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const workspace = useCurrentWorkspace();
  const createInvite = useCreateInvite(useWorkspaceId());
  const signOut = useSignOut();
  return (
    <Screen header={<ScreenHeader title="Workspace" />}>
      <ScrollView contentContainerStyle={styles.content}>
        {workspace ? (
          <Card>
            <ListRow
              title={workspace.name}
              subtitle={`${PLAN_NAMES[workspace.plan]} plan`}
              leading={
                <WorkspaceTile name={workspace.name} isCurrent size={56} />
              }
              trailing={
                <Button
                  label="Switch"
                  variant="tonal"
                  isSmall
                  onPress={() => dispatch(workspaceSelected(null))}
                />
              }
              minHeight={88}
            />
          </Card>
        ) : (
          <SkeletonList rowCount={1} />
        )}
        {workspace && workspace.role !== 'member' && (
          <Card style={styles.nextCard}>
            <ListRow
              title="Invite teammates"
              icon="person-add-outline"
              hasChevron
              onPress={createInvite.mutate}
            />
          </Card>
        )}
        <SectionHeader title="Your account" />
        <Card>
          <ListRow
            title={user.displayName}
            subtitle={user.email}
            leading={<Avatar subject={user} />}
          />
        </Card>
        <Card style={styles.nextCard}>
          <ListRow
            title="Sign out"
            icon="log-out-outline"
            onPress={signOut.mutate}
          />
        </Card>
      </ScrollView>
      {createInvite.data && (
        <InviteCodeSheet
          code={createInvite.data.code}
          onClose={createInvite.reset}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: 4,
    paddingHorizontal: gutters.list,
    paddingBottom: LIST_BOTTOM_PADDING,
  },
  nextCard: { marginTop: CARD_GAP },
});
