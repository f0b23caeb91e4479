import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createTestClient, createTestUser } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const PNG_BYTES = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');

const server = useTestServer();

function uploadAvatar({ token }, bytes = PNG_BYTES) {
  return supertest(server.url)
    .post('/users/me/avatar')
    .auth(token, { type: 'bearer' })
    .type('application/octet-stream')
    .send(bytes);
}

describe('the profile photo', () => {
  it('is served at its address without a token', async () => {
    const { body: user } = await uploadAvatar(
      await createTestUser(server),
    ).expect(200);

    const response = await createTestClient(server)
      .get(user.avatarUrl)
      .expect('Content-Type', 'image/png');

    expect(response.body).toEqual(PNG_BYTES);
  });

  it.each([
    ['a replacement', user => uploadAvatar(user)],
    ['its removal', user => user.delete('/users/me/avatar')],
    ['the account’s deletion', user => user.delete('/users/me')],
  ])('is gone after %s', async (_name, sendRequest) => {
    const user = await createTestUser(server);
    const { body } = await uploadAvatar(user);

    await sendRequest(user);

    await createTestClient(server).get(body.avatarUrl).expect(404);
  });

  it('refuses a file that is not a raster image', async () => {
    const response = await uploadAvatar(
      await createTestUser(server),
      Buffer.from('<svg/>'),
    );

    expect(response.body.reason).toBe('unsupported_image');
  });
});
