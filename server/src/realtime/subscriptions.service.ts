import { Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service.ts';
import type { UserActor } from '../access/actor.ts';
import { ApiError } from '../http/api-error.ts';
import {
  type ClientSocket,
  getChannelName,
  listChannelIds,
} from './channels.ts';
import type { RevokedEvent } from './realtime.schemas.ts';
import { RealtimeService } from './realtime.service.ts';

type ResourceKind = RevokedEvent['kind'];

interface SubscribableResource {
  /** Returns a list that includes those of `ids` that `actor` may read, and no other of `ids`. */
  listReadableIds(actor: UserActor, ids: string[]): Promise<string[]>;
  onUnsubscribe?(socket: ClientSocket, id: string): void;
}

/** Keeps each socket in only those channels whose resource its user may read. */
@Injectable()
export class SubscriptionsService {
  private readonly resources = new Map<ResourceKind, SubscribableResource>();

  /** Await after a commit that may have taken access away in the workspace. */
  readonly revalidateWorkspace: (workspaceId: string) => Promise<void>;

  constructor(realtime: RealtimeService, access: AccessService) {
    this.registerResource('workspace', {
      listReadableIds: actor => access.listWorkspaceIds(actor),
    });
    this.revalidateWorkspace = realtime.createClusterEvent(
      'subscriptions:revalidate',
      async (workspaceId: string) => {
        const sockets = realtime.listLocalSockets(
          getChannelName('workspace', workspaceId),
        );
        await Promise.all(sockets.map(socket => this.revalidateSocket(socket)));
      },
    );
  }

  registerResource(kind: ResourceKind, resource: SubscribableResource): void {
    this.resources.set(kind, resource);
  }

  async subscribeSocket(
    socket: ClientSocket,
    kind: ResourceKind,
    id: string,
  ): Promise<void> {
    await this.requireReadable(socket, kind, id);
    await socket.join(getChannelName(kind, id));
    // A revocation between the first check and the join did not see this socket.
    await this.requireReadable(socket, kind, id);
  }

  async unsubscribeSocket(
    socket: ClientSocket,
    kind: ResourceKind,
    id: string,
  ): Promise<void> {
    const channel = getChannelName(kind, id);
    if (socket.rooms.has(channel)) {
      await socket.leave(channel);
      this.resources.get(kind)?.onUnsubscribe?.(socket, id);
    }
  }

  async revalidateSocket(socket: ClientSocket): Promise<void> {
    for (const [kind, resource] of this.resources) {
      const ids = listChannelIds(socket, kind);
      const readableIds =
        ids.length > 0
          ? await resource.listReadableIds(socket.data.actor, ids)
          : [];
      for (const id of ids.filter(
        candidate => !readableIds.includes(candidate),
      )) {
        await this.unsubscribeSocket(socket, kind, id);
        socket.emit('revoked', { kind, id } satisfies RevokedEvent);
      }
    }
  }

  private async requireReadable(
    socket: ClientSocket,
    kind: ResourceKind,
    id: string,
  ): Promise<void> {
    const readableIds = await this.resources
      .get(kind)
      ?.listReadableIds(socket.data.actor, [id]);
    if (!readableIds?.includes(id)) {
      await this.unsubscribeSocket(socket, kind, id);
      throw new ApiError('not_found', `${kind} not found`);
    }
  }
}
