import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/errors';
import { useMessages } from '../../api/messages';
import { getNewestSequence, type Message } from '../../api/messageWindow';
import { isRoomJoined, useRoom, useSetRoomMembership } from '../../api/rooms';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAppSelector, useCurrentUser } from '../../store/hooks';
import { selectOutboxEntries } from '../../store/outboxSlice';
import { gutters } from '../../theme/layout';
import { QueryLoadError } from '../connection/QueryLoadError';
import { MessageSkeletons } from './ChatSkeletons';
import { MessageList } from './MessageList';
import { buildMessageRows } from './messageRows';
import { RoomComposer } from './RoomComposer';
import { useRoomIdentity } from './roomLabels';
import { useReadMarker } from './useReadMarker';
import { useTyping } from './useTyping';

interface RoomViewProps {
  roomId: string;
  /** The list opens at this message and highlights it. */
  targetMessageId?: string;
  placeholder: string;
  emptyState: ReactNode;
  onSend?(body: string): void;
}

/** The messages and composer of a room, in its screen and in an item's side chat. */
export function RoomView({
  roomId,
  targetMessageId,
  placeholder,
  emptyState,
  onSend,
}: RoomViewProps) {
  const user = useCurrentUser();
  const room = useRoom(roomId);
  const { isPartnerRemoved } = useRoomIdentity(room);
  const setMembership = useSetRoomMembership();
  const [anchorMessageId, setAnchorMessageId] = useState(targetMessageId);
  const [editedMessage, setEditedMessage] = useState<Message>();
  const { window, error, refetch, ...paging } = useMessages(
    roomId,
    anchorMessageId,
  );
  const outboxEntries = useAppSelector(selectOutboxEntries);
  const isPreview = room !== undefined && !isRoomJoined(room, user.id);
  const readSequence = useReadMarker(
    roomId,
    isPreview ? undefined : room,
    window && getNewestSequence(window),
  );
  // A link to a message shows no unread divider, at which the list would otherwise open.
  const initialReadSequence = targetMessageId ? Infinity : readSequence;
  const { typingLabel, announceTyping } = useTyping(
    roomId,
    window !== undefined,
  );
  const isNotFound = hasErrorCode(error, 'not_found');
  const isBrowsingHistory =
    anchorMessageId !== undefined && (paging.hasNewer || !window);

  useEffect(() => {
    if (isNotFound) {
      setAnchorMessageId(undefined);
    }
  }, [isNotFound]);

  const rows = useMemo(
    () =>
      buildMessageRows({
        messages: window?.messages ?? [],
        outboxEntries: isBrowsingHistory
          ? []
          : outboxEntries.filter(entry => entry.roomId === roomId),
        userId: user.id,
        initialReadSequence,
      }),
    [
      window,
      isBrowsingHistory,
      outboxEntries,
      roomId,
      user.id,
      initialReadSequence,
    ],
  );
  const showLatestMessages = () => setAnchorMessageId(undefined);

  function renderStatus() {
    if (isNotFound) {
      return (
        <EmptyState
          icon="lock-closed-outline"
          title="No access"
          message="This chat was deleted, or isn’t shared with you."
        />
      );
    }
    if (window) {
      return emptyState;
    }
    return error ? (
      <QueryLoadError subject="this chat" onRetry={refetch} />
    ) : (
      <MessageSkeletons />
    );
  }

  function renderFooter() {
    if (isPartnerRemoved) {
      return (
        <View style={styles.footer}>
          <Notice
            tone="neutral"
            icon="person-remove-outline"
            message="This person has left the workspace, so they can’t get messages."
          />
        </View>
      );
    }
    if (isPreview) {
      return (
        <Button
          label="Join room"
          isPending={setMembership.isPending}
          onPress={() => setMembership.mutate({ roomId, isMember: true })}
          style={styles.footer}
        />
      );
    }
    return (
      <RoomComposer
        roomId={roomId}
        placeholder={placeholder}
        editedMessage={editedMessage}
        onEndEdit={() => setEditedMessage(undefined)}
        onType={announceTyping}
        onSend={body => {
          if (isBrowsingHistory) {
            showLatestMessages();
          }
          onSend?.(body);
        }}
      />
    );
  }

  return (
    <View style={styles.fill}>
      {rows.length > 0 && (window || error) ? (
        <MessageList
          key={anchorMessageId}
          roomId={roomId}
          rows={rows}
          targetMessageId={anchorMessageId}
          paging={paging}
          onShowLatest={isBrowsingHistory ? showLatestMessages : undefined}
          onEdit={setEditedMessage}
        />
      ) : (
        renderStatus()
      )}
      {typingLabel && (
        <Text
          variant="caption"
          color="textMetadata"
          numberOfLines={1}
          style={styles.typingLabel}
        >
          {typingLabel}
        </Text>
      )}
      {!isNotFound && renderFooter()}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { marginHorizontal: gutters.list, marginTop: 4 },
  typingLabel: { paddingHorizontal: gutters.form, paddingVertical: 2 },
});
