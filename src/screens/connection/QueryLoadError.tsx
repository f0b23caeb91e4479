import type { ComponentProps } from 'react';
import { LoadError } from '../../components/LoadError';
import { useIsOffline } from '../../session/connectionHooks';

/** The state of a screen whose query failed with nothing cached. It blames the connection only when that is the cause. */
export function QueryLoadError(
  props: Omit<ComponentProps<typeof LoadError>, 'isOffline'>,
) {
  return <LoadError {...props} isOffline={useIsOffline()} />;
}
