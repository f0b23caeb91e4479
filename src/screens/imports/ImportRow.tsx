import { useNavigation } from '@react-navigation/native';
import { isJobActive, useImportJobs } from '../../api/imports';
import { ListRow } from '../../components/ListRow';

export function ImportRow() {
  const navigation = useNavigation();
  const { data: jobs } = useImportJobs();
  return (
    <ListRow
      title="Import"
      icon="download-outline"
      value={jobs?.some(isJobActive) ? 'In progress' : undefined}
      hasChevron
      onPress={() => navigation.navigate('Import')}
    />
  );
}
