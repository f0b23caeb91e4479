import { useParticipants } from '../../api/participants';
import type { HistoryEntry } from '../../api/versions';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { formatClockTime } from '../../formatting/formatTime';
import { useCurrentUser } from '../../store/hooks';
import { describeVersion } from './describeVersion';

export function VersionRow({
  version,
  onPress,
}: {
  version: HistoryEntry;
  onPress(): void;
}) {
  const user = useCurrentUser();
  const author = useParticipants().getParticipant(version.authorId);
  return (
    <ListRow
      title={formatClockTime(version.createdAt)}
      subtitle={describeVersion(version, author, user.id)}
      leading={<Avatar subject={author} />}
      trailing={
        <>
          {version.authorIsAgent && <Badge label="Agent" tone="agent" />}
          {version.isCurrent && <Badge label="Current" />}
        </>
      }
      hasChevron={!version.isCurrent}
      onPress={onPress}
    />
  );
}
