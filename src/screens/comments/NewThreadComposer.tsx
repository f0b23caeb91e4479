import { useCreateThread } from '../../api/comments';
import type { Item } from '../../api/types';
import { Icon } from '../../components/Icon';
import { ITEM_TYPE_APPEARANCES } from '../../components/Tile';
import { Composer } from '../conversation/Composer';
import { ComposerBanner } from '../conversation/ComposerBanner';
import { useDraft } from '../conversation/useDraft';
import type { CommentAnchor } from '../item/itemEditor';
import { useCommentSubmit } from './useCommentSubmit';

interface NewThreadComposerProps {
  item: Item;
  /** Without it, the thread is on the whole item. */
  anchor: CommentAnchor | undefined;
  onRemoveAnchor(): void;
  onCreated(threadId: string): void;
}

export function NewThreadComposer({
  item,
  anchor,
  onRemoveAnchor,
  onCreated,
}: NewThreadComposerProps) {
  const { mutateAsync: createThread } = useCreateThread(item.id);
  const draft = useDraft(`new-thread:${item.id}`);
  // The callback does not run when the panel was closed during the request.
  const submitComment = useCommentSubmit(item, (body, id) =>
    createThread(
      { id, body, ...anchor },
      { onSuccess: thread => onCreated(thread.id) },
    ),
  );
  const itemNoun = ITEM_TYPE_APPEARANCES[item.type].label.toLowerCase();
  return (
    <Composer
      {...draft}
      placeholder={anchor ? 'Add a comment' : `Comment on this ${itemNoun}`}
      autoFocus={Boolean(anchor?.range)}
      banner={
        anchor && (
          <ComposerBanner
            leading={
              <Icon name="chatbox-ellipses-outline" size={20} color="warning" />
            }
            label={anchor.quote || 'Your selection'}
            cancelLabel={`Comment on the whole ${itemNoun} instead`}
            onCancel={onRemoveAnchor}
          />
        )
      }
      onSubmit={submitComment}
    />
  );
}
