import dayjs from 'dayjs';
import type { Comment } from '../../api/comments';
import { useParticipants } from '../../api/participants';
import { formatClockTime, formatDay } from '../../formatting/formatTime';

/** The MessageLayout props of a comment. An imported one shows its original author. */
export function useCommentHeader({
  authorId,
  importedAuthorName,
  createdAt,
}: Comment) {
  const { getParticipant } = useParticipants();
  return {
    author:
      importedAuthorName === null
        ? getParticipant(authorId)
        : { id: importedAuthorName, displayName: importedAuthorName },
    isImported: importedAuthorName !== null,
    timeLabel: dayjs().isSame(createdAt, 'day')
      ? formatClockTime(createdAt)
      : formatDay(createdAt),
  };
}
