import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { isRoomJoined, type Room, useRooms } from '../../api/rooms';
import { Button } from '../../components/Button';
import type { MenuAction } from '../../components/ContextMenu';
import { EmptyState } from '../../components/EmptyState';
import { MenuButton } from '../../components/MenuButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useCurrentUser } from '../../store/hooks';
import { gutters, LIST_BOTTOM_PADDING } from '../../theme/layout';
import { QueryFallback } from '../connection/QueryFallback';
import { RoomSkeletons } from './ChatSkeletons';
import { RoomRow } from './RoomRow';
import {
  BrowseRoomsSheet,
  NewMessageSheet,
  NewRoomSheet,
} from './StartChatSheets';
import { UnsentMessages } from './UnsentMessages';

const SECTION_TITLES = {
  team: 'Rooms',
  dm: 'Direct messages',
  item: 'Beside your work',
};
const SECTION_ORDER: Room['kind'][] = ['team', 'dm', 'item'];
const SHEETS = {
  newRoom: NewRoomSheet,
  newMessage: NewMessageSheet,
  browseRooms: BrowseRoomsSheet,
};

type SheetName = keyof typeof SHEETS;

export function ChatListScreen() {
  const [sheetName, setSheetName] = useState<SheetName>();
  const Sheet = sheetName && SHEETS[sheetName];
  const actions: MenuAction[] = [
    {
      label: 'New message',
      icon: 'chatbubble-outline',
      onPress: () => setSheetName('newMessage'),
    },
    {
      label: 'New room',
      icon: 'people-outline',
      onPress: () => setSheetName('newRoom'),
    },
    {
      label: 'Browse rooms',
      icon: 'compass-outline',
      onPress: () => setSheetName('browseRooms'),
    },
  ];

  return (
    <Screen
      header={
        <ScreenHeader
          title="Chat"
          actions={
            <MenuButton
              icon="create-outline"
              label="New conversation"
              actions={actions}
            />
          }
        />
      }
    >
      <RoomList onOpenSheet={setSheetName} />
      {Sheet && <Sheet onClose={() => setSheetName(undefined)} />}
    </Screen>
  );
}

function RoomList({ onOpenSheet }: { onOpenSheet(name: SheetName): void }) {
  const user = useCurrentUser();
  const query = useRooms();
  const rooms = query.data;
  if (!rooms) {
    return (
      <QueryFallback
        query={query}
        subject="your chats"
        sectionTitle={SECTION_TITLES.team}
        skeleton={<RoomSkeletons />}
      />
    );
  }
  const joinedRooms = SECTION_ORDER.flatMap(kind =>
    rooms.filter(room => room.kind === kind && isRoomJoined(room, user.id)),
  );
  const hasConversation =
    joinedRooms.length > 1 || joinedRooms.some(room => room.lastMessage);
  const browseAction = {
    label: 'Browse',
    onPress: () => onOpenSheet('browseRooms'),
  };
  return (
    <FlatList
      data={joinedRooms}
      keyExtractor={room => room.id}
      contentContainerStyle={styles.content}
      renderItem={({ item: room, index }) => {
        const isFirstOfKind = joinedRooms[index - 1]?.kind !== room.kind;
        return (
          <>
            {isFirstOfKind && (
              <View style={styles.gutter}>
                <SectionHeader
                  title={SECTION_TITLES[room.kind]}
                  action={room.kind === 'team' ? browseAction : undefined}
                />
              </View>
            )}
            <RoomRow room={room} hasSeparator={!isFirstOfKind} />
          </>
        );
      }}
      ListHeaderComponent={<UnsentMessages />}
      ListFooterComponent={
        hasConversation ? null : (
          <EmptyState
            icon="chatbubbles-outline"
            title="Start a conversation"
            message="Create a room for the team, or message someone directly."
          >
            <Button
              label="New room"
              icon="add"
              onPress={() => onOpenSheet('newRoom')}
            />
          </EmptyState>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: gutters.list },
  content: { paddingBottom: LIST_BOTTOM_PADDING },
});
