import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { getShortName, useParticipants } from '../../api/participants';
import { type Room, useRoom } from '../../api/rooms';
import { Avatar } from '../../components/Avatar';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import type { MenuAction } from '../../components/ContextMenu';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { MenuButton } from '../../components/MenuButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBottomInset } from '../../components/useBottomInset';
import { formatCount } from '../../formatting/formatCount';
import { useGoBack } from '../../hooks/useGoBack';
import { useSwitchToWorkspace } from '../../hooks/useSwitchToWorkspace';
import { useRoomIdentity } from './roomLabels';
import { RoomView } from './RoomView';
import { useRoomActions } from './useRoomActions';

const KEYBOARD_GAP = 8;

export function ChatRoomScreen({
  route: { params },
}: StaticScreenProps<{ roomId: string; messageId?: string }>) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const paddingBottom = useBottomInset();
  const room = useRoom(params.roomId);
  useSwitchToWorkspace(room?.workspaceId);
  const { name, partner } = useRoomIdentity(room);
  useEffect(() => navigation.setOptions({ title: name }), [navigation, name]);
  const isTeamRoom = room?.kind === 'team';
  const recipient = isTeamRoom ? `#${name}` : partner && getShortName(partner);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={KEYBOARD_GAP - paddingBottom}
      style={styles.fill}
    >
      <Screen
        header={
          <ScreenHeader
            title={isTeamRoom ? `# ${name}` : name}
            subtitle={room && describeRoom(room)}
            onBack={goBack}
            actions={room && <RoomMenu room={room} onLeft={goBack} />}
          />
        }
      >
        <View style={[styles.fill, { paddingBottom }]}>
          <RoomView
            key={`${params.roomId}/${params.messageId}`}
            roomId={params.roomId}
            targetMessageId={params.messageId}
            placeholder={recipient ? `Message ${recipient}` : 'Write a message'}
            emptyState={
              <EmptyState
                icon="chatbubbles-outline"
                title="No messages yet"
                message="Say hello to get things going."
              />
            }
          />
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

function describeRoom({ kind, memberIds, isMuted }: Room): string {
  const description = {
    team: formatCount(memberIds.length, 'member'),
    dm: 'Direct message',
    item: 'Side chat',
  }[kind];
  return isMuted ? `${description} · Muted` : description;
}

function RoomMenu({ room, onLeft }: { room: Room; onLeft(): void }) {
  const navigation = useNavigation();
  const { getParticipant } = useParticipants();
  const actions = useRoomActions(room, onLeft);
  const [isMemberListOpen, setIsMemberListOpen] = useState(false);
  const { itemId } = room;
  const firstAction: MenuAction = itemId
    ? {
        label: 'Open item',
        icon: 'open-outline',
        onPress: () => navigation.navigate('Item', { itemId }),
      }
    : {
        label: 'Members',
        icon: 'people-outline',
        onPress: () => setIsMemberListOpen(true),
      };
  const members = room.memberIds
    .map(getParticipant)
    .sort((left, right) => left.displayName.localeCompare(right.displayName));
  return (
    <>
      <MenuButton label="Chat options" actions={[firstAction, ...actions]} />
      {isMemberListOpen && (
        <BottomSheet
          title={formatCount(members.length, 'member')}
          onClose={() => setIsMemberListOpen(false)}
        >
          <Card>
            {members.map(member => (
              <ListRow
                key={member.id}
                leading={<Avatar subject={member} />}
                title={member.displayName}
                minHeight={64}
              />
            ))}
          </Card>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
