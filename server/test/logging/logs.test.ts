import { randomUUID } from 'node:crypto';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, expect, it, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.ts';
import { startMailServer } from '../../dev/mail-server.ts';
import { callTool, connectMcpClient } from '../../dev/mcp-client.ts';
import { startFakeQuipServer } from '../../dev/quip/fake-quip-server.ts';
import { findFreePort, ServerProcess } from '../../dev/server-process.ts';
import { runQuery } from '../cluster/cluster.ts';
import { requestSend, sendTestMessage } from '../support/chat.ts';
import {
  appendParagraph,
  createTestClient,
  createTestItem,
} from '../support/factories.ts';
import { createGuestLink } from '../support/guests.ts';
import { signInWithCode } from '../support/sign-in.ts';
import {
  closeTestSockets,
  connectSocket,
  openReplica,
} from '../support/test-socket.ts';

/** In every name, text and invalid token that the flows send. */
const PRIVATE_TEXT = 'confidential';

let log: string;
let secrets: Record<string, string>;

async function runSuccessfulFlows(server, mail) {
  const owner = await signInWithCode(server, mail);
  const { body: workspace } = await owner
    .post('/workspaces', { name: PRIVATE_TEXT })
    .expect(201);
  const { body: invite } = await owner
    .post(`/workspaces/${workspace.id}/invites`)
    .expect(201);
  const member = await signInWithCode(server, mail);
  await member.post('/workspaces/join', { code: invite.code }).expect(200);
  await member.put('/push/token', { token: PRIVATE_TEXT }).expect(204);
  const item = await createTestItem(owner, workspace, { title: PRIVATE_TEXT });
  await sendTestMessage(owner, item, { body: PRIVATE_TEXT });
  await owner
    .get(`/search?workspaceId=${workspace.id}&q=${PRIVATE_TEXT}`)
    .expect(200);
  await owner.get(`/items/${item.id}/export?format=md`).expect(200);
  const guestPath = await createGuestLink(owner, item);
  await createTestClient(server).get(guestPath).expect(200);
  const { body: created } = await owner
    .post('/agents', {
      workspaceId: workspace.id,
      name: PRIVATE_TEXT,
      scope: 'workspace',
      access: 'write',
    })
    .expect(201);
  secrets = {
    'a user’s token': owner.token,
    'an agent’s token': created.token,
    'a guest link’s token': path.basename(guestPath),
    'a sign-in code': mail.codes.get(owner.email),
    'an invite code': invite.code,
    'an e-mail address': owner.email,
  };
  return {
    owner,
    member,
    workspace,
    item,
    agentToken: created.token,
    guestPath,
  };
}

async function runRefusedFlows(server, { owner, workspace, guestPath }) {
  await createTestClient(server, PRIVATE_TEXT).get('/workspaces').expect(401);
  await expect(connectSocket(server.url, PRIVATE_TEXT)).rejects.toThrow(
    'token',
  );
  await owner
    .post('/auth/verify', {
      email: owner.email,
      code: secrets['a sign-in code'],
    })
    .expect(400);
  await owner.get(`/${PRIVATE_TEXT}`).expect(404);
  await owner.get(`/items/%${PRIVATE_TEXT}`).expect(400);
  await owner.get(`/app${guestPath}`).expect(404);
  await owner
    .post('/items')
    .type('json')
    .send(`{"title": ${PRIVATE_TEXT}`)
    .expect(400);
  await owner
    .post('/imports/quip-account', {
      workspaceId: workspace.id,
      token: PRIVATE_TEXT,
    })
    .expect(400);
}

/** PostgreSQL reports a violated constraint with the whole row, and Drizzle adds the query's parameters. */
function refuseInserts(database, tableName: string) {
  return runQuery(
    { database },
    `alter table ${tableName} add constraint refuse_${tableName} check (false) not valid`,
  );
}

async function runFailingFlows(
  server,
  database,
  { owner, member, item, agentToken },
) {
  await refuseInserts(database, 'messages');
  await requestSend(owner, item, { body: PRIVATE_TEXT }).expect(500);
  const socket = await owner.connectSocket();
  await socket.emitWithAck('chat:send', {
    roomId: item.id,
    clientId: randomUUID(),
    body: PRIVATE_TEXT,
  });
  const mcpClient = await connectMcpClient(server.url, agentToken);
  await expect(
    callTool(mcpClient, 'send_message', {
      itemId: item.id,
      body: PRIVATE_TEXT,
    }),
  ).rejects.toThrow('internal_error');

  // The first fails a listener of the compaction, and the second the job that announces an agent's edit.
  await refuseInserts(database, 'item_search_rows');
  await refuseInserts(database, 'notifications');
  const { editDoc } = await openReplica(await member.connectSocket(), item.id);
  await editDoc(doc => appendParagraph(doc, PRIVATE_TEXT));
  await callTool(mcpClient, 'edit_document', {
    itemId: item.id,
    operations: [{ type: 'append', markdown: PRIVATE_TEXT }],
  });
  await mcpClient.close();
}

beforeAll(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'sheaf-logs-'));
  const logPath = path.join(directory, 'server.log');
  const logFile = await open(logPath, 'a');
  const [database, mail, quip] = await Promise.all([
    createTemporaryDatabase(),
    startMailServer(),
    startFakeQuipServer(),
  ]);
  const server = new ServerProcess(
    await findFreePort(),
    {
      DATABASE_URL: database.url,
      SMTP_URL: mail.url,
      QUIP_API_URL: quip.url,
      WEB_BUILD_DIRECTORY: directory,
      LOG_LEVEL: 'info',
    },
    'build/src/main.js',
  );
  try {
    await server.start(logFile.fd);
    const context = await runSuccessfulFlows(server, mail);
    await runRefusedFlows(server, context);
    await runFailingFlows(server, database, context);
    await mail.stop();
    await context.owner
      .post('/auth/code', { email: context.owner.email })
      .expect(503);
    await vi.waitUntil(
      async () => {
        log = await readFile(logPath, 'utf8');
        return [
          'refuse_item_search_rows',
          'refuse_notifications',
          'POST /auth/code 503',
        ].every(text => log.includes(text));
      },
      { timeout: 20_000 },
    );
  } finally {
    closeTestSockets();
    await server.stop();
    await Promise.all([
      database.drop(),
      mail.stop(),
      quip.stop(),
      logFile.close(),
    ]);
    await rm(directory, { recursive: true });
  }
}, 90_000);

it('logs a request by its route pattern', () => {
  expect(log).toContain('GET /guest/:token 200');
});

it('logs the cause of a failed request, socket event and tool call', () => {
  expect(log.match(/refuse_messages/g)).toHaveLength(3);
});

it('logs no name, text or invalid token', () => {
  expect(log.split('\n').filter(line => line.includes(PRIVATE_TEXT))).toEqual(
    [],
  );
});

it('logs no token, code or address', () => {
  // A six-digit code can equal the process id, or a part of a timestamp.
  const text = log.replaceAll(/"(pid|time|timestamp)":\d+/g, '');
  const loggedSecrets = Object.entries(secrets).filter(([, secret]) =>
    new RegExp(`\\b${secret}\\b`).test(text),
  );

  expect(loggedSecrets).toEqual([]);
});
