import { useEffect } from 'react';
import { getShortName, useParticipants } from '../../api/participants';
import type { Replica } from '../../sync/Replica';
import { getPresenceColor } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import type { EditorBridge } from './EditorBridge';

/** Forwards teammates' cursors to the page without rendering the editor again. */
export function useRemoteCarets(
  bridge: EditorBridge,
  { presence }: Replica,
): void {
  const theme = useTheme();
  const { getParticipant } = useParticipants();
  useEffect(() => {
    function sendCarets() {
      const carets = presence.entries
        .getValue()
        .flatMap(({ connectionId, actorId, cursor }) => {
          const participant = getParticipant(actorId);
          const color = participant.isAgent
            ? theme.colors.agent
            : getPresenceColor(theme, actorId);
          return cursor
            ? [{ connectionId, cursor, color, name: getShortName(participant) }]
            : [];
        });
      bridge.sendMessage({ type: 'carets', carets });
    }
    const unsubscribers = [
      bridge.runOnEachLoad(sendCarets),
      presence.entries.subscribe(sendCarets),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [bridge, presence, theme, getParticipant]);
}
