import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { View } from 'react-native';
import { isJobActive, useImportJob } from '../../api/imports';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/Skeleton';
import { useGoBack } from '../../hooks/useGoBack';
import { QueryLoadError } from '../connection/QueryLoadError';
import { formatSourceName } from './describeImport';
import { ImportProgress } from './ImportProgress';
import { ImportReport } from './ImportReport';
import { importStyles } from './importStyles';

export function ImportJobScreen({
  route,
}: StaticScreenProps<{ jobId: string }>) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { data: job, isError, refetch } = useImportJob(route.params.jobId);
  const openHome = () =>
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  if (job && !isJobActive(job)) {
    return (
      <Screen
        header={
          <ScreenHeader
            title="Import report"
            subtitle={formatSourceName(job)}
            onBack={goBack}
          />
        }
      >
        <ImportReport job={job} onOpenHome={openHome} />
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader title="Import" onBack={goBack} />}>
      {job && <ImportProgress job={job} onOpenHome={openHome} />}
      {!job && isError && (
        <QueryLoadError subject="this import" onRetry={refetch} />
      )}
      {!job && !isError && (
        <View style={importStyles.content}>
          <SkeletonList />
        </View>
      )}
    </Screen>
  );
}
