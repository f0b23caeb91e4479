import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  type Notification,
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../api/inbox';
import { loadNextPage } from '../../api/loadNextPage';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsLargeText } from '../../components/useIsLargeText';
import { RecyclingList } from '../../lists/RecyclingList';
import {
  isPermissionTrigger,
  usePushRegistration,
} from '../../notifications/usePushRegistration';
import { useWorkspaceId } from '../../store/hooks';
import { gutters, LIST_BOTTOM_PADDING } from '../../theme/layout';
import { QueryFallback } from '../connection/QueryFallback';
import { NotificationRow } from './NotificationRow';

export function InboxScreen() {
  const workspaceId = useWorkspaceId();
  const isLargeText = useIsLargeText();
  const query = useNotifications();
  const notifications = query.data;
  const { mutate: markRead } = useMarkNotificationsRead();
  const { requestPermission } = usePushRegistration();

  // Covers a first mention or share that arrived while the app was closed.
  const hasPermissionTrigger = notifications?.some(isPermissionTrigger);
  useEffect(() => {
    if (hasPermissionTrigger) {
      requestPermission();
    }
  }, [hasPermissionTrigger, requestPermission]);

  const hasUnread = notifications?.some(({ readAt }) => !readAt);
  const markAllProps = {
    label: 'Mark all read',
    icon: 'checkmark-done',
    onPress: () => markRead({ workspaceId }),
  } as const;
  const markAllButton = isLargeText ? (
    <IconButton {...markAllProps} />
  ) : (
    <Button {...markAllProps} variant="outline" isSmall />
  );
  return (
    <Screen
      header={
        <ScreenHeader title="Inbox" actions={hasUnread && markAllButton} />
      }
    >
      {notifications ? (
        <NotificationList
          notifications={notifications}
          onEndReached={() => loadNextPage(query)}
        />
      ) : (
        <QueryFallback query={query} subject="your inbox" sectionTitle="New" />
      )}
    </Screen>
  );
}

function NotificationList({
  notifications,
  onEndReached,
}: {
  notifications: Notification[];
  onEndReached(): void;
}) {
  const unreadCount = useUnreadNotificationCount();
  if (notifications.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="spreadsheet"
        title="You’re all caught up"
        message="Mentions, replies, shares and agent edits will show up here."
      />
    );
  }
  return (
    <RecyclingList
      data={listSectionRows(notifications)}
      keyExtractor={row => row.notification.id}
      contentContainerStyle={styles.content}
      // A new notification must appear at the top instead of above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      renderItem={({ item: { notification, isFirst, isLast } }) => (
        <>
          {isFirst &&
            (notification.readAt ? (
              <SectionHeader title="Earlier" />
            ) : (
              <SectionHeader title="New" count={unreadCount || undefined} />
            ))}
          <CardSegment isFirst={isFirst} isLast={isLast}>
            <NotificationRow
              key={notification.id}
              notification={notification}
            />
          </CardSegment>
        </>
      )}
    />
  );
}

/** Sorts again, because a row that was just marked read is still at its position among the unread. */
function listSectionRows(notifications: Notification[]) {
  const sorted = [...notifications].sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
  );
  return [
    sorted.filter(row => !row.readAt),
    sorted.filter(row => row.readAt),
  ].flatMap(section =>
    section.map((notification, index) => ({
      notification,
      isFirst: index === 0,
      isLast: index === section.length - 1,
    })),
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: gutters.list,
    paddingBottom: LIST_BOTTOM_PADDING,
  },
});
