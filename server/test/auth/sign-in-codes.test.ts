import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions, signInCodes } from '../../src/auth/auth.tables.ts';
import { users } from '../../src/users/users.tables.ts';
import { createTestClient, createTestUser } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function requestCode(email = `${randomUUID()}@example.com`) {
  await createTestClient(server).post('/auth/code', { email }).expect(204);
  const code = server.mail.codes.get(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(body) {
  return createTestClient(server).post('/auth/verify', body);
}

describe('sign-in codes', () => {
  it('exchanges the mailed code for a working token', async () => {
    const { email, code } = await requestCode();

    const { body } = await verifyCode({ email, code });

    const response = await createTestClient(server, body.token).get(
      '/users/me',
    );
    expect(response.body.email).toBe(email);
  });

  it('ignores case and spaces in the address', async () => {
    const { email, code } = await requestCode();

    const response = await verifyCode({
      email: ` ${email.toUpperCase()} `,
      code,
    });

    expect(response.body.user.email).toBe(email);
  });

  it('answers a wrong code with 400', async () => {
    const { email, wrongCode } = await requestCode();

    const response = await verifyCode({ email, code: wrongCode });

    expect(response).toMatchObject({
      status: 400,
      body: { reason: 'code_incorrect' },
    });
  });

  it('accepts a code once', async () => {
    const { email, code } = await requestCode();
    await verifyCode({ email, code });

    expect((await verifyCode({ email, code })).status).toBe(400);
  });

  it('accepts a retry of the request that used the code', async () => {
    const { email, code } = await requestCode();
    const requestId = randomUUID();
    await verifyCode({ email, code, requestId });

    expect((await verifyCode({ email, code, requestId })).status).toBe(200);
  });

  it('refuses the sixth guess even when it is right', async () => {
    const { email, code, wrongCode } = await requestCode();
    await Promise.all(
      Array.from({ length: 5 }, () => verifyCode({ email, code: wrongCode })),
    );

    expect((await verifyCode({ email, code })).status).toBe(400);
  });

  it('refuses a code after 10 minutes', async () => {
    const { email, code } = await requestCode();
    await server.database
      .update(signInCodes)
      .set({ createdAt: sql`now() - interval '10 minutes'` })
      .where(eq(signInCodes.email, email));

    expect((await verifyCode({ email, code })).body.reason).toBe(
      'code_expired',
    );
  });

  it('sends at most 5 codes to an address in 15 minutes', async () => {
    const email = 'limited@example.com';

    const responses = await Promise.all(
      Array.from({ length: 6 }, () =>
        createTestClient(server).post('/auth/code', { email }),
      ),
    );

    expect(
      responses.map(response => response.status).sort((a, b) => a - b),
    ).toEqual([204, 204, 204, 204, 204, 429]);
  });

  it('refuses a disabled account with 403', async () => {
    const user = await createTestUser(server);
    await server.database
      .update(users)
      .set({ disabledAt: new Date() })
      .where(eq(users.id, user.id));
    const { email, code } = await requestCode(user.email);

    expect((await verifyCode({ email, code })).status).toBe(403);
  });
});

describe('sessions', () => {
  it('refuses a request without a token', async () => {
    expect((await createTestClient(server).get('/workspaces')).body.code).toBe(
      'unauthenticated',
    );
  });

  it('expires a token after 90 days without use', async () => {
    const user = await createTestUser(server);
    await server.database
      .update(sessions)
      .set({ lastUsedAt: sql`now() - interval '91 days'` })
      .where(eq(sessions.userId, user.id));

    expect((await user.get('/users/me')).status).toBe(401);
  });

  it('disconnects the sockets of a session that signs out', async () => {
    const user = await createTestUser(server);
    const socket = await user.connectSocket();

    await user.delete('/auth/session');

    await expect.poll(() => socket.connected).toBe(false);
  });
});
