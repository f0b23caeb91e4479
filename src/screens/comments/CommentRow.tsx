import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type Comment,
  useDeleteComment,
  useToggleCommentReaction,
} from '../../api/comments';
import { IconButton } from '../../components/IconButton';
import { MenuPressable } from '../../components/MenuPressable';
import { useCurrentUser } from '../../store/hooks';
import { gutters } from '../../theme/layout';
import { TaskStatuses } from '../agents/TaskStatuses';
import { MessageActionsSheet } from '../conversation/MessageActionsSheet';
import { MessageBody } from '../conversation/MessageBody';
import { MessageLayout } from '../conversation/MessageLayout';
import { ReactionBar } from '../conversation/ReactionBar';
import { useCommentHeader } from './useCommentHeader';

export function CommentRow({
  itemId,
  comment,
  onEdit,
}: {
  itemId: string;
  comment: Comment;
  onEdit(): void;
}) {
  const user = useCurrentUser();
  const header = useCommentHeader(comment);
  const toggleCommentReaction = useToggleCommentReaction(itemId);
  const { mutate: deleteComment } = useDeleteComment(itemId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOwn = comment.authorId === user.id && !header.isImported;
  const toggleReaction = (emoji: string) =>
    toggleCommentReaction(comment, emoji);
  return (
    <>
      <MenuPressable
        role="article"
        accessible={false}
        focusable={false}
        style={styles.row}
        onOpenMenu={() => setIsSheetOpen(true)}
      >
        <MessageLayout {...header}>
          <MessageBody
            body={comment.body}
            isEdited={comment.editedAt !== null}
          />
          {isOwn && <TaskStatuses targetId={comment.id} body={comment.body} />}
          <ReactionBar
            reactions={comment.reactions}
            onToggle={toggleReaction}
          />
        </MessageLayout>
        <View style={styles.menuButton}>
          <IconButton
            icon="ellipsis-horizontal"
            label="Comment actions"
            variant="plain"
            color="textMetadata"
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      </MenuPressable>
      {isSheetOpen && (
        <MessageActionsSheet
          kind="comment"
          author={header.author}
          timeLabel={header.timeLabel}
          body={comment.body}
          reactions={comment.reactions}
          onToggleReaction={toggleReaction}
          onEdit={isOwn ? onEdit : undefined}
          onDelete={isOwn ? () => deleteComment(comment) : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8, paddingLeft: gutters.document, paddingRight: 52 },
  menuButton: { position: 'absolute', top: 0, right: 8 },
});
