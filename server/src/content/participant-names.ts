/** Stands for an author or a mentioned person who has left the workspace. */
export const FORMER_MEMBER_NAME = 'Former member';

export function getParticipantName(
  names: Map<string, string>,
  id: string,
): string {
  return names.get(id) ?? FORMER_MEMBER_NAME;
}
