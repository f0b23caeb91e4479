import { type INestApplication, Logger } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { ServerOptions } from 'socket.io';
import { MAX_UPDATE_BYTES } from '../content/limits.ts';
import { createPool } from '../database/database.ts';
import { describeError } from '../logging/describe-error.ts';

// Room for base64 and for an oversized update, which gets an error instead of a closed socket.
const MAX_FRAME_BYTES = MAX_UPDATE_BYTES * 3;

export class PostgresIoAdapter extends IoAdapter {
  private readonly pool: pg.Pool;

  constructor(app: INestApplication, databaseUrl: string) {
    super(app, { gracefulShutdown: true });
    // One connection listens and one publishes, which keeps events in order.
    this.pool = createPool(databaseUrl, 2);
    releaseEndedClients(this.pool);
  }

  override createIOServer(port: number, options: ServerOptions) {
    return super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_FRAME_BYTES,
      adapter: createAdapter(this.pool, {
        errorHandler: error =>
          Logger.warn(describeError(error), PostgresIoAdapter.name),
      }),
    });
  }

  override async dispose(): Promise<void> {
    await this.pool.end();
  }
}

/** The adapter never releases a listening client whose connection ended, which would exhaust `pool`. */
function releaseEndedClients(pool: pg.Pool): void {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.once(
      'end',
      () => acquiredClients.has(client) && client.release(true),
    ),
  );
}
