import { StyleSheet, View } from 'react-native';
import { decodeMentions } from '#content/mentions';
import type { CommentThread } from '../../api/comments';
import { getShortName, useParticipants } from '../../api/participants';
import type { Item } from '../../api/types';
import { Card } from '../../components/Card';
import { MenuPressable } from '../../components/MenuPressable';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { EmptyState } from '../../components/EmptyState';
import { formatCount } from '../../formatting/formatCount';
import { RecyclingList } from '../../lists/RecyclingList';
import { gutters } from '../../theme/layout';
import { MessageLayout } from '../conversation/MessageLayout';
import { ThreadQuote } from './ThreadQuote';
import { useCommentHeader } from './useCommentHeader';

const EMPTY_MESSAGES = {
  doc: 'Select some text, then tap the comment button.',
  sheet: 'Select a cell, then tap the comment button.',
  deck: 'Select a slide, then tap the comment button.',
};

interface ThreadListProps {
  item: Item;
  threads: CommentThread[];
  detachedIds: Set<string>;
  isDrafting: boolean;
  onOpenThread(threadId: string): void;
}

/** Open threads, then resolved ones. */
export function ThreadList({
  item,
  threads,
  detachedIds,
  isDrafting,
  onOpenThread,
}: ThreadListProps) {
  if (threads.length === 0) {
    return (
      <EmptyState
        title="No comments yet"
        message={
          isDrafting
            ? 'Ask a question, or type @ to bring someone in.'
            : EMPTY_MESSAGES[item.type]
        }
      />
    );
  }
  const resolvedThreads = threads.filter(thread => thread.resolved);
  return (
    <RecyclingList
      data={[...threads.filter(thread => !thread.resolved), ...resolvedThreads]}
      keyExtractor={thread => thread.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      renderItem={({ item: thread }) => (
        <View style={styles.cardMargin}>
          {thread === resolvedThreads[0] && (
            <SectionHeader title="Resolved" count={resolvedThreads.length} />
          )}
          <Card>
            <MenuPressable
              style={styles.card}
              onPress={() => onOpenThread(thread.id)}
            >
              <ThreadQuote
                itemType={item.type}
                thread={thread}
                isDetached={detachedIds.has(thread.id)}
                numberOfLines={1}
              />
              <ThreadPreview thread={thread} />
            </MenuPressable>
          </Card>
        </View>
      )}
    />
  );
}

function ThreadPreview({ thread: { comments } }: { thread: CommentThread }) {
  const { getParticipant } = useParticipants();
  const header = useCommentHeader(comments[0]);
  return (
    <MessageLayout {...header}>
      <Text numberOfLines={2}>
        {decodeMentions(comments[0].body, id =>
          getShortName(getParticipant(id)),
        )}
      </Text>
      {comments.length > 1 && (
        <Text variant="label" color="document" style={styles.replyCount}>
          {formatCount(comments.length - 1, 'reply', 'replies')}
        </Text>
      )}
    </MessageLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutters.list },
  cardMargin: { paddingBottom: 10 },
  card: { padding: 14, gap: 10 },
  replyCount: { paddingTop: 4 },
});
