import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import {
  ActivityIndicator,
  type NativeScrollEvent,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {
  useDeleteMessage,
  type useMessages,
  useToggleMessageReaction,
} from '../../api/messages';
import type { Message } from '../../api/messageWindow';
import { IconButton } from '../../components/IconButton';
import { formatClockTime } from '../../formatting/formatTime';
import { gutters } from '../../theme/layout';
import { MessageActionsSheet } from '../conversation/MessageActionsSheet';
import { MessageListRow } from './MessageListRow';
import type { MessageRow } from './messageRows';
import { useMessageAuthor } from './roomLabels';

/** A row this close to the end is visible when the list starts at the bottom. */
const BOTTOM_ROW_COUNT = 3;
const AUTOSCROLL_THRESHOLD = 0.2;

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
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const getAuthor = useMessageAuthor();
  const toggleReaction = useToggleMessageReaction(roomId);
  const deleteMessage = useDeleteMessage();
  const [initialIndex] = useState(() =>
    findInitialIndex(rows, targetMessageId),
  );
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedRow = rows.find(
    row => row.key === selectedKey && !row.message.deletedAt,
  );
  const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: true });

  const lastRow = rows[rows.length - 1];
  const newestPendingKey =
    lastRow.outboxEntry?.status === 'pending' ? lastRow.key : undefined;
  useEffect(() => {
    if (newestPendingKey) {
      scrollToEnd();
    }
  }, [newestPendingKey]);

  function trackScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent) {
    setIsFarFromEnd(
      contentSize.height - contentOffset.y > 2 * layoutMeasurement.height,
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => (row.isOwn ? 'own' : 'other')}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: initialIndex === undefined,
          // Following the end of a history window would load every newer page.
          autoscrollToBottomThreshold: onShowLatest
            ? undefined
            : AUTOSCROLL_THRESHOLD,
          animateAutoScrollToBottom: false,
        }}
        // In a browser, `on-drag` also blurs the composer when a new message scrolls the list.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={styles.content}
        onStartReached={paging.loadOlder}
        onStartReachedThreshold={1}
        onEndReached={paging.loadNewer}
        onEndReachedThreshold={1}
        onScroll={event => trackScroll(event.nativeEvent)}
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
            onPress={onShowLatest ?? scrollToEnd}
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
