import { useEffect, useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import {
  useDeleteMessage,
  type useMessages,
  useToggleMessageReaction,
} from '../../api/messages';
import type { Message } from '../../api/messageWindow';
import { IconButton } from '../../components/IconButton';
import { formatClockTime } from '../../formatting/formatTime';
import { RecyclingList } from '../../lists/RecyclingList';
import { gutters } from '../../theme/layout';
import { MessageActionsSheet } from '../conversation/MessageActionsSheet';
import { MessageListRow } from './MessageListRow';
import type { MessageRow } from './messageRows';
import { useMessageAuthor } from './roomLabels';
import { useEndFollowing } from './useEndFollowing';

/** A row this close to the end is visible when the list starts at the bottom. */
const BOTTOM_ROW_COUNT = 3;

interface MessageListProps {
  roomId: string;
  rows: MessageRow[];
  targetMessageId?: string;
  paging: Pick<
    ReturnType<typeof useMessages>,
    'isLoadingPage' | 'loadOlder' | 'loadNewer'
  >;
  /** Given while the rows do not reach the room's newest message. */
  onShowLatest?(): void;
  onEdit(message: Message): void;
}

export function MessageList({
  roomId,
  rows,
  targetMessageId,
  paging,
  onShowLatest,
  onEdit,
}: MessageListProps) {
  const {
    listRef,
    isFarFromEnd,
    followEnd,
    handleResize,
    handleLoad,
    handleScroll,
  } = useEndFollowing(rows.length, !onShowLatest);
  const getAuthor = useMessageAuthor();
  const toggleReaction = useToggleMessageReaction(roomId);
  const deleteMessage = useDeleteMessage();
  const [initialIndex] = useState(() =>
    findInitialIndex(rows, targetMessageId),
  );
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedRow = rows.find(
    row => row.key === selectedKey && !row.message.deletedAt,
  );

  const lastRow = rows[rows.length - 1];
  const newestPendingKey =
    lastRow.outboxEntry?.status === 'pending' ? lastRow.key : undefined;
  useEffect(() => {
    if (newestPendingKey) {
      followEnd();
    }
  }, [newestPendingKey, followEnd]);

  return (
    <View style={styles.container} onLayout={handleResize}>
      <RecyclingList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => (row.isOwn ? 'own' : 'other')}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: initialIndex === undefined,
        }}
        // In a browser, `on-drag` also blurs the composer when a new message scrolls the list.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={styles.content}
        onStartReached={paging.loadOlder}
        onStartReachedThreshold={1}
        onEndReached={paging.loadNewer}
        onEndReachedThreshold={1}
        onLoad={handleLoad}
        onScroll={handleScroll}
        onContentSizeChange={handleResize}
        renderItem={({ item: row }) => (
          <MessageListRow
            row={row}
            isTarget={row.message.id === targetMessageId}
            onOpenActions={() => setSelectedKey(row.key)}
            onToggleReaction={emoji => toggleReaction(row.message, emoji)}
          />
        )}
      />
      {paging.isLoadingPage && (
        <ActivityIndicator
          aria-label="Loading messages"
          style={styles.spinner}
        />
      )}
      {(isFarFromEnd || onShowLatest) && (
        <View style={styles.latestButton}>
          <IconButton
            icon="arrow-down"
            label="Go to the latest message"
            onPress={onShowLatest ?? followEnd}
          />
        </View>
      )}
      {selectedRow && (
        <MessageActionsSheet
          kind="message"
          author={getAuthor(selectedRow.message)}
          timeLabel={formatClockTime(selectedRow.message.createdAt)}
          body={selectedRow.message.body}
          reactions={selectedRow.message.reactions}
          onToggleReaction={emoji => toggleReaction(selectedRow.message, emoji)}
          onEdit={
            selectedRow.isOwn ? () => onEdit(selectedRow.message) : undefined
          }
          onDelete={
            selectedRow.isOwn
              ? () => deleteMessage.mutate(selectedRow.message.id)
              : undefined
          }
          onClose={() => setSelectedKey(undefined)}
        />
      )}
    </View>
  );
}

/** The row of the target or of the first unread message; undefined to start at the bottom. */
function findInitialIndex(
  rows: MessageRow[],
  targetMessageId: string | undefined,
): number | undefined {
  const index = rows.findIndex(row =>
    targetMessageId ? row.message.id === targetMessageId : row.isFirstUnread,
  );
  const isNearEnd =
    index >= rows.length - (targetMessageId ? 1 : BOTTOM_ROW_COUNT);
  return index < 0 || isNearEnd ? undefined : index;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: 8 },
  spinner: { position: 'absolute', top: 8, alignSelf: 'center' },
  latestButton: { position: 'absolute', right: gutters.list, bottom: 12 },
});
