import { useState } from 'react';
import { ScrollView } from 'react-native';
import {
  type ImportVisibility,
  type QuipAccount,
  useStartAccountImport,
} from '../../api/imports';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { IconTile } from '../../components/Tile';
import { useDismissHandler } from '../../components/useDismissHandler';
import { formatCount } from '../../formatting/formatCount';
import { describeAccountError } from './describeImport';
import { importStyles } from './importStyles';
import { VisibilityQuestion } from './VisibilityQuestion';

interface FolderStepProps {
  account: QuipAccount;
  token: string;
  onBack(): void;
  onStarted(jobId: string): void;
}

export function FolderStep({
  account: { name, folders },
  token,
  onBack,
  onStarted,
}: FolderStepProps) {
  const allFolderIds = folders.map(folder => folder.id);
  const [folderIds, setFolderIds] = useState(allFolderIds);
  const [visibility, setVisibility] = useState<ImportVisibility>();
  const startImport = useStartAccountImport();
  useDismissHandler(onBack);
  const header = (
    <ScreenHeader
      title="Choose what to bring"
      subtitle={name}
      onBack={onBack}
    />
  );
  const areAllSelected = folderIds.length === folders.length;

  function toggleFolder(id: string) {
    setFolderIds(
      folderIds.includes(id)
        ? folderIds.filter(folderId => folderId !== id)
        : [...folderIds, id],
    );
  }

  if (folders.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="folder-open-outline"
          title="Nothing to import"
          message="This Quip account has no docs, sheets or chats."
        >
          <Button label="Use another token" onPress={onBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ScrollView contentContainerStyle={importStyles.content}>
        <VisibilityQuestion
          privacyNote="Whatever was private in Quip stays private to you."
          visibility={visibility}
          onChange={setVisibility}
        />
        <SectionHeader
          title="Folders"
          action={{
            label: areAllSelected ? 'Select none' : 'Select all',
            onPress: () => setFolderIds(areAllSelected ? [] : allFolderIds),
          }}
        />
        <Card>
          {folders.map(folder => (
            <ChoiceRow
              key={folder.id}
              role="checkbox"
              title={folder.name}
              subtitle={
                formatCount(folder.itemCount, 'item') +
                (folder.isPrivate ? ' · Only you' : '')
              }
              leading={
                <IconTile
                  icon={
                    folder.isPrivate ? 'lock-closed-outline' : 'folder-outline'
                  }
                />
              }
              isChecked={folderIds.includes(folder.id)}
              onPress={() => toggleFolder(folder.id)}
            />
          ))}
        </Card>
      </ScrollView>
      <ScreenFooter>
        {startImport.error && (
          <Notice
            tone="error"
            message={describeAccountError(startImport.error)}
          />
        )}
        <Button
          label="Start import"
          isDisabled={!visibility || folderIds.length === 0}
          isPending={startImport.isPending}
          onPress={() =>
            visibility &&
            startImport.mutate(
              { token, visibility, folderIds },
              { onSuccess: job => onStarted(job.id) },
            )
          }
        />
      </ScreenFooter>
    </Screen>
  );
}
