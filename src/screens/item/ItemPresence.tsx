import { useParticipants } from '../../api/participants';
import { ButtonGroup } from '../../components/ButtonGroup';
import { PresenceGroup } from '../../components/PresenceGroup';
import { useCurrentUser } from '../../store/hooks';
import { useObservableValue } from '../../sync/ObservableValue';
import type { Replica } from '../../sync/Replica';

/** `isGrouped` leaves out the capsule, for use inside another ButtonGroup. */
export function ItemPresence({
  replica,
  isGrouped,
}: {
  replica: Replica;
  isGrouped?: boolean;
}) {
  const user = useCurrentUser();
  const { getParticipant } = useParticipants();
  const entries = useObservableValue(replica.presence.entries);
  const actorIds = [...new Set(entries.map(entry => entry.actorId))].filter(
    id => id !== user.id,
  );
  if (actorIds.length === 0) {
    return null;
  }
  const avatars = <PresenceGroup subjects={actorIds.map(getParticipant)} />;
  return isGrouped ? avatars : <ButtonGroup>{avatars}</ButtonGroup>;
}
