import { Injectable, Logger, type NestMiddleware } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { NextFunction, Response } from 'express';
import type { AuthenticatedRequest } from '../auth/auth.decorators.ts';
import {
  AGENT_TOKEN_PREFIX,
  hashSecret,
  parseBearerToken,
} from '../auth/tokens.ts';
import { Database } from '../database/database.ts';
import type { ErrorBody } from '../http/api-error.ts';
import { idSchema } from '../http/common.schemas.ts';
import { describeError } from '../logging/describe-error.ts';
import { ActivityService } from './activity.service.ts';
import { agents } from './agents.tables.ts';

/** Polling would fill the log, and each MCP tool records its own outcome. */
const PATHS_LOGGED_ON_ERROR_ONLY = ['/agent-tasks', '/mcp'];
/** An item's room has the id of its item. */
const ITEM_ROUTE = /^\/(items|rooms)\/:id/;

/** Records each request that carries an agent's token, including those that a guard refuses. */
@Injectable()
export class ActivityMiddleware implements NestMiddleware {
  constructor(
    private readonly database: Database,
    private readonly activity: ActivityService,
  ) {}

  use(
    request: AuthenticatedRequest,
    response: Response,
    next: NextFunction,
  ): void {
    const token = parseBearerToken(request.headers.authorization);
    if (token?.startsWith(AGENT_TOKEN_PREFIX)) {
      runBeforeEnd(response, () =>
        this.recordOutcome(request, token, response.locals.errorBody),
      );
    }
    next();
  }

  private async recordOutcome(
    request: AuthenticatedRequest,
    token: string,
    error?: ErrorBody,
  ): Promise<void> {
    const path: string | undefined = request.route?.path;
    if (
      !path ||
      (!error && (!request.actor || PATHS_LOGGED_ON_ERROR_ONLY.includes(path)))
    ) {
      return;
    }
    const agentId = request.actor?.id ?? (await this.findAgentId(token));
    if (agentId) {
      await this.activity.recordRequest({
        agentId,
        action: `${request.method} ${path}`,
        isWrite: request.method !== 'GET',
        itemId: ITEM_ROUTE.test(path)
          ? idSchema.safeParse(request.params.id).data
          : undefined,
        error,
      });
    }
  }

  /** Also finds a revoked agent, whose request has no actor. */
  private async findAgentId(token: string): Promise<string | undefined> {
    const rows = await this.database
      .select({ id: agents.id })
      .from(agents)
      .where(eq(agents.tokenHash, hashSecret(token)));
    return rows.at(0)?.id;
  }
}

/** Delays the end of `response` until `action` settles, so that a caller never sees an outcome before its log entry. */
function runBeforeEnd(response: Response, action: () => Promise<void>): void {
  const endResponse = response.end.bind(response);
  response.end = (...endArguments: unknown[]) => {
    void action()
      .catch((error: unknown) =>
        Logger.error(describeError(error), ActivityMiddleware.name),
      )
      .then(() => Reflect.apply(endResponse, response, endArguments));
    return response;
  };
}
