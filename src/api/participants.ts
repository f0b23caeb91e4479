import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { FORMER_MEMBER_NAME } from '#content/participant-names';
import { useWorkspaceId } from '../store/hooks';
import { useApi } from './client';
import { unwrapList } from './unwrapResponse';
import type { Participant } from './types';

const NO_PARTICIPANTS: Participant[] = [];

/** The members and agents of the current workspace, and a lookup for any author id. */
export function useParticipants() {
  const api = useApi();
  const workspaceId = useWorkspaceId();
  const { data } = useQuery({
    queryKey: ['participants', workspaceId],
    queryFn: () =>
      unwrapList(
        api.GET('/workspaces/{id}/participants', {
          params: { path: { id: workspaceId } },
        }),
      ),
  });
  const getParticipant = useCallback(
    (id: string): Participant =>
      data?.find(participant => participant.id === id) ?? {
        id,
        displayName: data ? FORMER_MEMBER_NAME : 'Teammate',
        avatarUrl: null,
        isAgent: false,
        isActive: false,
      },
    [data],
  );
  return { participants: data ?? NO_PARTICIPANTS, getParticipant };
}

/** A person's first name, or an agent's whole name. */
export function getShortName({
  displayName,
  isAgent,
  isActive,
}: Participant): string {
  return isAgent || !isActive ? displayName : displayName.split(' ')[0];
}
