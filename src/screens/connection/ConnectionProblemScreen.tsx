import { useTransition } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Introduction } from '../../components/Introduction';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useAnnouncement } from '../../components/useAnnouncement';
import { sessionClosed } from '../../store/authSlice';
import {
  type ConnectionProblem,
  problemDismissed,
} from '../../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { workspaceSelected } from '../../store/preferencesSlice';
import { gutters, MAX_FORM_WIDTH } from '../../theme/layout';

const DESCRIPTIONS: Record<
  ConnectionProblem,
  { icon: IconName; title: string; message: string }
> = {
  noNetwork: {
    icon: 'wifi-outline',
    title: 'No network',
    message: 'Check Wi-Fi or mobile data, then try again.',
  },
  serverUnreachable: {
    icon: 'cloud-offline-outline',
    title: 'Server unreachable',
    message:
      'You’re online, but Sheaf didn’t answer after three tries. Your changes are safe on this device.',
  },
  sessionExpired: {
    icon: 'time-outline',
    title: 'Session expired',
    message:
      'Sign in again to carry on. Changes you haven’t synced are safe on this device.',
  },
  accountRefused: {
    icon: 'person-remove-outline',
    title: 'Account refused',
    message: 'This account can’t sign in. Try another e-mail address.',
  },
};

interface ConnectionProblemScreenProps {
  problem: ConnectionProblem;
  onRetry(): Promise<void>;
}

export function ConnectionProblemScreen({
  problem,
  onRetry,
}: ConnectionProblemScreenProps) {
  const { icon, title, message } = DESCRIPTIONS[problem];
  useAnnouncement(title);
  const isOutage = problem === 'noNetwork' || problem === 'serverUnreachable';
  return (
    <Screen>
      <View style={styles.column}>
        <ScrollView contentContainerStyle={styles.content}>
          <Introduction
            role="alert"
            icon={icon}
            tone={problem === 'accountRefused' ? 'error' : 'warning'}
            title={title}
            message={message}
          />
          {isOutage ? (
            <StatusCard hasNetwork={problem !== 'noNetwork'} />
          ) : (
            <AccountCard />
          )}
        </ScrollView>
        <ScreenFooter>
          {isOutage ? <RetryActions onRetry={onRetry} /> : <SignInAction />}
        </ScreenFooter>
      </View>
    </Screen>
  );
}

function StatusCard({ hasNetwork }: { hasNetwork: boolean }) {
  return (
    <Card>
      <ListRow
        icon="wifi"
        title="Your connection"
        trailing={
          hasNetwork ? (
            <Badge label="Working" tone="spreadsheet" icon="checkmark" />
          ) : (
            <Badge label="Offline" tone="error" icon="close" />
          )
        }
      />
      <ListRow
        icon="cloud-outline"
        title="Sheaf"
        trailing={
          hasNetwork ? (
            <Badge label="No answer" tone="error" icon="close" />
          ) : (
            <Badge label="Can’t check" />
          )
        }
      />
    </Card>
  );
}

function AccountCard() {
  const user = useAppSelector(state => state.auth.session?.user);
  return user?.displayName ? (
    <Card>
      <ListRow
        leading={<Avatar subject={user} />}
        title={user.displayName}
        subtitle={user.email}
      />
    </Card>
  ) : null;
}

function RetryActions({
  onRetry,
}: Pick<ConnectionProblemScreenProps, 'onRetry'>) {
  const dispatch = useAppDispatch();
  const hasCache = useAppSelector(state => state.connection.hasCache);
  const [isRetrying, startRetry] = useTransition();
  return (
    <>
      <Button
        label="Retry"
        icon="refresh"
        isPending={isRetrying}
        onPress={() => startRetry(onRetry)}
      />
      {hasCache && (
        <Button
          label="Keep working offline"
          variant="plain"
          onPress={() => dispatch(problemDismissed())}
        />
      )}
    </>
  );
}

function SignInAction() {
  const dispatch = useAppDispatch();
  function returnToSignIn() {
    dispatch(workspaceSelected(null));
    dispatch(sessionClosed());
  }
  return <Button label="Sign in again" onPress={returnToSignIn} />;
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: gutters.list,
    paddingBottom: 48,
    gap: 28,
  },
});
