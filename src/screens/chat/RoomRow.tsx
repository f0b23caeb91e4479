import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { decodeMentions } from '#content/mentions';
import { getShortName, useParticipants } from '../../api/participants';
import type { Room } from '../../api/rooms';
import { Avatar } from '../../components/Avatar';
import { CountBadge } from '../../components/Badge';
import { ContextMenu } from '../../components/ContextMenu';
import { Icon } from '../../components/Icon';
import { type MenuAnchor, MenuPressable } from '../../components/MenuPressable';
import { Text } from '../../components/Text';
import { ItemTile } from '../../components/Tile';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useAppSelector, useCurrentUser } from '../../store/hooks';
import { radii } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { fonts, MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import {
  formatActivityTime,
  isOwnMessage,
  useMessageAuthor,
  useRoomIdentity,
} from './roomLabels';
import { TeamRoomTile } from './TeamRoomTile';
import { useRoomActions } from './useRoomActions';

export const ROOM_TILE_SIZE = 48;

export function RoomRow({
  room,
  hasSeparator,
}: {
  room: Room;
  hasSeparator: boolean;
}) {
  const styles = useStyles(createStyles);
  const lineCount = useIsLargeText() ? 2 : 1;
  const navigation = useNavigation();
  const { name, partner } = useRoomIdentity(room);
  const preview = useRoomPreview(room);
  const actions = useRoomActions(room);
  const [anchor, setAnchor] = useState<MenuAnchor>();
  const isUnread = room.unreadCount > 0 && !room.isMuted;
  const status = room.isMuted
    ? 'muted'
    : isUnread && `${room.unreadCount} unread`;

  const renderContent = (isSeparated: boolean) => (
    <View style={styles.row}>
      {partner && <Avatar subject={partner} size={ROOM_TILE_SIZE} />}
      {room.item && <ItemTile type={room.item.type} size={ROOM_TILE_SIZE} />}
      {room.kind === 'team' && <TeamRoomTile size={ROOM_TILE_SIZE} />}
      <View style={[styles.body, isSeparated && styles.separatedBody]}>
        <View style={styles.line}>
          <Text
            variant="rowTitle"
            numberOfLines={lineCount}
            style={[styles.label, isUnread && styles.unreadName]}
          >
            {name}
          </Text>
          {room.lastMessage && (
            <Text
              variant="caption"
              color="textMetadata"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {formatActivityTime(room.lastMessage.createdAt)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text
            variant="secondary"
            color={isUnread ? 'textSubtle' : 'textMetadata'}
            numberOfLines={lineCount}
            style={styles.label}
          >
            {preview}
          </Text>
          {room.isMuted && (
            <Icon
              name="notifications-off-outline"
              size={18}
              color="textMetadata"
            />
          )}
          {isUnread && <CountBadge count={room.unreadCount} />}
        </View>
      </View>
    </View>
  );
  return (
    <View style={styles.container}>
      <MenuPressable
        aria-label={[name, status, preview].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Room', { roomId: room.id })}
        onOpenMenu={setAnchor}
        style={styles.pressable}
      >
        {renderContent(hasSeparator)}
      </MenuPressable>
      {anchor && (
        <ContextMenu
          anchor={anchor}
          actions={actions}
          preview={
            <View style={[styles.pressable, styles.menuPreview]}>
              {renderContent(false)}
            </View>
          }
          onClose={() => setAnchor(undefined)}
        />
      )}
    </View>
  );
}

function useRoomPreview({ id, kind, lastMessage }: Room): string {
  const user = useCurrentUser();
  const { getParticipant } = useParticipants();
  const getAuthor = useMessageAuthor();
  const draft = useAppSelector(state => state.drafts[id]);
  const formatBody = (body: string) =>
    decodeMentions(body, mentionedId =>
      getShortName(getParticipant(mentionedId)),
    ).replace(/\s+/g, ' ');
  if (draft) {
    return `Draft: ${formatBody(draft)}`;
  }
  if (!lastMessage) {
    return 'No messages yet';
  }
  const text = formatBody(lastMessage.body);
  if (isOwnMessage(lastMessage, user.id)) {
    return `You: ${text}`;
  }
  return kind === 'dm'
    ? text
    : `${getShortName(getAuthor(lastMessage))}: ${text}`;
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { paddingHorizontal: 8 },
    pressable: { paddingHorizontal: 12, borderRadius: radii.card },
    menuPreview: { backgroundColor: colors.surfaceElevated },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    body: {
      flex: 1,
      minHeight: 72,
      paddingVertical: 10,
      justifyContent: 'center',
      gap: 2,
    },
    separatedBody: { borderTopWidth: 1, borderTopColor: colors.separator },
    line: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 8 },
    label: { flex: 1, minWidth: 0 },
    unreadName: { fontFamily: fonts.bold },
  });
}
