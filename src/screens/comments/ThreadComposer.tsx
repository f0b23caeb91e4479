import {
  type Comment,
  type CommentThread,
  useCreateReply,
  useUpdateComment,
} from '../../api/comments';
import type { Item } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Composer } from '../conversation/Composer';
import { ComposerBanner } from '../conversation/ComposerBanner';
import { useDraft } from '../conversation/useDraft';
import { useCommentSubmit } from './useCommentSubmit';

export function ReplyComposer({
  item,
  thread,
  onSent,
}: {
  item: Item;
  thread: CommentThread;
  onSent(commentId: string): void;
}) {
  const { mutateAsync: createReply } = useCreateReply(thread);
  const draft = useDraft(`thread:${thread.id}`);
  const submitReply = useCommentSubmit(item, (body, id) =>
    createReply({ id, body }, { onSuccess: () => onSent(id) }),
  );
  return (
    <Composer
      {...draft}
      placeholder={thread.resolved ? 'Reply to reopen' : 'Reply'}
      onSubmit={submitReply}
    />
  );
}

export function EditComposer({
  item,
  comment,
  onDone,
}: {
  item: Item;
  comment: Comment;
  onDone(): void;
}) {
  const { mutateAsync: updateComment } = useUpdateComment(item.id);
  const submitEdit = useCommentSubmit(item, body =>
    updateComment({ id: comment.id, body }, { onSuccess: onDone }),
  );
  return (
    <Composer
      placeholder="Edit comment"
      initialBody={comment.body}
      submitLabel="Save"
      autoFocus
      banner={
        <ComposerBanner
          leading={<Icon name="pencil-outline" size={20} />}
          label="Editing comment"
          cancelLabel="Cancel editing"
          onCancel={onDone}
        />
      }
      onSubmit={submitEdit}
    />
  );
}
