import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Introduction } from '../../components/Introduction';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDismissHandler } from '../../components/useDismissHandler';
import { gutters } from '../../theme/layout';
import { AddPasskeyButton } from './AddPasskeyButton';

interface PasskeyOfferProps {
  isCompleting: boolean;
  /** Called after the user has added a passkey or declined. */
  onComplete(): void;
  onBack(): void;
}

export function PasskeyOffer({
  isCompleting,
  onComplete,
  onBack,
}: PasskeyOfferProps) {
  useDismissHandler(onBack);
  return (
    <Screen header={<ScreenHeader onBack={onBack} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <Introduction
          icon="finger-print"
          tone="document"
          title="Skip the code next time"
          message="Add a passkey and sign in with your face, fingerprint or screen lock."
        />
        <Card>
          <ListRow icon="flash-outline" title="Sign in with one tap" />
          <ListRow icon="lock-closed-outline" title="Nothing to remember" />
          <ListRow icon="mail-outline" title="E-mail codes still work" />
        </Card>
      </ScrollView>
      <ScreenFooter>
        <AddPasskeyButton onRegistered={onComplete} />
        <Button
          label="Not now"
          variant="plain"
          isPending={isCompleting}
          onPress={onComplete}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: gutters.list,
    gap: 28,
  },
});
