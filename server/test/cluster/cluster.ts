import pg from 'pg';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.ts';
import { startMailServer } from '../../dev/mail-server.ts';
import { findFreePort, ServerProcess } from '../../dev/server-process.ts';
import { SCHEMA_VERSION } from '../../src/content/protocol.ts';
import { createTestItem } from '../support/factories.ts';
import { signInWithCode } from '../support/sign-in.ts';
import { closeTestSockets } from '../support/test-socket.ts';

/** Two built server processes on one database, both running before each test. */
export function useTestCluster() {
  const cluster = {
    servers: [] as ServerProcess[],
    mail: undefined,
    database: undefined,
  };
  beforeAll(async () => {
    cluster.database = await createTemporaryDatabase();
    cluster.mail = await startMailServer();
    const settings = {
      DATABASE_URL: cluster.database.url,
      SMTP_URL: cluster.mail.url,
      LOG_LEVEL: 'silent',
    };
    cluster.servers = [
      new ServerProcess(await findFreePort(), settings),
      new ServerProcess(await findFreePort(), settings),
    ];
  });
  beforeEach(async () => {
    await Promise.all(
      cluster.servers
        .filter(server => !server.isRunning)
        .map(server => server.start()),
    );
  });
  afterAll(async () => {
    closeTestSockets();
    await Promise.all(cluster.servers.map(server => server.stop()));
    await cluster.mail.stop();
    await cluster.database.drop();
  });
  return cluster;
}

export async function runQuery({ database }, text: string) {
  const client = new pg.Client(database.url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** The owner uses the first process and the member the second. */
export async function createSplitTeam({ servers, mail }) {
  const [owner, member] = await Promise.all(
    servers.map(server => signInWithCode(server, mail)),
  );
  const { body: workspace } = await owner.post('/workspaces', { name: 'Ops' });
  const { body: invite } = await owner.post(
    `/workspaces/${workspace.id}/invites`,
  );
  await member.post('/workspaces/join', { code: invite.code }).expect(200);
  const { body: room } = await owner.post('/rooms', {
    workspaceId: workspace.id,
    kind: 'dm',
    memberIds: [member.id],
  });
  return {
    owner,
    member,
    workspace,
    room,
    item: await createTestItem(owner, workspace),
  };
}

/** Like the app's socket: it reconnects, and resends an event until it is acknowledged without an error. */
export function connectRetryingSocket(server, token: string) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token, schemaVersion: SCHEMA_VERSION },
    forceNew: true,
    reconnectionDelay: 100,
    reconnectionDelayMax: 200,
  });
  socket.on('connect_error', () => socket.active || socket.connect());
  onTestFinished(() => {
    socket.disconnect();
  });
  return async function sendUntilAcknowledged(event: string, payload: object) {
    const reply = await socket
      .timeout(5000)
      .emitWithAck(event, payload)
      .catch(error => ({ error }));
    return reply.error ? sendUntilAcknowledged(event, payload) : reply;
  };
}
