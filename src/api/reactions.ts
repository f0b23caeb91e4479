import { useMutation } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useCurrentUser } from '../store/hooks';
import { useApi } from './client';
import type { Schemas } from './types';
import { unwrapResponse } from './unwrapResponse';

export type ReactionGroup = Schemas['ReactionGroup'];
type SetReaction = Schemas['SetReaction'];

/** Applies `update` to the cached reactions of a target. */
type ReactionCacheUpdater = (
  targetId: string,
  update: (groups: ReactionGroup[]) => ReactionGroup[],
) => void;

export function hasReacted(
  groups: ReactionGroup[],
  emoji: string,
  userId: string,
): boolean {
  return groups.some(
    group => group.emoji === emoji && group.userIds.includes(userId),
  );
}

function applyReaction(
  groups: ReactionGroup[],
  emoji: string,
  userId: string,
  isPresent: boolean,
): ReactionGroup[] {
  const allGroups = groups.some(group => group.emoji === emoji)
    ? groups
    : [...groups, { emoji, userIds: [] }];
  return allGroups
    .map(group => {
      const otherIds = group.userIds.filter(id => id !== userId);
      return group.emoji === emoji
        ? { emoji, userIds: isPresent ? [...otherIds, userId] : otherIds }
        : group;
    })
    .filter(group => group.userIds.length > 0);
}

/** The change shows at once, and is reverted if the request fails. */
export function useToggleReaction(
  targetType: SetReaction['targetType'],
  updateCache: ReactionCacheUpdater,
) {
  const api = useApi();
  const { id: userId } = useCurrentUser();
  const { triggerHaptic } = useServices();
  const cacheReaction = (
    { targetId, emoji }: SetReaction,
    isPresent: boolean,
  ) =>
    updateCache(targetId, groups =>
      applyReaction(groups, emoji, userId, isPresent),
    );
  const { mutate } = useMutation({
    // One request at a time, so that quick taps reach the server in order.
    scope: { id: 'reactions' },
    mutationFn: (body: SetReaction) =>
      unwrapResponse(api.PUT('/reactions', { body })),
    onMutate: input => cacheReaction(input, input.isPresent),
    onError: (_error, input) => cacheReaction(input, !input.isPresent),
  });
  return (
    target: { id: string; reactions: ReactionGroup[] },
    emoji: string,
  ) => {
    triggerHaptic('impactLight');
    mutate({
      targetType,
      targetId: target.id,
      emoji,
      isPresent: !hasReacted(target.reactions, emoji, userId),
    });
  };
}
