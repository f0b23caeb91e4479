import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  type ImportJobSummary,
  isJobActive,
  useImportJobs,
} from '../../api/imports';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { IconTile } from '../../components/Tile';
import { formatDay } from '../../formatting/formatTime';
import type { Tone } from '../../theme/colors';
import { LoadErrorRow } from '../connection/LoadErrorRow';
import { formatJobProgress, formatSourceName } from './describeImport';

const STATUS_TILES: Record<
  ImportJobSummary['status'],
  { icon: IconName; tone?: Tone }
> = {
  queued: { icon: 'sync', tone: 'document' },
  running: { icon: 'sync', tone: 'document' },
  done: { icon: 'checkmark' },
  failed: { icon: 'alert-circle', tone: 'error' },
  cancelled: { icon: 'stop-circle-outline' },
};

export function JobSections() {
  const { data: jobs, isError, refetch } = useImportJobs();
  if (!jobs) {
    return (
      isError && (
        <>
          <SectionHeader title="Past imports" />
          <Card>
            <LoadErrorRow subject="past imports" onRetry={refetch} />
          </Card>
        </>
      )
    );
  }
  return (
    <>
      <JobSection title="In progress" jobs={jobs.filter(isJobActive)} />
      <JobSection
        title="Past imports"
        jobs={jobs.filter(job => !isJobActive(job))}
      />
    </>
  );
}

function JobSection({
  title,
  jobs,
}: {
  title: string;
  jobs: ImportJobSummary[];
}) {
  const navigation = useNavigation();
  return (
    jobs.length > 0 && (
      <View>
        <SectionHeader title={title} />
        <Card>
          {jobs.map(job => (
            <ListRow
              key={job.id}
              title={formatSourceName(job)}
              subtitle={describeJob(job)}
              leading={<IconTile {...STATUS_TILES[job.status]} />}
              hasChevron
              onPress={() =>
                navigation.navigate('ImportJob', { jobId: job.id })
              }
            />
          ))}
        </Card>
      </View>
    )
  );
}

function describeJob(job: ImportJobSummary): string {
  if (isJobActive(job)) {
    return formatJobProgress(job) ?? 'Getting ready';
  }
  const parts = [
    job.status === 'cancelled' && 'Cancelled',
    job.status === 'failed' && 'Stopped',
    `${job.imported.toLocaleString('en-US')} imported`,
    formatDay(job.createdAt),
  ];
  return parts.filter(Boolean).join(' · ');
}
