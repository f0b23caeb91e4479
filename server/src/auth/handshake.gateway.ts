import type { OnModuleDestroy } from '@nestjs/common';
import {
  type OnGatewayConnection,
  type OnGatewayInit,
  WebSocketGateway,
} from '@nestjs/websockets';
import { z } from 'zod';
import { AccessService } from '../access/access.service.ts';
import type { UserActor } from '../access/actor.ts';
import { SCHEMA_VERSION } from '../content/protocol.ts';
import { ApiError } from '../http/api-error.ts';
import { reportError } from '../http/error.filter.ts';
import { RepeatingTask } from '../jobs/repeating-task.ts';
import {
  type ClientSocket,
  getChannelName,
  type SocketServer,
} from '../realtime/channels.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { limitSocketEventRate } from '../realtime/socket-rate-limit.ts';
import { SubscriptionsService } from '../realtime/subscriptions.service.ts';
import { Authenticator } from './authenticator.ts';

const REVALIDATION_INTERVAL_MS = 60_000;

const handshakeSchema = z.object({
  token: z.string().catch(''),
  schemaVersion: z.number().catch(0),
});

/** Admits sockets, and keeps checking that their sessions are valid. */
@WebSocketGateway()
export class HandshakeGateway
  implements OnGatewayInit, OnGatewayConnection, OnModuleDestroy
{
  // Revocations act at once through cluster events; this covers one lost in a database outage.
  private readonly revalidation = new RepeatingTask(
    REVALIDATION_INTERVAL_MS,
    () => this.revalidateSockets(),
  );

  constructor(
    private readonly authenticator: Authenticator,
    private readonly access: AccessService,
    private readonly realtime: RealtimeService,
    private readonly subscriptions: SubscriptionsService,
  ) {}

  afterInit(server: SocketServer): void {
    this.realtime.attachServer(server);
    this.revalidation.start();
    server.use((socket, next) => {
      this.admitSocket(socket).then(
        () => next(),
        (error: unknown) => next(createHandshakeError(error)),
      );
    });
  }

  handleConnection(socket: ClientSocket): void {
    limitSocketEventRate(socket);
  }

  onModuleDestroy(): Promise<void> {
    return this.revalidation.stop();
  }

  private async admitSocket(socket: ClientSocket): Promise<void> {
    const actor = await this.authenticateSocket(socket);
    const workspaceIds = await this.access.listWorkspaceIds(actor);
    socket.data.actor = actor;
    await socket.join([
      getChannelName('user', actor.id),
      getChannelName('session', actor.sessionId),
      ...workspaceIds.map(id => getChannelName('workspace', id)),
    ]);
  }

  private async authenticateSocket(socket: ClientSocket): Promise<UserActor> {
    const { token, schemaVersion } = handshakeSchema.parse(
      socket.handshake.auth,
    );
    const actor = await this.authenticator.authenticateToken(token);
    if (actor.kind === 'agent') {
      throw new ApiError(
        'forbidden',
        'agents connect through REST or MCP, not the socket',
      );
    }
    if (schemaVersion < SCHEMA_VERSION) {
      throw new ApiError(
        'update_required',
        `schemaVersion ${schemaVersion} is older than ${SCHEMA_VERSION}`,
      );
    }
    return actor;
  }

  private async revalidateSockets(): Promise<void> {
    for (const socket of this.realtime.listLocalSockets()) {
      try {
        await this.authenticateSocket(socket);
        await this.subscriptions.revalidateSocket(socket);
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw error;
        }
        socket.disconnect(true);
      }
    }
  }
}

function createHandshakeError(error: unknown): Error {
  const { body } = reportError(error);
  return Object.assign(new Error(body.message), { data: body });
}
