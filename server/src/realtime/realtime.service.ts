import { Injectable, Logger } from '@nestjs/common';
import { describeError } from '../logging/describe-error.ts';
import {
  type ClientSocket,
  getChannelName,
  type SocketServer,
} from './channels.ts';
import { invalidateEventSchema } from './realtime.schemas.ts';

// A starting process can miss the answers to its announcement; the adapter repeats them every 5 s.
const DISCOVERY_DURATION_MS = 10_000;

type ClusterHandler<Payload> = (payload: Payload) => void | Promise<void>;

/** Sends events to sockets on every server process. Call it after the commit. */
@Injectable()
export class RealtimeService {
  private readonly logger = new Logger(RealtimeService.name);
  private readonly clusterSubscriptions: ((server: SocketServer) => void)[] =
    [];
  // Undefined in an operator command, which has no sockets.
  private server?: SocketServer;
  private discoveryEndMs = Infinity;

  attachServer(server: SocketServer): void {
    this.server = server;
    this.discoveryEndMs = Date.now() + DISCOVERY_DURATION_MS;
    for (const subscribe of this.clusterSubscriptions) {
      subscribe(server);
    }
  }

  emitToChannels(channels: string[], event: string, payload: unknown): void {
    // Socket.IO treats an empty list as every socket.
    if (channels.length > 0) {
      this.server?.to(channels).emit(event, payload);
    }
  }

  emitToUsers(userIds: string[], event: string, payload: unknown): void {
    this.emitToChannels(
      userIds.map(id => getChannelName('user', id)),
      event,
      payload,
    );
  }

  /** Tells the sockets in `channel` to refetch the queries whose key begins with `queryKey`. */
  invalidateForChannel(channel: string, queryKey: string[]): void {
    this.emitToChannels(
      [channel],
      'invalidate',
      invalidateEventSchema.parse({ queryKey }),
    );
  }

  /** Every member receives `queryKey`, so it must name nothing that some of them may not see. */
  invalidateForWorkspace(workspaceId: string, queryKey: string[]): void {
    this.invalidateForChannel(
      getChannelName('workspace', workspaceId),
      queryKey,
    );
  }

  invalidateForUser(userId: string, queryKey: string[]): void {
    this.invalidateForChannel(getChannelName('user', userId), queryKey);
  }

  addUserToChannel(userId: string, channel: string): void {
    this.server?.in(getChannelName('user', userId)).socketsJoin(channel);
  }

  disconnectChannel(channel: string): void {
    this.server?.in(channel).disconnectSockets(true);
  }

  emitToLocalChannel(
    channel: string,
    event: string,
    payload: unknown,
    exceptSocketId?: string,
  ): void {
    this.server?.local
      .to(channel)
      .except(exceptSocketId ?? [])
      .emit(event, payload);
  }

  /** The sockets of this process, optionally only those in `channel`. */
  listLocalSockets(channel?: string): ClientSocket[] {
    const namespace = this.server?.sockets;
    if (!namespace) {
      return [];
    }
    const socketIds = channel
      ? (namespace.adapter.rooms.get(channel) ?? [])
      : namespace.sockets.keys();
    return [...socketIds].flatMap(id => namespace.sockets.get(id) ?? []);
  }

  /**
   * Returns a function that runs `handler` on every process and resolves when it has run on this
   * one. The payload must be JSON. Call from a constructor.
   */
  createClusterEvent<Payload>(
    name: string,
    handler: ClusterHandler<Payload>,
  ): (payload: Payload) => Promise<void> {
    const runHandler = async (payload: Payload) => {
      try {
        await handler(payload);
      } catch (error) {
        this.logger.error(
          `cluster event ${name} failed: ${describeError(error)}`,
        );
      }
    };
    this.clusterSubscriptions.push(server => server.on(name, runHandler));
    return async payload => {
      if (await this.mayHaveOtherProcesses()) {
        this.server?.serverSideEmit(name, payload);
      }
      return runHandler(payload);
    };
  }

  /** A process announces itself before it accepts a socket, so a single one can skip the NOTIFY. */
  private async mayHaveOtherProcesses(): Promise<boolean> {
    return (
      Date.now() < this.discoveryEndMs ||
      (await this.server?.sockets.adapter.serverCount()) !== 1
    );
  }
}
