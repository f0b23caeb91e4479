import { useEffect, useEffectEvent, useState } from 'react';
import type { MentionTarget } from '../../../editor/messages';
import type { Item } from '../../api/types';
import {
  type MentionCandidate,
  useMentionCandidates,
} from '../conversation/MentionPicker';
import { useOfferToShare } from '../share/useOfferToShare';
import { usePageMessage, usePageState } from './bridgeHooks';
import type { EditorBridge } from './EditorBridge';
import { useItemCandidates } from './useItemCandidates';

/** The props of the picker for the mention that is being typed in the page. */
export function useMentionPicker(bridge: EditorBridge, item: Item) {
  const [query, setQuery] = useState<string>();
  const [activeIndex, setActiveIndex] = useState(0);
  const [isEnterPending, setIsEnterPending] = useState(false);
  const offerToShare = useOfferToShare(item);
  const participants = useMentionCandidates(query);
  const candidates = [...participants, ...useItemCandidates(query, item.id)];

  const onSelect = (candidate?: MentionCandidate) =>
    bridge.sendFocusedMessage({
      type: 'insertMention',
      target: candidate && getMentionTarget(candidate),
    });

  // In an effect, because Enter can arrive before the render that filters by the last letters.
  const selectActiveCandidate = useEffectEvent(() => {
    setIsEnterPending(false);
    onSelect(candidates[activeIndex]);
  });
  useEffect(() => {
    if (isEnterPending) {
      selectActiveCandidate();
    }
  }, [isEnterPending]);

  usePageState(bridge, {
    type: 'mentionMatches',
    isEmpty: query !== undefined && candidates.length === 0,
  });
  usePageMessage(bridge, 'mentionQuery', message => {
    setQuery(message.query);
    setActiveIndex(0);
  });
  usePageMessage(bridge, 'mentionPickerKey', ({ key }) => {
    if (key === 'Enter') {
      setIsEnterPending(true);
    } else {
      const offset = key === 'ArrowDown' ? 1 : candidates.length - 1;
      setActiveIndex(index => (index + offset) % candidates.length);
    }
  });
  usePageMessage(bridge, 'mentionInserted', ({ target }) =>
    offerToShare([target.targetId]),
  );
  return { candidates, activeIndex, onSelect };
}

function getMentionTarget(candidate: MentionCandidate): MentionTarget {
  if ('title' in candidate) {
    return { kind: 'item', targetId: candidate.id };
  }
  return {
    kind: candidate.isAgent ? 'agent' : 'member',
    targetId: candidate.id,
  };
}
