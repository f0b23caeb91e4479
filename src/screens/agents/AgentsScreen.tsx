import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAgents } from '../../api/agents';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useCurrentWorkspace } from '../../hooks/useCurrentWorkspace';
import { useGoBack } from '../../hooks/useGoBack';
import { CARD_GAP, gutters, HEADER_FADE_HEIGHT } from '../../theme/layout';
import { QueryLoadError } from '../connection/QueryLoadError';
import { AdminOnlyState } from '../settings/AdminOnlyState';
import { AddAgentSheet } from './AddAgentSheet';
import { AgentCard } from './AgentCard';
import { AgentTokenView } from './AgentTokenView';

export function AgentsScreen() {
  const goBack = useGoBack();
  const isMember = useCurrentWorkspace()?.role === 'member';
  const [isAdding, setIsAdding] = useState(false);
  // Not a route: a route's parameters reach the address bar and the browser's history.
  const [createdAgent, setCreatedAgent] = useState<Schemas['CreatedAgent']>();

  if (createdAgent) {
    return (
      <AgentTokenView
        {...createdAgent}
        onClose={() => setCreatedAgent(undefined)}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title="Agents" onBack={goBack} />}>
      {isMember ? (
        <AdminOnlyState task="connect an agent" />
      ) : (
        <AgentList onAddAgent={() => setIsAdding(true)} />
      )}
      {isAdding && (
        <AddAgentSheet
          onCreated={setCreatedAgent}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

function AgentList({ onAddAgent }: { onAddAgent(): void }) {
  const { data: agents, isError, refetch } = useAgents();
  const addButton = (
    <Button label="Add agent" icon="add" onPress={onAddAgent} />
  );
  if (!agents && isError) {
    return <QueryLoadError subject="your agents" onRetry={refetch} />;
  }
  if (agents?.length === 0) {
    return (
      <EmptyState
        icon="sparkles"
        tone="agent"
        title="No agents yet"
        message="Connect an AI agent to read and edit alongside your team."
      >
        {addButton}
      </EmptyState>
    );
  }
  const revokedAgents = agents?.filter(agent => agent.revokedAt) ?? [];
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Text color="textMetadata" style={styles.introduction}>
          Outside AI agents work in the same docs as your team. Every edit
          carries their name.
        </Text>
        {!agents && <SkeletonList rowCount={2} />}
        {agents
          ?.filter(agent => !agent.revokedAt)
          .map(agent => (
            <AgentCard key={agent.id} agent={agent} />
          ))}
        {revokedAgents.length > 0 && <SectionHeader title="Revoked" />}
        {revokedAgents.map(agent => (
          <AgentCard key={agent.id} agent={agent} />
        ))}
      </ScrollView>
      <ScreenFooter>{addButton}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: CARD_GAP,
    padding: gutters.list,
    paddingTop: HEADER_FADE_HEIGHT,
  },
  introduction: { paddingHorizontal: 4 },
});
