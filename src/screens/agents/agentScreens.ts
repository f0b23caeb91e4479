import { AgentActivityScreen } from './AgentActivityScreen';
import { AgentsScreen } from './AgentsScreen';

export const agentScreens = {
  Agents: { screen: AgentsScreen, linking: 'workspace/agents' },
  AgentActivity: {
    screen: AgentActivityScreen,
    linking: 'workspace/agents/:agentId',
    options: { title: 'Agent activity' },
  },
};
