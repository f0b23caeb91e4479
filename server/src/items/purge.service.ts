import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  and,
  eq,
  exists,
  inArray,
  lte,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { buildUserItemCondition } from '../access/item-conditions.ts';
import { TRASH_RETENTION_DAYS } from '../content/limits.ts';
import { Database } from '../database/database.ts';
import { EventHook } from '../events/event-hook.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { memberships } from '../workspaces/workspaces.tables.ts';
import { type Item, items, orphanedItems } from './items.tables.ts';

const RETENTION_THRESHOLD = sql`now() - make_interval(days => ${TRASH_RETENTION_DAYS})`;

/** Deletes for good the items that were trashed, or left without a reader, TRASH_RETENTION_DAYS ago. */
@Injectable()
export class PurgeService implements OnModuleInit {
  /** Emitted before the item's row, and every row that cascades from it, is deleted. */
  readonly itemPurging = new EventHook<Item>();

  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly realtime: RealtimeService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('purge_expired_items', '23 * * * *', () =>
      this.purgeExpiredItems(),
    );
  }

  async purgeExpiredItems(): Promise<void> {
    await this.updateOrphanedItems();
    const rows = await this.database
      .select({ id: items.id, workspaceId: items.workspaceId })
      .from(items)
      .where(this.buildExpiryCondition());
    for (const { id } of rows) {
      await this.purgeItem(id);
    }
    for (const workspaceId of new Set(rows.map(row => row.workspaceId))) {
      this.realtime.invalidateForWorkspace(workspaceId, ['items']);
    }
  }

  private async updateOrphanedItems(): Promise<void> {
    const hasReader = exists(
      this.database
        .select()
        .from(memberships)
        .where(
          and(
            eq(memberships.workspaceId, items.workspaceId),
            buildUserItemCondition(memberships.userId),
          ),
        ),
    );
    const orphanedRows = this.database
      .select({ itemId: items.id, orphanedAt: sql`now()`.as('orphaned_at') })
      .from(items)
      .where(and(eq(items.visibility, 'restricted'), not(hasReader)));
    await this.database
      .insert(orphanedItems)
      .select(orphanedRows)
      .onConflictDoNothing();
    await this.database.delete(orphanedItems).where(
      exists(
        this.database
          .select()
          .from(items)
          .where(and(eq(items.id, orphanedItems.itemId), hasReader)),
      ),
    );
  }

  private buildExpiryCondition(): SQL | undefined {
    const expiredOrphanIds = this.database
      .select({ itemId: orphanedItems.itemId })
      .from(orphanedItems)
      .where(lte(orphanedItems.orphanedAt, RETENTION_THRESHOLD));
    return or(
      lte(items.deletedAt, RETENTION_THRESHOLD),
      inArray(items.id, expiredOrphanIds),
    );
  }

  private purgeItem(itemId: string): Promise<void> {
    return this.database.transaction(async transaction => {
      // Checked again under the row lock, because the item may have been restored since.
      const [item] = await transaction
        .select()
        .from(items)
        .where(and(eq(items.id, itemId), this.buildExpiryCondition()))
        .for('update');
      if (item) {
        await this.itemPurging.emit(item, transaction);
        await transaction.delete(items).where(eq(items.id, itemId));
      }
    });
  }
}
