import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { IP_ADDRESS_LIMIT } from '../../src/auth/sign-in-codes.service.ts';
import {
  MAX_JSON_BODY_BYTES,
  MAX_REQUESTS_PER_MINUTE,
  MAX_SOCKET_EVENTS_PER_MINUTE,
} from '../../src/content/limits.ts';
import { AttemptsService } from '../../src/rate-limits/attempts.service.ts';
import { createTestUser } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const CONNECTION_COUNT = 10;

const server = useTestServer({ settings: { TRUSTED_PROXY_COUNT: '1' } });

function createBodyOfSize(byteCount) {
  const body = { displayName: 'Maya', padding: '' };
  return {
    ...body,
    padding: 'x'.repeat(byteCount - JSON.stringify(body).length),
  };
}

describe('the JSON body limit', () => {
  it('accepts a body at the limit', async () => {
    const user = await createTestUser(server);

    expect(
      (await user.patch('/users/me', createBodyOfSize(MAX_JSON_BODY_BYTES)))
        .status,
    ).toBe(200);
  });

  it('names the limit for a larger body', async () => {
    const user = await createTestUser(server);

    const { body } = await user.patch(
      '/users/me',
      createBodyOfSize(MAX_JSON_BODY_BYTES + 1),
    );

    expect(body).toEqual({
      code: 'payload_too_large',
      message: expect.stringContaining(String(MAX_JSON_BODY_BYTES)),
    });
  });
});

describe('rate limits', () => {
  it(
    'refuse only the token that exceeds its requests a minute',
    { timeout: 60_000 },
    async () => {
      const [user, otherUser] = [
        await createTestUser(server),
        await createTestUser(server),
      ];
      // In parallel, so that a slow machine also sends them all within the minute.
      await Promise.all(
        Array.from({ length: CONNECTION_COUNT }, async () => {
          for (
            let count = 0;
            count < MAX_REQUESTS_PER_MINUTE / CONNECTION_COUNT;
            count++
          ) {
            await user.get('/items/invalid-id').expect(400);
          }
        }),
      );

      expect((await user.get('/users/me')).body.code).toBe('rate_limited');
      expect((await otherUser.get('/users/me')).status).toBe(200);
    },
  );

  it('count sign-in codes by the client address behind a proxy', async () => {
    const requestCode = (address, email) =>
      supertest(server.url)
        .post('/auth/code')
        .set('X-Forwarded-For', address)
        .send({ email });
    for (
      let attemptCount = 0;
      attemptCount < IP_ADDRESS_LIMIT.maxCount - 1;
      attemptCount++
    ) {
      await server.app
        .get(AttemptsService)
        .recordAttempt(IP_ADDRESS_LIMIT, '127.0.0.2');
    }

    expect((await requestCode('127.0.0.2', 'first@example.com')).status).toBe(
      204,
    );
    expect((await requestCode('127.0.0.2', 'second@example.com')).status).toBe(
      429,
    );
    // The proxy appends the true address to whatever the client sent.
    expect(
      (await requestCode('127.0.0.4, 127.0.0.2', 'second@example.com')).status,
    ).toBe(429);
    expect((await requestCode('127.0.0.3', 'third@example.com')).status).toBe(
      204,
    );
  });

  it('refuse socket events beyond their own limit', async () => {
    const socket = await (await createTestUser(server)).connectSocket();
    for (
      let eventCount = 0;
      eventCount < MAX_SOCKET_EVENTS_PER_MINUTE - 1;
      eventCount++
    ) {
      socket.emit('unknown-event');
    }

    const request = { roomId: randomUUID() };
    expect(await socket.emitWithAck('leave', request)).toEqual({});
    expect((await socket.emitWithAck('leave', request)).error.code).toBe(
      'rate_limited',
    );
  });
});
