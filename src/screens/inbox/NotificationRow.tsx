import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { decodeMentions } from '#content/mentions';
import {
  formatNotificationAction,
  formatNotificationSource,
} from '#content/notification-text';
import { type Notification, useMarkNotificationsRead } from '../../api/inbox';
import { getShortName, useParticipants } from '../../api/participants';
import { Avatar } from '../../components/Avatar';
import { ContextMenu } from '../../components/ContextMenu';
import { Icon, type IconName } from '../../components/Icon';
import { type MenuAnchor, MenuPressable } from '../../components/MenuPressable';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatRelativeTime } from '../../formatting/formatTime';
import { useOpenTarget } from '../../notifications/useOpenTarget';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/typography';

const KIND_ICONS: Record<Notification['kind'], IconName> = {
  mention: 'at',
  reply: 'arrow-undo-outline',
  share: 'share-outline',
  agent_edit: 'pencil',
};

export function NotificationRow({
  notification,
}: {
  notification: Notification;
}) {
  const styles = useStyles(createStyles);
  const openTarget = useOpenTarget();
  const { mutate: markRead } = useMarkNotificationsRead();
  // An item that is cached opens offline too, where an error about the read marker would only distract.
  const { mutate: markReadSilently } = useMarkNotificationsRead({
    isSilent: true,
  });
  const [menuAnchor, setMenuAnchor] = useState<MenuAnchor>();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isUnread = !notification.readAt;
  const readInput = {
    workspaceId: notification.workspaceId,
    notificationId: notification.id,
  };

  function openNotification() {
    if (isUnread) {
      markReadSilently(readInput);
    }
    openTarget(notification);
  }

  function handleSwipe() {
    swipeableRef.current?.close();
    markRead(readInput);
  }

  return (
    <>
      <Swipeable
        ref={swipeableRef}
        enabled={isUnread}
        overshootRight={false}
        renderRightActions={renderSwipeAction}
        onSwipeableOpen={handleSwipe}
      >
        <MenuPressable
          style={styles.row}
          onPress={openNotification}
          onOpenMenu={isUnread ? setMenuAnchor : undefined}
        >
          <NotificationContent notification={notification} />
        </MenuPressable>
      </Swipeable>
      {menuAnchor && (
        <ContextMenu
          anchor={menuAnchor}
          actions={[
            {
              label: 'Mark as read',
              icon: 'checkmark',
              onPress: () => markRead(readInput),
            },
          ]}
          onClose={() => setMenuAnchor(undefined)}
        />
      )}
    </>
  );
}

function renderSwipeAction() {
  return <SwipeAction />;
}

function SwipeAction() {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.swipeAction}>
      <Icon name="checkmark" color="document" />
      <Text variant="caption" color="document">
        Read
      </Text>
    </View>
  );
}

function NotificationContent({ notification }: { notification: Notification }) {
  const styles = useStyles(createStyles);
  const { getParticipant } = useParticipants();
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 4 : 2;
  const actor = getParticipant(notification.actorId);
  const excerpt = decodeMentions(notification.excerpt, id =>
    getShortName(getParticipant(id)),
  );
  return (
    <>
      <View style={styles.avatar}>
        <Avatar subject={actor} />
      </View>
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text numberOfLines={lineCount}>
            <Text style={styles.actorName}>{getShortName(actor)}</Text>{' '}
            {formatNotificationAction(notification)}
          </Text>
          {excerpt !== '' && (
            <Text
              variant="secondary"
              color="textSubtle"
              numberOfLines={lineCount}
            >
              {notification.kind === 'agent_edit' ? excerpt : `“${excerpt}”`}
            </Text>
          )}
          <View
            style={[styles.metadata, isLargeText && styles.wrappingMetadata]}
          >
            <Icon
              name={KIND_ICONS[notification.kind]}
              size={14}
              color="textMetadata"
            />
            <Text
              variant="caption"
              color="textMetadata"
              numberOfLines={1}
              style={styles.source}
            >
              {formatNotificationSource(notification)}
            </Text>
            <Text
              variant="caption"
              color="textMetadata"
              numberOfLines={1}
              style={isLargeText ? styles.timeLine : styles.time}
            >
              {!isLargeText && '· '}
              {formatRelativeTime(notification.createdAt)}
            </Text>
          </View>
        </View>
        {!notification.readAt && (
          <View role="img" aria-label="Unread" style={styles.unreadDot} />
        )}
      </View>
    </>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: 12,
      paddingLeft: 16,
      backgroundColor: colors.surface,
    },
    avatar: { paddingTop: 13 },
    body: {
      flex: 1,
      flexDirection: 'row',
      gap: 8,
      paddingVertical: 12,
      paddingRight: 16,
      borderTopWidth: 1,
      borderTopColor: colors.separator,
    },
    labels: { flex: 1, gap: 1 },
    actorName: { fontFamily: fonts.semiBold },
    metadata: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      paddingTop: 3,
    },
    wrappingMetadata: { flexWrap: 'wrap' },
    source: { flexShrink: 1, maxWidth: '90%' },
    time: { flexShrink: 0 },
    timeLine: { width: '100%' },
    unreadDot: {
      width: 10,
      height: 10,
      marginTop: 7,
      borderRadius: 5,
      backgroundColor: colors.document,
    },
    swipeAction: {
      width: 88,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.documentFill,
    },
  });
}
