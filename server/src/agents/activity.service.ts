import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, desc, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor.ts';
import { buildItemVisibilityCondition } from '../access/item-conditions.ts';
import { Database } from '../database/database.ts';
import type { ErrorBody, ErrorCode } from '../http/api-error.ts';
import { createPage, type Page, PAGE_SIZE } from '../http/pagination.ts';
import { items } from '../items/items.tables.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import type { Activity, ListActivityQuery } from './agents.schemas.ts';
import { AgentsService } from './agents.service.ts';
import { agentActivity } from './agents.tables.ts';

const ACTIVITY_RETENTION = sql`interval '90 days'`;
/** The request limit does not bound how often these occur. */
const UNTHROTTLED_CODES: ErrorCode[] = ['unauthenticated', 'rate_limited'];
const MAX_UNTHROTTLED_ENTRIES_PER_MINUTE = 60;
/** The messages of other codes can quote the content of an item that is restricted later. */
const CODES_WITH_STORED_MESSAGE: ErrorCode[] = [
  'forbidden',
  ...UNTHROTTLED_CODES,
];

interface AgentRequest {
  agentId: string;
  action: string;
  isWrite: boolean;
  itemId?: string;
  error?: ErrorBody;
}

@Injectable()
export class ActivityService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly agents: AgentsService,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule(
      'prune_agent_activity',
      '35 3 * * *',
      async () => {
        await this.database
          .delete(agentActivity)
          .where(
            lt(agentActivity.createdAt, sql`now() - ${ACTIVITY_RETENTION}`),
          );
      },
    );
  }

  async recordRequest({ error, ...request }: AgentRequest): Promise<void> {
    if (
      error &&
      (await this.isEntryLimitReached(request.agentId, error.code))
    ) {
      return;
    }
    await this.database.insert(agentActivity).values({
      ...request,
      outcome: error ? 'refused' : 'allowed',
      errorCode: error?.code,
      errorMessage:
        error && CODES_WITH_STORED_MESSAGE.includes(error.code)
          ? error.message
          : null,
    });
  }

  /** Newest first. An entry names its item only to a caller who may see it. */
  async listActivity(
    actor: Actor,
    agentId: string,
    { outcome, cursor }: ListActivityQuery,
  ): Promise<Page<Activity>> {
    await this.agents.requireManagedAgent(actor, agentId);
    const rows = await this.database
      .select({
        ...getTableColumns(agentActivity),
        itemId: items.id,
        itemTitle: items.title,
      })
      .from(agentActivity)
      .leftJoin(
        items,
        and(
          eq(items.id, agentActivity.itemId),
          buildItemVisibilityCondition(actor),
        ),
      )
      .where(
        and(
          eq(agentActivity.agentId, agentId),
          outcome && eq(agentActivity.outcome, outcome),
          cursor ? lt(agentActivity.sequenceNumber, Number(cursor)) : undefined,
        ),
      )
      .orderBy(desc(agentActivity.sequenceNumber))
      .limit(PAGE_SIZE + 1);
    return createPage(rows, row => String(row.sequenceNumber));
  }

  private async isEntryLimitReached(
    agentId: string,
    errorCode: ErrorCode,
  ): Promise<boolean> {
    if (!UNTHROTTLED_CODES.includes(errorCode)) {
      return false;
    }
    const entryCount = await this.database.$count(
      agentActivity,
      and(
        eq(agentActivity.agentId, agentId),
        eq(agentActivity.errorCode, errorCode),
        gt(agentActivity.createdAt, sql`now() - interval '1 minute'`),
      ),
    );
    return entryCount >= MAX_UNTHROTTLED_ENTRIES_PER_MINUTE;
  }
}
