import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import type { ImportJob } from '../../api/imports';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScreenFooter } from '../../components/ScreenFooter';
import { SectionHeader } from '../../components/SectionHeader';
import { RecyclingList } from '../../lists/RecyclingList';
import { importStyles } from './importStyles';
import { JobCounts } from './JobCounts';
import { PlanLimitBanner } from './PlanLimitBanner';
import { ReportEntryRow } from './ReportEntryRow';
import { createReportRows, isOverPlanLimit } from './reportRows';

export function ImportReport({
  job,
  onOpenHome,
}: {
  job: ImportJob;
  onOpenHome(): void;
}) {
  const navigation = useNavigation();
  const rows = useMemo(() => createReportRows(job.report), [job.report]);
  const overLimitCount = job.report.filter(isOverPlanLimit).length;
  const hasImported = job.imported > 0;
  const openSources = () =>
    navigation.navigate('Import', undefined, { pop: true });
  return (
    <>
      <RecyclingList
        data={rows}
        getItemType={row => row.kind}
        contentContainerStyle={importStyles.content}
        ListHeaderComponent={
          <View style={importStyles.stack}>
            <JobCounts job={job} />
            <OutcomeNotice job={job} />
            {overLimitCount > 0 && (
              <PlanLimitBanner
                skippedCount={overLimitCount}
                onImportAgain={openSources}
              />
            )}
          </View>
        }
        renderItem={({ item: row }) =>
          row.kind === 'header' ? (
            <SectionHeader title={row.title} detail={row.detail} />
          ) : (
            <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
              <ReportEntryRow entry={row.entry} />
            </CardSegment>
          )
        }
      />
      <ScreenFooter>
        {hasImported && (
          <Button label="See imported items" onPress={onOpenHome} />
        )}
        {(!hasImported || job.status !== 'done') && (
          <Button
            label="Start another import"
            variant={hasImported ? 'outline' : 'primary'}
            onPress={openSources}
          />
        )}
      </ScreenFooter>
    </>
  );
}

function OutcomeNotice({
  job: { status, failureReason, report },
}: {
  job: ImportJob;
}) {
  if (status === 'failed') {
    return (
      <Notice
        tone="error"
        message={
          failureReason ??
          'The import stopped early. Import again to bring the rest.'
        }
      />
    );
  }
  if (status === 'cancelled') {
    return (
      <Notice
        tone="neutral"
        icon="stop-circle-outline"
        message="You cancelled this import. Import again to bring the rest, without duplicates."
      />
    );
  }
  return (
    report.length === 0 && (
      <Notice
        tone="neutral"
        icon="information-circle-outline"
        message="We found no docs, sheets or chats to import."
      />
    )
  );
}
