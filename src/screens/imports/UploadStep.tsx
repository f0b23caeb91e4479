import { useState } from 'react';
import { ScrollView } from 'react-native';
import { MAX_IMPORT_UPLOAD_BYTES } from '#content/limits';
import { describeError } from '../../api/errors';
import { type ImportVisibility, useUploadImport } from '../../api/imports';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import { useDismissHandler } from '../../components/useDismissHandler';
import type { PickedFile } from '../../services/FilePicker';
import {
  findFileProblem,
  formatByteCount,
  OVERSIZED_UPLOAD,
} from './describeImport';
import { importStyles } from './importStyles';
import { ProgressRing } from './ProgressRing';
import { VisibilityQuestion } from './VisibilityQuestion';

interface UploadStepProps {
  file: PickedFile;
  onPickFile(): void;
  onBack(): void;
  onStarted(jobId: string): void;
}

export function UploadStep({
  file,
  onPickFile,
  onBack,
  onStarted,
}: UploadStepProps) {
  const [visibility, setVisibility] = useState<ImportVisibility>();
  const { upload, sentFraction, cancelUpload } = useUploadImport();
  useDismissHandler(onBack);
  const header = <ScreenHeader title="Import" onBack={onBack} />;
  const size =
    file.byteCount === null ? undefined : formatByteCount(file.byteCount);
  const problem =
    (file.byteCount ?? 0) > MAX_IMPORT_UPLOAD_BYTES
      ? OVERSIZED_UPLOAD
      : findFileProblem(upload.error);

  if (problem) {
    return (
      <Screen header={header}>
        <EmptyState icon="alert-circle-outline" tone="error" {...problem}>
          <Button label="Choose another file" onPress={onPickFile} />
        </EmptyState>
      </Screen>
    );
  }
  if (upload.isPending) {
    return (
      <Screen header={header}>
        <ScrollView
          contentContainerStyle={[
            importStyles.content,
            importStyles.progressContent,
          ]}
        >
          <ProgressRing
            fraction={sentFraction}
            caption={size ? `of ${size}` : 'uploaded'}
            title="Uploading your file"
            sourceName={file.name}
          />
          <Text
            variant="secondary"
            color="textMetadata"
            isCentered
            style={importStyles.bottomNote}
          >
            Stay on this screen until the upload ends.
          </Text>
        </ScrollView>
        <ScreenFooter>
          <Button
            label="Cancel upload"
            variant="outline"
            onPress={cancelUpload}
          />
        </ScreenFooter>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ScrollView contentContainerStyle={importStyles.content}>
        <Card>
          <ListRow
            title={file.name}
            subtitle={size}
            leading={
              <IconTile icon="document-attach-outline" tone="document" />
            }
            trailing={
              <Button
                label="Change"
                variant="tonal"
                isSmall
                onPress={onPickFile}
              />
            }
            minHeight={76}
          />
        </Card>
        <VisibilityQuestion
          privacyNote="The “Private” folder of a Quip export stays private to you."
          visibility={visibility}
          onChange={setVisibility}
        />
      </ScrollView>
      <ScreenFooter>
        {upload.error && (
          <Notice tone="error" message={describeError(upload.error)} />
        )}
        <Button
          label="Start import"
          isDisabled={!visibility}
          onPress={() =>
            visibility &&
            upload.mutate(
              { file, visibility },
              { onSuccess: job => onStarted(job.id) },
            )
          }
        />
      </ScreenFooter>
    </Screen>
  );
}
