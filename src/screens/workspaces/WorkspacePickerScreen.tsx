import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useUnreadNotificationCounts } from '../../api/inbox';
import { useWorkspaces } from '../../api/workspaces';
import { CountBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { WorkspaceTile } from '../../components/Tile';
import { formatCount } from '../../formatting/formatCount';
import { useAppDispatch, useCurrentUser } from '../../store/hooks';
import { workspaceSelected } from '../../store/preferencesSlice';
import { gutters } from '../../theme/layout';
import { QueryLoadError } from '../connection/QueryLoadError';
import { PLAN_NAMES } from './planNames';
import { useSignOutPrompt } from './useSignOutPrompt';

export function WorkspacePickerScreen() {
  const navigation = useNavigation();
  const { requestSignOut, isSigningOut, signOutSheet } = useSignOutPrompt();
  const header = (
    <ScreenHeader
      actions={
        <Button
          label="Sign out"
          variant="outline"
          isSmall
          isPending={isSigningOut}
          onPress={requestSignOut}
        />
      }
    >
      <Logo size={36} />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <WorkspaceList />
      <ScreenFooter>
        <Button
          label="Create workspace"
          icon="add"
          onPress={() => navigation.navigate('CreateWorkspace')}
        />
        <Button
          label="Join with invite code"
          variant="outline"
          onPress={() => navigation.navigate('JoinWorkspace')}
        />
      </ScreenFooter>
      {signOutSheet}
    </Screen>
  );
}

function WorkspaceList() {
  const dispatch = useAppDispatch();
  const getUnreadCount = useUnreadNotificationCounts();
  const { email } = useCurrentUser();
  const { data: workspaces, isError, refetch } = useWorkspaces();
  if (!workspaces && isError) {
    return <QueryLoadError subject="your workspaces" onRetry={refetch} />;
  }
  if (workspaces?.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="A place for your team"
        message="Start a workspace, or join one with a code from a teammate."
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.introduction}>
        <Text variant="largeTitle" role="heading">
          Your workspaces
        </Text>
        <Text color="textMetadata">Signed in as {email}</Text>
      </View>
      {workspaces ? (
        <Card>
          {workspaces.map(({ id, name, plan, memberCount }, index) => (
            <ListRow
              key={id}
              title={name}
              subtitle={`${formatCount(memberCount, 'member')} · ${PLAN_NAMES[plan]} plan`}
              leading={<WorkspaceTile name={name} isCurrent={index === 0} />}
              trailing={
                getUnreadCount(id) > 0 && (
                  <CountBadge count={getUnreadCount(id)} />
                )
              }
              minHeight={80}
              hasChevron
              onPress={() => dispatch(workspaceSelected(id))}
            />
          ))}
        </Card>
      ) : (
        <SkeletonList rowCount={3} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutters.list },
  introduction: {
    paddingTop: 16,
    paddingBottom: 24,
    paddingHorizontal: 4,
    gap: 8,
  },
});
