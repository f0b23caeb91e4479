import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { truncateText } from '#content/text';
import { useSearch } from '../../api/search';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOffline } from '../../session/connectionHooks';
import { gutters, LIST_BOTTOM_PADDING } from '../../theme/layout';
import { QueryFallback } from '../connection/QueryFallback';
import { DocResultRow, MessageResultRow, PersonResultRow } from './ResultRows';
import { SearchField } from './SearchField';

const TYPING_DELAY_MS = 120;
const MAX_QUOTED_QUERY_LENGTH = 40;

export function SearchScreen() {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), TYPING_DELAY_MS);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen header={<SearchField value={text} onChange={setText} />}>
        <SearchContent query={query} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

function SearchContent({ query }: { query: string }) {
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Search needs a connection"
        message="You can still open your recent items from Home."
      />
    );
  }
  if (!query) {
    return (
      <EmptyState
        icon="search-outline"
        title="Search your workspace"
        message="Find docs, messages and people."
      />
    );
  }
  return <SearchResults query={query} />;
}

function SearchResults({ query }: { query: string }) {
  const search = useSearch(query);
  if (!search.data || search.isError) {
    return (
      <QueryFallback query={search} subject="the results" sectionTitle="Docs" />
    );
  }
  const { docs, messages, people } = search.data;
  if (docs.length + messages.length + people.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={`No results for “${truncateText(query, MAX_QUOTED_QUERY_LENGTH)}”`}
        message="Check the spelling or try fewer words."
      />
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <ResultGroup
        title="Docs"
        rows={docs.map(result => (
          <DocResultRow key={result.itemId} result={result} />
        ))}
      />
      <ResultGroup
        title="Messages"
        rows={messages.map(result => (
          <MessageResultRow key={result.messageId} result={result} />
        ))}
      />
      <ResultGroup
        title="People"
        rows={people.map(result => (
          <PersonResultRow key={result.userId} result={result} />
        ))}
      />
    </ScrollView>
  );
}

function ResultGroup({ title, rows }: { title: string; rows: ReactNode[] }) {
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} count={rows.length} />
      <Card role="group" aria-label={title}>
        {rows}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    paddingHorizontal: gutters.list,
    paddingBottom: LIST_BOTTOM_PADDING / 2,
  },
});
