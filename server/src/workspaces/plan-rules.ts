import { ApiError } from '../http/api-error.ts';
import type { WorkspaceRow } from './workspaces.tables.ts';

/** Role changes and the sharing policy are the Business plan's admin controls. */
export function requireAdminControls({ plan }: WorkspaceRow): void {
  if (plan !== 'business') {
    throw new ApiError('forbidden', `plan is ${plan}, expected business`, {
      reason: 'business_plan_required',
    });
  }
}
