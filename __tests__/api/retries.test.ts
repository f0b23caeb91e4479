import { createApiClient } from '../../src/api/client';
import { NetworkError } from '../../src/api/errors';
import { requireSuccess } from '../../src/api/fileRequests';
import { unwrapResponse } from '../../src/api/unwrapResponse';

const PARAMS = { params: { path: { id: '1' } } };
const NO_RESPONSE = undefined;

const createResponse = (status, body = {}) =>
  new Response(JSON.stringify(body), { status });
const createNotFound = () => createResponse(404, { code: 'not_found' });

/** `responses` are consumed in order; every later request gets none. */
function createTestClient(responses) {
  const sentBodies = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async request => {
    const response = responses.shift();
    sentBodies.push(await request.text());
    if (!response) {
      throw new TypeError('Network request failed');
    }
    return response;
  });
  const api = createApiClient({
    serverUrl: 'http://localhost',
    connection: {
      reportResponse() {},
      reportNetworkError() {},
      waitForRetry: async retryIndex => retryIndex < 3,
    },
    getToken: () => 'test-token',
    onAuthFailure() {},
  });
  return { api, sentBodies };
}

afterEach(() => jest.restoreAllMocks());

describe('a request that gets no response', () => {
  it.each([
    ['GET', '/items/{id}', 4],
    ['PATCH', '/folders/{id}', 4],
    ['DELETE', '/items/{id}', 4],
    ['POST', '/items/{id}/threads', 4],
    ['POST', '/agents', 1],
    ['POST', '/workspaces/{id}/invites', 1],
    ['PUT', '/workspaces/{id}/owner', 1],
    ['DELETE', '/users/me', 1],
  ])('%s %s is sent %i time(s)', async (method, path, expectedCount) => {
    const { api, sentBodies } = createTestClient([]);

    await expect(api[method](path, PARAMS)).rejects.toThrow(NetworkError);

    expect(sentBodies).toHaveLength(expectedCount);
  });

  it('is repeated before a later write to the same URL', async () => {
    const { api, sentBodies } = createTestClient([
      NO_RESPONSE,
      createResponse(200),
      createResponse(200),
    ]);

    await Promise.all(
      [true, false].map(isMuted =>
        api.PATCH('/rooms/{id}/state', { ...PARAMS, body: { isMuted } }),
      ),
    );

    expect(sentBodies.map(body => JSON.parse(body).isMuted)).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('succeeds when the repeat of a deletion finds nothing', async () => {
    const { api } = createTestClient([NO_RESPONSE, createNotFound()]);

    await expect(
      unwrapResponse(api.DELETE('/folders/{id}', PARAMS)),
    ).resolves.toBeUndefined();
  });
});

it('reports a first deletion that finds nothing', async () => {
  const { api } = createTestClient([createNotFound()]);

  await expect(
    unwrapResponse(api.DELETE('/folders/{id}', PARAMS)),
  ).rejects.toMatchObject({ body: { code: 'not_found' } });
});

it('repeats a request that a proxy answers with its own error', async () => {
  const { api } = createTestClient([
    createResponse(503, { message: 'no healthy upstream' }),
    createResponse(200, { id: '1' }),
  ]);

  await expect(unwrapResponse(api.GET('/items/{id}', PARAMS))).resolves.toEqual(
    { id: '1' },
  );
});

it('does not repeat a body that is over a proxy’s limit', async () => {
  const { api } = createTestClient([
    new Response('<h1>Too Large</h1>', { status: 413 }),
  ]);

  await expect(
    unwrapResponse(api.POST('/items/{id}/versions', PARAMS)),
  ).rejects.toMatchObject({ body: { code: 'payload_too_large' } });
});

it('reports an upload over a proxy’s limit as too large', () => {
  expect(() =>
    requireSuccess({ status: 413, body: '<h1>Too Large</h1>' }),
  ).toThrow(
    expect.objectContaining({
      body: expect.objectContaining({ code: 'payload_too_large' }),
    }),
  );
});
