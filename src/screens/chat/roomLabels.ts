import dayjs from 'dayjs';
import type { Message } from '../../api/messageWindow';
import { useParticipants } from '../../api/participants';
import type { Room } from '../../api/rooms';
import type { Participant } from '../../api/types';
import { formatClockTime, formatDay } from '../../formatting/formatTime';
import { useCurrentUser } from '../../store/hooks';

type Authorship = Pick<Message, 'authorId' | 'importedAuthorName'>;

/** The name of a team room, the other member of a DM, or the title of an item. */
export function useRoomIdentity(room: Room | undefined): {
  name: string;
  partner?: Participant;
  isPartnerRemoved?: boolean;
} {
  const user = useCurrentUser();
  const { participants, getParticipant } = useParticipants();
  if (room?.kind !== 'dm') {
    return { name: room?.item?.title ?? room?.name ?? 'Chat' };
  }
  // A deleted account leaves no member id.
  const partner = getParticipant(
    room.memberIds.find(id => id !== user.id) ?? room.id,
  );
  return {
    name: partner.displayName,
    partner,
    isPartnerRemoved: participants.length > 0 && !partner.isActive,
  };
}

export function isOwnMessage(
  { authorId, importedAuthorName }: Authorship,
  userId: string,
): boolean {
  return authorId === userId && !importedAuthorName;
}

export function useMessageAuthor(): (message: Authorship) => Participant {
  const { getParticipant } = useParticipants();
  return ({ authorId, importedAuthorName }) =>
    importedAuthorName
      ? {
          id: importedAuthorName,
          displayName: importedAuthorName,
          avatarUrl: null,
          isAgent: false,
          isActive: false,
        }
      : getParticipant(authorId);
}

/** "9:38" today, "Mon" within a week, then a date. */
export function formatActivityTime(timestamp: string): string {
  const dayCount = dayjs()
    .startOf('day')
    .diff(dayjs(timestamp).startOf('day'), 'day');
  if (dayCount < 1) {
    return formatClockTime(timestamp);
  }
  return dayCount < 7 ? dayjs(timestamp).format('ddd') : formatDay(timestamp);
}
