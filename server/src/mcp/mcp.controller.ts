import { All, Controller, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import type { AgentActor } from '../access/actor.ts';
import { AgentsOnly, CurrentActor } from '../auth/auth.decorators.ts';
import { McpService } from './mcp.service.ts';

@Controller('mcp')
@ApiExcludeController()
export class McpController {
  constructor(private readonly mcp: McpService) {}

  @All()
  @AgentsOnly()
  handleRequest(
    @CurrentActor() agent: AgentActor,
    @Req() request: Request,
    @Res() response: Response,
  ) {
    return this.mcp.handleRequest(agent, request, response);
  }
}
