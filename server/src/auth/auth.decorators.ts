import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
} from '@nestjs/common';
import { ApiExtension } from '@nestjs/swagger';
import type { Request } from 'express';
import type { Actor } from '../access/actor.ts';

export const AUDIENCE_KEY = 'x-audience';

/** Who may call a route. A route without a decorator is for users only. */
export type Audience = 'public' | 'users' | 'users-and-agents' | 'agents';

export interface AuthenticatedRequest extends Request {
  actor?: Actor;
}

function setAudience(audience: Audience): MethodDecorator {
  return applyDecorators(
    SetMetadata(AUDIENCE_KEY, audience),
    ApiExtension(AUDIENCE_KEY, audience),
  );
}

export const Public = () => setAudience('public');
export const AllowAgents = () => setAudience('users-and-agents');
export const AgentsOnly = () => setAudience('agents');

export const CurrentActor = createParamDecorator(
  (_data, context) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().actor,
);
