import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { buildItemVisibilityCondition } from '../access/item-conditions.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { countItems, getItemLimit } from '../items/item-limit.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import type { Workspace } from '../workspaces/workspaces.schemas.ts';
import { WorkspacesService } from '../workspaces/workspaces.service.ts';
import { workspaces } from '../workspaces/workspaces.tables.ts';
import type { Usage } from './billing.schemas.ts';
import { purchases } from './billing.tables.ts';
import { PurchaseVerifier } from './purchase-verifier.ts';

/** Lets an operator command, which has no sockets, reach the open apps. */
export const ANNOUNCE_PLAN_JOB = {
  name: 'announce_plan',
  payloadSchema: z.object({ workspaceId: z.string() }),
};

@Injectable()
export class BillingService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly jobs: JobsService,
    private readonly realtime: RealtimeService,
    private readonly verifier: PurchaseVerifier,
    private readonly workspacesService: WorkspacesService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(ANNOUNCE_PLAN_JOB, async ({ workspaceId }) =>
      this.announcePlan(workspaceId),
    );
  }

  /** Under an item limit the count includes restricted items, which use it up. Otherwise it would only reveal them. */
  async getUsage(actor: Actor, workspaceId: string): Promise<Usage> {
    await this.access.requireAdmin(actor, workspaceId);
    const { plan } = await this.workspacesService.getWorkspace(
      actor,
      workspaceId,
    );
    const condition =
      getItemLimit(plan) === null
        ? buildItemVisibilityCondition(actor)
        : undefined;
    return {
      itemCount: await countItems(this.database, workspaceId, condition),
    };
  }

  async applyReceipt(
    actor: Actor,
    workspaceId: string,
    receipt: string,
  ): Promise<Workspace> {
    await this.access.requireAdmin(actor, workspaceId);
    const purchase = await this.verifier.verifyReceipt(receipt);
    if (!purchase) {
      throw new ApiError(
        'validation_failed',
        'receipt is not confirmed by the store',
        { reason: 'receipt_invalid' },
      );
    }
    await this.database.transaction(async transaction => {
      const [binding] = await transaction
        .insert(purchases)
        .values({ id: purchase.purchaseId, workspaceId })
        .onConflictDoUpdate({
          target: purchases.id,
          set: { id: purchase.purchaseId },
        })
        .returning();
      if (binding.workspaceId !== workspaceId) {
        throw new ApiError(
          'conflict',
          'receipt is bound to another workspace',
          { reason: 'receipt_in_use' },
        );
      }
      await transaction
        .update(workspaces)
        .set({ plan: purchase.plan })
        .where(eq(workspaces.id, workspaceId));
    });
    this.announcePlan(workspaceId);
    return this.workspacesService.getWorkspace(actor, workspaceId);
  }

  private announcePlan(workspaceId: string): void {
    this.realtime.invalidateForWorkspace(workspaceId, ['workspaces']);
  }
}
