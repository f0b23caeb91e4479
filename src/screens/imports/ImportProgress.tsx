import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { type ImportJob, useCancelImport } from '../../api/imports';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { ScreenFooter } from '../../components/ScreenFooter';
import { Text } from '../../components/Text';
import {
  countProcessedEntries,
  formatJobProgress,
  formatSourceName,
} from './describeImport';
import { EntryTile } from './EntryTile';
import { importStyles } from './importStyles';
import { JobCounts } from './JobCounts';
import { ProgressRing } from './ProgressRing';
import { RateLimitNotice } from './RateLimitNotice';

export function ImportProgress({
  job,
  onOpenHome,
}: {
  job: ImportJob;
  onOpenHome(): void;
}) {
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const cancelImport = useCancelImport(job.id);
  const closeSheet = () => setIsConfirmingCancel(false);
  return (
    <>
      <ScrollView
        contentContainerStyle={[
          importStyles.content,
          importStyles.progressContent,
        ]}
      >
        <ProgressRing
          fraction={job.total ? countProcessedEntries(job) / job.total : 0}
          caption={formatJobProgress(job) ?? 'Getting ready'}
          title="Importing your work"
          sourceName={formatSourceName(job)}
        />
        <View style={importStyles.stack}>
          <JobCounts job={job} />
          {job.waitingUntil && (
            <RateLimitNotice waitingUntil={job.waitingUntil} />
          )}
          {!job.waitingUntil && job.current && (
            <Card>
              <ListRow
                title={job.current.title}
                subtitle="Importing now"
                leading={<EntryTile type={job.current.type} />}
              />
            </Card>
          )}
        </View>
        <Text
          variant="secondary"
          color="textMetadata"
          isCentered
          style={importStyles.bottomNote}
        >
          The import keeps going if you leave.
        </Text>
      </ScrollView>
      <ScreenFooter>
        <Button label="Back to Home" variant="outline" onPress={onOpenHome} />
        <Button
          label="Cancel import"
          variant="plain"
          isSmall
          onPress={() => setIsConfirmingCancel(true)}
        />
      </ScreenFooter>
      {isConfirmingCancel && (
        <ConfirmSheet
          title="Cancel this import?"
          message="What’s already imported stays. Import again later to bring the rest, without duplicates."
          confirmLabel="Stop importing"
          cancelLabel="Keep going"
          isDestructive
          isPending={cancelImport.isPending}
          onConfirm={() =>
            cancelImport.mutate(undefined, { onSettled: closeSheet })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
