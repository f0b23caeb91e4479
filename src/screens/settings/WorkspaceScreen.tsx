import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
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
import { useAppDispatch, useCurrentUser } from '../../store/hooks';
import { workspaceSelected } from '../../store/preferencesSlice';
import { AgentsRow } from '../agents/AgentsRow';
import { ExportWorkspaceRow } from '../exports/ExportWorkspaceRow';
import { ImportRow } from '../imports/ImportRow';
import { PLAN_NAMES } from '../workspaces/planNames';
import { useSignOutPrompt } from '../workspaces/useSignOutPrompt';
import { AppearanceRow } from './AppearanceRow';
import { settingsStyles } from './settingsStyles';
import { WorkspaceMenu } from './WorkspaceMenu';

export function WorkspaceScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const workspace = useCurrentWorkspace();
  const { requestSignOut, signOutSheet } = useSignOutPrompt();
  return (
    <Screen
      header={
        <ScreenHeader
          title="Workspace"
          actions={workspace && <WorkspaceMenu workspace={workspace} />}
        />
      }
    >
      <ScrollView contentContainerStyle={settingsStyles.content}>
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
        <Card style={settingsStyles.nextCard}>
          {workspace && workspace.role !== 'member' && (
            <>
              <ListRow
                title="Plan & members"
                icon="people-outline"
                value={String(workspace.memberCount)}
                hasChevron
                onPress={() => navigation.navigate('PlanMembers')}
              />
              <AgentsRow />
              <ImportRow />
              <ExportWorkspaceRow workspace={workspace} />
            </>
          )}
          <ListRow
            title="Trash"
            icon="trash-outline"
            hasChevron
            onPress={() => navigation.navigate('Trash')}
          />
        </Card>
        <SectionHeader title="Your account" />
        <Card>
          <ListRow
            title={user.displayName}
            subtitle={user.email}
            leading={<Avatar subject={user} />}
            hasChevron
            onPress={() => navigation.navigate('Profile')}
          />
        </Card>
        <Card style={settingsStyles.nextCard}>
          <ListRow
            title="Passkey"
            icon="finger-print"
            value={user.passkeyEnabled ? 'On' : 'Off'}
            hasChevron
            onPress={() => navigation.navigate('Passkeys')}
          />
          <AppearanceRow />
          <ListRow
            title="Sign out"
            icon="log-out-outline"
            onPress={requestSignOut}
          />
        </Card>
      </ScrollView>
      {signOutSheet}
    </Screen>
  );
}
