import { type CommentThread, useSetThreadResolved } from '../../api/comments';
import { Button } from '../../components/Button';

export function ResolveButton({
  thread: { id, itemId, resolved },
}: {
  thread: CommentThread;
}) {
  const { mutate: setResolved, isPending } = useSetThreadResolved(itemId);
  return (
    <Button
      label={resolved ? 'Reopen' : 'Resolve'}
      icon={resolved ? 'arrow-undo-outline' : 'checkmark'}
      variant="outline"
      isSmall
      isPending={isPending}
      onPress={() => setResolved({ id, resolved: !resolved })}
    />
  );
}
