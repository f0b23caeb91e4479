import type { Workspace } from '../../api/types';

export const PLAN_NAMES: Record<Workspace['plan'], string> = {
  free: 'Free',
  pro: 'Pro',
  team: 'Team',
  business: 'Business',
};
