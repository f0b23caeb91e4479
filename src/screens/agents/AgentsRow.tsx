import { useNavigation } from '@react-navigation/native';
import { useParticipants } from '../../api/participants';
import { ListRow } from '../../components/ListRow';

export function AgentsRow() {
  const navigation = useNavigation();
  const agentCount = useParticipants().participants.filter(
    ({ isAgent, isActive }) => isAgent && isActive,
  ).length;
  return (
    <ListRow
      title="Agents"
      icon="sparkles-outline"
      value={agentCount > 0 ? String(agentCount) : undefined}
      hasChevron
      onPress={() => navigation.navigate('Agents')}
    />
  );
}
