import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { isJobActive, useImportJob } from '../../api/imports';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useGoBack } from '../../hooks/useGoBack';
import { QueryFallback } from '../connection/QueryFallback';
import { formatSourceName } from './describeImport';
import { ImportProgress } from './ImportProgress';
import { ImportReport } from './ImportReport';

export function ImportJobScreen({
  route,
}: StaticScreenProps<{ jobId: string }>) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const query = useImportJob(route.params.jobId);
  const job = query.data;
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
      {job ? (
        <ImportProgress job={job} onOpenHome={openHome} />
      ) : (
        <QueryFallback query={query} subject="this import" />
      )}
    </Screen>
  );
}
