import { Notice } from '../../components/Notice';
import { formatCount } from '../../formatting/formatCount';
import { useCountdown } from '../auth/useCountdown';

export function RateLimitNotice({ waitingUntil }: { waitingUntil: string }) {
  const remainingSeconds = useCountdown(Date.parse(waitingUntil));
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      message={`Quip limits how fast we can fetch. Carrying on in ${formatDuration(remainingSeconds)}.`}
    />
  );
}

/** In steps of 10 s, because a screen reader announces each change. */
function formatDuration(seconds: number): string {
  if (seconds <= 5) {
    return 'a moment';
  }
  return seconds > 60
    ? `about ${formatCount(Math.round(seconds / 60), 'minute')}`
    : `about ${Math.round(seconds / 10) * 10} seconds`;
}
