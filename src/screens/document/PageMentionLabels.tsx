import { useState } from 'react';
import { hasErrorCode, hasErrorReason } from '../../api/errors';
import { useItem } from '../../api/items';
import { getShortName, useParticipants } from '../../api/participants';
import { usePageMessage, usePageState } from './bridgeHooks';
import type { EditorBridge } from './EditorBridge';

/** Sends the page the names of those who are mentioned in it. It renders nothing. */
export function PageMentionLabels({ bridge }: { bridge: EditorBridge }) {
  const { participants } = useParticipants();
  const [itemIds, setItemIds] = useState<string[]>([]);
  usePageState(bridge, {
    type: 'participants',
    participants: participants.map(participant => ({
      ...participant,
      shortName: getShortName(participant),
    })),
  });
  usePageMessage(bridge, 'itemLabelRequest', ({ itemId }) =>
    setItemIds(ids => (ids.includes(itemId) ? ids : [...ids, itemId])),
  );
  return itemIds.map(itemId => (
    <ItemLabel key={itemId} bridge={bridge} itemId={itemId} />
  ));
}

/** The title comes from the user's own request, so the server's access rule decides who sees it. */
function ItemLabel({
  bridge,
  itemId,
}: {
  bridge: EditorBridge;
  itemId: string;
}) {
  const { data: item, error } = useItem(itemId);
  const isRefused = hasErrorCode(error, 'not_found');
  const refusalLabel = hasErrorReason(error, 'item_trashed')
    ? 'Deleted item'
    : 'No access';
  const label = isRefused ? refusalLabel : (item?.title ?? 'Linked item');
  usePageState(bridge, {
    type: 'itemLabel',
    itemId,
    label,
    canOpen: !isRefused,
  });
  return null;
}
