import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useParticipants } from '../../api/participants';
import { hasReacted, type ReactionGroup } from '../../api/reactions';
import { Avatar, type AvatarSubject } from '../../components/Avatar';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../store/hooks';
import { radii, TAP_TARGET_SIZE } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { EmojiSheet } from './EmojiSheet';
import { MessageBody } from './MessageBody';
import { MessageLayout } from './MessageLayout';
import { useCopyBody } from './useCopyBody';

const QUICK_EMOJIS = ['👍', '❤️', '🎉', '😂', '👀'];

interface MessageActionsSheetProps {
  kind: 'message' | 'comment';
  author: AvatarSubject;
  timeLabel: string;
  body: string;
  reactions: ReactionGroup[];
  onToggleReaction(emoji: string): void;
  /** Give these two to the author only. `onDelete` runs after a confirmation. */
  onEdit?(): void;
  onDelete?(): void;
  onClose(): void;
}

/** What a long press on a message or comment opens. */
export function MessageActionsSheet({
  kind,
  author,
  timeLabel,
  body,
  reactions,
  onToggleReaction,
  onEdit,
  onDelete,
  onClose,
}: MessageActionsSheetProps) {
  const styles = useStyles(createStyles);
  const user = useCurrentUser();
  const copyBody = useCopyBody();
  const [view, setView] = useState<
    'actions' | 'emojis' | 'reactors' | 'delete'
  >('actions');
  const reactorCount = listReactorIds(reactions).length;

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  if (view === 'emojis') {
    return <EmojiSheet onSelect={onToggleReaction} onClose={onClose} />;
  }
  if (view === 'reactors') {
    return <ReactorsSheet reactions={reactions} onClose={onClose} />;
  }
  if (view === 'delete' && onDelete) {
    return (
      <ConfirmSheet
        title={`Delete this ${kind}?`}
        message="It’s removed for everyone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => closeAndRun(onDelete)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={kind === 'message' ? 'Message' : 'Comment'}
      onClose={onClose}
    >
      <Card style={styles.preview}>
        <MessageLayout author={author} timeLabel={timeLabel}>
          <MessageBody body={body} numberOfLines={3} />
        </MessageLayout>
      </Card>
      <View style={styles.emojiRow}>
        {QUICK_EMOJIS.map(emoji => {
          const isSelected = hasReacted(reactions, emoji, user.id);
          return (
            <ScalePressable
              key={emoji}
              aria-label={
                isSelected ? `Remove ${emoji}` : `React with ${emoji}`
              }
              onPress={() => closeAndRun(() => onToggleReaction(emoji))}
              style={[
                styles.emojiButton,
                isSelected && styles.selectedEmojiButton,
              ]}
            >
              <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
              </Text>
            </ScalePressable>
          );
        })}
        <IconButton
          icon="add"
          label="More emoji"
          onPress={() => setView('emojis')}
        />
      </View>
      <Card>
        <ListRow
          icon="copy-outline"
          title="Copy text"
          onPress={() => closeAndRun(() => copyBody(body))}
        />
        {reactorCount > 0 && (
          <ListRow
            icon="people-outline"
            title="See who reacted"
            value={String(reactorCount)}
            hasChevron
            onPress={() => setView('reactors')}
          />
        )}
        {onEdit && (
          <ListRow
            icon="pencil-outline"
            title="Edit"
            onPress={() => closeAndRun(onEdit)}
          />
        )}
        {onDelete && (
          <ListRow
            icon="trash-outline"
            title="Delete"
            color="error"
            onPress={() => setView('delete')}
          />
        )}
      </Card>
    </BottomSheet>
  );
}

function listReactorIds(reactions: ReactionGroup[]): string[] {
  return [...new Set(reactions.flatMap(group => group.userIds))];
}

function ReactorsSheet({
  reactions,
  onClose,
}: Pick<MessageActionsSheetProps, 'reactions' | 'onClose'>) {
  const { getParticipant } = useParticipants();
  const reactors = listReactorIds(reactions).map(getParticipant);
  return (
    <BottomSheet title="Reactions" onClose={onClose}>
      <Card>
        {reactors.map(reactor => (
          <ListRow
            key={reactor.id}
            leading={<Avatar subject={reactor} />}
            title={reactor.displayName}
            subtitle={reactions
              .filter(group => group.userIds.includes(reactor.id))
              .map(group => group.emoji)
              .join(' ')}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    preview: { padding: 14 },
    emojiRow: { flexDirection: 'row', justifyContent: 'space-between' },
    emojiButton: {
      width: TAP_TARGET_SIZE,
      height: TAP_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.capsule,
      backgroundColor: colors.surfaceElevated,
      ...shadows.floating,
    },
    selectedEmojiButton: {
      borderWidth: 1.5,
      borderColor: colors.document,
      backgroundColor: colors.documentFill,
    },
    emoji: { fontSize: 24, lineHeight: 30 },
  });
}
