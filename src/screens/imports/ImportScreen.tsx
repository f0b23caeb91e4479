import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Introduction } from '../../components/Introduction';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconTile } from '../../components/Tile';
import { showToast } from '../../components/Toast';
import { useBottomInset } from '../../components/useBottomInset';
import { useCurrentWorkspace } from '../../hooks/useCurrentWorkspace';
import { useGoBack } from '../../hooks/useGoBack';
import type { PickedFile } from '../../services/FilePicker';
import { useServices } from '../../services/ServicesContext';
import { AdminOnlyState } from '../settings/AdminOnlyState';
import { importStyles } from './importStyles';
import { JobSections } from './JobSections';
import { UploadStep } from './UploadStep';

export function ImportScreen() {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const workspace = useCurrentWorkspace();
  const { filePicker } = useServices();
  const [file, setFile] = useState<PickedFile>();

  function pickFile() {
    filePicker.pickFile().then(
      pickedFile => pickedFile && setFile(pickedFile),
      () => showToast('Couldn’t open that file. Try another one.'),
    );
  }

  if (file) {
    return (
      <UploadStep
        key={file.uri}
        file={file}
        onPickFile={pickFile}
        onBack={() => setFile(undefined)}
        onStarted={jobId => {
          navigation.navigate('ImportJob', { jobId });
          setFile(undefined);
        }}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title="Import" onBack={goBack} />}>
      {workspace?.role === 'member' ? (
        <AdminOnlyState task="bring your work over" />
      ) : (
        <Sources onPickFile={pickFile} />
      )}
    </Screen>
  );
}

function Sources({ onPickFile }: { onPickFile(): void }) {
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      contentContainerStyle={[importStyles.content, { paddingBottom }]}
    >
      <Introduction
        icon="download-outline"
        tone="document"
        title="Bring your work with you"
        message="Move docs, sheets and folders over from Quip or your files, on any plan."
        style={styles.introduction}
      />
      <Card>
        <ListRow
          title="Upload an export"
          subtitle="A .zip, or one doc or sheet"
          leading={<IconTile icon="archive-outline" />}
          minHeight={76}
          hasChevron
          onPress={onPickFile}
        />
        <ListRow
          title="Connect your account"
          subtitle="We fetch it all from Quip"
          leading={<IconTile icon="link" />}
          minHeight={76}
          hasChevron
          onPress={() => navigation.navigate('ConnectAccount')}
        />
      </Card>
      <JobSections />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ introduction: { paddingBottom: 24 } });
