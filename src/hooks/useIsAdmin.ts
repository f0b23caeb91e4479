import { useCurrentWorkspace } from './useCurrentWorkspace';

/** True for the current workspace's owner and admins. */
export function useIsAdmin(): boolean {
  const role = useCurrentWorkspace()?.role;
  return role === 'owner' || role === 'admin';
}
