import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { MenuPressable } from '../../components/MenuPressable';
import { Text } from '../../components/Text';
import { formatClockTime, formatDay } from '../../formatting/formatTime';
import { gutters, radii } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { TaskStatuses } from '../agents/TaskStatuses';
import { MessageBody } from '../conversation/MessageBody';
import { MessageLayout } from '../conversation/MessageLayout';
import { ReactionBar } from '../conversation/ReactionBar';
import { AttachedItemCard } from './AttachedItemCard';
import type { MessageRow } from './messageRows';
import { OutboxStatus } from './OutboxStatus';
import { useMessageAuthor } from './roomLabels';

const HIGHLIGHT_DURATION_MS = 1200;

interface MessageListRowProps {
  row: MessageRow;
  isTarget: boolean;
  onOpenActions(): void;
  onToggleReaction(emoji: string): void;
}

export function MessageListRow({
  row,
  isTarget,
  onOpenActions,
  onToggleReaction,
}: MessageListRowProps) {
  const styles = useStyles(createStyles);
  const getAuthor = useMessageAuthor();
  const { message, outboxEntry, isOwn } = row;
  const body = (
    <MessageBody
      body={message.body}
      isEdited={message.editedAt !== null}
      isInBubble={isOwn}
    />
  );
  const content = message.deletedAt ? (
    <Text variant="secondary" color="textMetadata">
      This message was deleted
    </Text>
  ) : (
    <>
      {isOwn ? <View style={styles.bubble}>{body}</View> : body}
      {message.itemRef && (
        <View style={[styles.attachment, isOwn && styles.ownAttachment]}>
          <AttachedItemCard itemId={message.itemRef} />
        </View>
      )}
      {/* The key closes the bar's emoji sheet when the list recycles this row. */}
      <ReactionBar
        key={row.key}
        reactions={message.reactions}
        isAlignedRight={isOwn}
        onToggle={onToggleReaction}
      />
      {outboxEntry && <OutboxStatus entry={outboxEntry} />}
      {isOwn && !outboxEntry && (
        <TaskStatuses targetId={message.id} body={message.body} />
      )}
    </>
  );
  const layout = isOwn ? (
    <View style={styles.ownContent}>{content}</View>
  ) : (
    <MessageLayout
      author={getAuthor(message)}
      timeLabel={formatClockTime(message.createdAt)}
      isImported={message.importedAuthorName !== null}
      isContinuation={row.isContinuation}
    >
      {content}
    </MessageLayout>
  );
  const rowStyle = [styles.message, !row.isContinuation && styles.groupStart];

  return (
    <View>
      {row.isFirstOfDay && (
        <Text
          variant="caption"
          color="textMetadata"
          isCentered
          style={styles.dayLabel}
        >
          {formatDay(message.createdAt)}
        </Text>
      )}
      {row.isFirstUnread && (
        <View style={styles.unreadDivider}>
          <View style={styles.unreadRule} />
          <Text variant="caption" color="document">
            New messages
          </Text>
          <View style={styles.unreadRule} />
        </View>
      )}
      {outboxEntry || message.deletedAt ? (
        <View role="article" style={rowStyle}>
          {layout}
        </View>
      ) : (
        // Not one accessibility element, so that its links, card and reactions stay reachable.
        <MenuPressable
          role="article"
          accessible={false}
          onPress={onOpenActions}
          onOpenMenu={onOpenActions}
          style={rowStyle}
        >
          {isTarget && <TargetHighlight />}
          {layout}
        </MenuPressable>
      )}
    </View>
  );
}

function TargetHighlight() {
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(1);
  useEffect(
    () =>
      opacity.set(
        withDelay(
          HIGHLIGHT_DURATION_MS,
          withTiming(0, { duration: HIGHLIGHT_DURATION_MS }),
          ReduceMotion.Never,
        ),
      ),
    [opacity],
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      testID="target-highlight"
      style={[styles.highlight, fadeStyle]}
    />
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    message: { paddingHorizontal: gutters.list, paddingVertical: 3 },
    groupStart: { marginTop: 8 },
    ownContent: { alignItems: 'flex-end' },
    bubble: {
      maxWidth: '85%',
      paddingVertical: 10,
      paddingHorizontal: 14,
      borderRadius: radii.card,
      borderBottomRightRadius: 6,
      borderCurve: 'continuous',
      backgroundColor: colors.ownMessage,
    },
    attachment: { maxWidth: 400, paddingTop: 6 },
    ownAttachment: { width: '85%' },
    dayLabel: { paddingTop: 12 },
    unreadDivider: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingTop: 10,
      paddingHorizontal: gutters.list,
    },
    unreadRule: {
      flex: 1,
      height: 1,
      opacity: 0.4,
      backgroundColor: colors.document,
    },
    highlight: {
      ...StyleSheet.absoluteFill,
      backgroundColor: colors.warningFill,
    },
  });
}
