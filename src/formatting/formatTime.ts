import dayjs from 'dayjs';

/** "Just now", "4 min ago", "2 hr ago", "Yesterday", then a date. */
export function formatRelativeTime(timestamp: string): string {
  const time = dayjs(timestamp);
  const now = dayjs();
  const minuteCount = now.diff(time, 'minute');
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  return time.isSame(now, 'day')
    ? `${now.diff(time, 'hour')} hr ago`
    : formatDay(timestamp);
}

/** "Today", "Yesterday", "Jan 5", or "Jan 5, 2026" in another year. */
export function formatDay(timestamp: string): string {
  const time = dayjs(timestamp);
  const now = dayjs();
  if (time.isSame(now, 'day')) {
    return 'Today';
  }
  if (time.isSame(now.subtract(1, 'day'), 'day')) {
    return 'Yesterday';
  }
  return time.format(time.isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** As `formatDay`, with "today" and "yesterday" in lower case. */
export function formatDayInSentence(timestamp: string): string {
  return formatDay(timestamp).replace(/^(Today|Yesterday)/, day =>
    day.toLowerCase(),
  );
}

export function formatClockTime(timestamp: string): string {
  return dayjs(timestamp).format('H:mm');
}
