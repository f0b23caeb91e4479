import { type CommentThread, useSetThreadResolved } from '../../api/comments';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useIsLargeText } from '../../components/useIsLargeText';

export function ResolveButton({
  thread: { id, itemId, resolved },
}: {
  thread: CommentThread;
}) {
  const { mutate: setResolved, isPending } = useSetThreadResolved(itemId);
  const action = {
    label: resolved ? 'Reopen' : 'Resolve',
    icon: resolved ? 'arrow-undo-outline' : 'checkmark',
    onPress: () => setResolved({ id, resolved: !resolved }),
  } as const;
  // A large label would leave the panel's title no room.
  return useIsLargeText() ? (
    <IconButton {...action} isDisabled={isPending} />
  ) : (
    <Button {...action} variant="outline" isSmall isPending={isPending} />
  );
}
