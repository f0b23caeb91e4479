import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../http/api-error.ts';
import {
  type Audience,
  AUDIENCE_KEY,
  type AuthenticatedRequest,
} from './auth.decorators.ts';
import { Authenticator } from './authenticator.ts';
import { parseBearerToken } from './tokens.ts';

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly authenticator: Authenticator,
  ) {}

  canActivate(context: ExecutionContext): boolean | Promise<boolean> {
    // A socket is authenticated by its handshake.
    if (context.getType() === 'ws') {
      return true;
    }
    const audience =
      this.reflector.get<Audience | undefined>(
        AUDIENCE_KEY,
        context.getHandler(),
      ) ?? 'users';
    return (
      audience === 'public' ||
      this.authorizeRequest(context.switchToHttp().getRequest(), audience)
    );
  }

  private async authorizeRequest(
    request: AuthenticatedRequest,
    audience: Audience,
  ): Promise<boolean> {
    const token = parseBearerToken(request.headers.authorization);
    if (!token) {
      throw new ApiError(
        'unauthenticated',
        'Authorization header with a bearer token is required',
      );
    }
    request.actor = await this.authenticator.authenticateToken(token);
    const excludedAudience =
      request.actor.kind === 'agent' ? 'users' : 'agents';
    if (audience === excludedAudience) {
      throw new ApiError('forbidden', `this route is only for ${audience}`);
    }
    return true;
  }
}
