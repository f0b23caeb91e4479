import { toNodeHandler } from '@modelcontextprotocol/node';
import {
  type AuthInfo,
  type CallToolResult,
  createMcpHandler,
  McpServer,
} from '@modelcontextprotocol/server';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { AgentActor } from '../access/actor.ts';
import { ActivityService } from '../agents/activity.service.ts';
import type { ErrorBody } from '../http/api-error.ts';
import { idSchema } from '../http/common.schemas.ts';
import { reportError } from '../http/error.filter.ts';
import { ContentTools } from './content.tools.ts';
import {
  ConversationTools,
  LIST_TASKS_TOOL_NAME,
} from './conversation.tools.ts';
import type { Tool } from './tool.ts';
import { WorkspaceTools } from './workspace.tools.ts';

const INSTRUCTIONS =
  'Sheaf is a team workspace of docs, sheets and decks. You are one of its agents: every edit carries your name and can be undone by a member. ' +
  'Members give you work by mentioning you: call list_tasks, do the work, then call complete_task. ' +
  'In any text, <@id> mentions a member or an agent. An error is { code, message }; code forbidden means outside your scope or rights, so do not retry.';

const itemInputSchema = z.object({ itemId: idSchema });

/** Stateless: each request gets its own McpServer, bound to the calling agent. */
@Injectable()
export class McpService implements OnModuleDestroy {
  private readonly tools: Tool[];
  private readonly agentByAuthInfo = new WeakMap<AuthInfo, AgentActor>();
  private readonly handler = createMcpHandler(({ authInfo }) =>
    this.createServer(authInfo),
  );
  private readonly nodeHandler = toNodeHandler(this.handler);

  constructor(
    private readonly activity: ActivityService,
    workspaceTools: WorkspaceTools,
    contentTools: ContentTools,
    conversationTools: ConversationTools,
  ) {
    this.tools = [workspaceTools, contentTools, conversationTools].flatMap(
      group => group.createTools(),
    );
  }

  handleRequest(
    agent: AgentActor,
    request: Request,
    response: Response,
  ): Promise<void> {
    const auth: AuthInfo = {
      token: '',
      clientId: agent.id,
      scopes: [agent.access],
    };
    this.agentByAuthInfo.set(auth, agent);
    return this.nodeHandler(
      Object.assign(request, { auth }),
      response,
      request.body,
    );
  }

  onModuleDestroy(): Promise<void> {
    return this.handler.close();
  }

  private createServer(authInfo: AuthInfo | undefined): McpServer {
    const agent = authInfo && this.agentByAuthInfo.get(authInfo);
    if (!agent) {
      throw new Error('authInfo does not belong to an authenticated request');
    }
    const server = new McpServer(
      { name: 'sheaf', version: '1' },
      {
        instructions: INSTRUCTIONS,
        capabilities: { tools: { listChanged: false } },
      },
    );
    for (const tool of this.tools) {
      const { name, description, annotations, inputSchema } = tool;
      server.registerTool(
        name,
        { description, annotations, inputSchema },
        input => this.callTool(agent, tool, input),
      );
    }
    return server;
  }

  private async callTool(
    agent: AgentActor,
    tool: Tool,
    input: unknown,
  ): Promise<CallToolResult> {
    let output: Record<string, unknown>;
    let error: ErrorBody | undefined;
    try {
      output = await tool.runTool(agent, input);
    } catch (thrown) {
      error = reportError(thrown).body;
      output = error;
    }
    if (error || tool.name !== LIST_TASKS_TOOL_NAME) {
      await this.activity
        .recordRequest({
          agentId: agent.id,
          action: tool.name,
          isWrite: !tool.annotations.readOnlyHint,
          itemId: itemInputSchema.safeParse(input).data?.itemId,
          error,
        })
        .catch(reportError);
    }
    return {
      content: [{ type: 'text', text: JSON.stringify(output) }],
      structuredContent: output,
      isError: Boolean(error),
    };
  }
}
