import dayjs from 'dayjs';
import { getShortName } from '../../api/participants';
import type { Participant, Schemas } from '../../api/types';
import { formatClockTime, formatDay } from '../../formatting/formatTime';

export function formatVersionTime(timestamp: string): string {
  return `${formatDay(timestamp)}, ${formatClockTime(timestamp)}`;
}

/** Who made the version, and why it was saved. */
export function describeVersion(
  {
    kind,
    createdAt,
    restoredVersionCreatedAt,
    editCount = 1,
  }: Schemas['Version'] & { editCount?: number },
  author: Participant,
  currentUserId: string,
): string {
  const isOwn = author.id === currentUserId;
  if (restoredVersionCreatedAt) {
    const restoredDay = dayjs(restoredVersionCreatedAt);
    const label = restoredDay.isSame(createdAt, 'day')
      ? formatClockTime(restoredVersionCreatedAt)
      : restoredDay.format('MMM D');
    return `${isOwn ? 'You' : getShortName(author)} restored the ${label} version`;
  }
  if (kind === 'before_agent_edit') {
    return `${author.displayName} · saved before its ${editCount > 1 ? `${editCount} edits` : 'edit'}`;
  }
  return kind === 'recovery'
    ? `${author.displayName} · recovered offline edits`
    : author.displayName;
}
