import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/client';
import { getShortName, useParticipants } from '../../api/participants';
import { getSharingQuery, useShareItem } from '../../api/sharing';
import type { Item } from '../../api/types';
import { showToast } from '../../components/Toast';

/** Returns a function to call with the ids just mentioned in `item`. It offers to share with those who can't open it. */
export function useOfferToShare(item: Item): (mentionedIds: string[]) => void {
  const isRestricted = item.visibility === 'restricted';
  const { data: sharing } = useQuery({
    ...getSharingQuery(useApi(), item.id),
    enabled: isRestricted,
  });
  const { participants } = useParticipants();
  const { mutate: shareItem } = useShareItem(item.id);

  return mentionedIds => {
    if (!isRestricted || !sharing) {
      return;
    }
    const readerIds = [item.createdBy, ...sharing.userIds];
    const members = participants.filter(
      ({ id, isAgent }) =>
        !isAgent && mentionedIds.includes(id) && !readerIds.includes(id),
    );
    if (members.length === 0) {
      return;
    }
    const names =
      members.length === 1
        ? getShortName(members[0])
        : `${members.length} people`;
    showToast(`${names} can’t open this yet.`, {
      label: 'Share',
      onPress: () =>
        shareItem(
          members.map(member => member.id),
          { onSuccess: () => showToast(`Shared with ${names}`) },
        ),
    });
  };
}
