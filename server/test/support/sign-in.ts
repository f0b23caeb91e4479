import { randomUUID } from 'node:crypto';
import { createTestClient } from './factories.ts';

/** A new user of a server in another process. */
export async function signInWithCode(server, mail) {
  const email = `${randomUUID()}@example.com`;
  await createTestClient(server).post('/auth/code', { email }).expect(204);
  const { body } = await createTestClient(server)
    .post('/auth/verify', { email, code: mail.codes.get(email) })
    .expect(200);
  return { ...body.user, ...createTestClient(server, body.token) };
}
