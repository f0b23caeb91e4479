import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { ANNOUNCE_PLAN_JOB } from '../billing/billing.service.ts';
import { StartupError } from '../config/startup-error.ts';
import { idSchema } from '../http/common.schemas.ts';
import { PLANS, workspaces } from '../workspaces/workspaces.tables.ts';
import { runCommand } from './run-command.ts';

await runCommand({
  usage: `set-plan <workspaceId> <${PLANS.join('|')}>`,
  argumentsSchema: z.tuple([idSchema, z.enum(PLANS)]),
  async execute([workspaceId, plan], transaction, jobs) {
    const [workspace] = await transaction
      .update(workspaces)
      .set({ plan })
      .where(eq(workspaces.id, workspaceId))
      .returning();
    if (!workspace) {
      throw new StartupError(`No workspace has the id ${workspaceId}.`);
    }
    await jobs.enqueueJob(transaction, ANNOUNCE_PLAN_JOB, { workspaceId });
    return `Workspace ${workspaceId} is on the ${plan} plan.`;
  },
});
