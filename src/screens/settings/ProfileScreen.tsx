import { useState } from 'react';
import { ScrollView } from 'react-native';
import { MAX_NAME_LENGTH } from '#content/limits';
import { describeError } from '../../api/errors';
import { useDeleteAccount, useUpdateDisplayName } from '../../api/users';
import { useWorkspaces } from '../../api/workspaces';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { useGoBack } from '../../hooks/useGoBack';
import { useCurrentUser } from '../../store/hooks';
import { ProfilePhoto } from './ProfilePhoto';
import { settingsStyles } from './settingsStyles';

export function ProfileScreen() {
  const user = useCurrentUser();
  const updateDisplayName = useUpdateDisplayName();
  const [openSheet, setOpenSheet] = useState<'name' | 'delete'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <Screen header={<ScreenHeader title="Profile" onBack={useGoBack()} />}>
      <ScrollView contentContainerStyle={settingsStyles.content}>
        <ProfilePhoto />
        <Card>
          <ListRow
            title="Name"
            subtitle={user.displayName}
            icon="person-outline"
            hasChevron
            onPress={() => setOpenSheet('name')}
          />
          <ListRow title="E-mail" subtitle={user.email} icon="mail-outline" />
        </Card>
        <Card style={settingsStyles.nextCard}>
          <ListRow
            title="Delete account"
            icon="trash-outline"
            color="error"
            onPress={() => setOpenSheet('delete')}
          />
        </Card>
      </ScrollView>
      {openSheet === 'name' && (
        <TextPromptSheet
          title="Change your name"
          label="Your name"
          submitLabel="Save"
          lengthLimit={MAX_NAME_LENGTH}
          initialValue={user.displayName}
          onSubmit={updateDisplayName.mutateAsync}
          describeError={describeError}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}

function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const deleteAccount = useDeleteAccount();
  const ownedNames =
    useWorkspaces()
      .data?.filter(({ role }) => role === 'owner')
      .map(({ name }) => name) ?? [];
  if (ownedNames.length > 0) {
    return (
      <BottomSheet title="Hand over first" onClose={onClose}>
        <Notice
          tone="warning"
          message={`You own ${ownedNames.join(', ')}. Transfer ownership in Plan & members, or delete the workspace. Then you can delete your account.`}
        />
        <Button label="Got it" onPress={onClose} />
      </BottomSheet>
    );
  }
  return (
    <ConfirmSheet
      title="Delete your account?"
      message="You leave every workspace. Your messages and edits stay, shown as “Former member”. This can’t be undone."
      confirmLabel="Delete account"
      isDestructive
      isPending={deleteAccount.isPending}
      onConfirm={deleteAccount.mutate}
      onClose={onClose}
    />
  );
}
