import { createApiClient } from '../../src/api/client';
import { isTransientError } from '../../src/api/errors';
import { unwrapResponse } from '../../src/api/unwrapResponse';

function requestThroughProxy(response, onAuthFailure = jest.fn()) {
  const api = createApiClient({
    serverUrl: 'http://localhost',
    connection: {
      reportResponse() {},
      reportNetworkError() {},
      waitForRetry: async () => false,
    },
    getToken: () => 'test-token',
    onAuthFailure,
  });
  return unwrapResponse(
    api.DELETE('/auth/session', { fetch: async () => response }),
  );
}

describe('an error page of a reverse proxy', () => {
  it.each([
    ['an HTML 502', 502, '<h1>Bad Gateway</h1>'],
    ['an empty 502', 502, ''],
    ['a plain text 404', 404, '404 page not found'],
    ['a JSON 503', 503, '{"message":"no healthy upstream"}'],
  ])('leaves queued work queued: %s', async (_description, status, body) => {
    const headers = { 'Content-Length': String(body.length) };

    const error = await requestThroughProxy(
      new Response(body, { status, headers }),
    ).catch(reason => reason);

    expect(error).toBeInstanceOf(Error);
    expect(isTransientError(error)).toBe(true);
  });

  it('does not end the session', async () => {
    const onAuthFailure = jest.fn();

    await expect(
      requestThroughProxy(
        new Response('Unauthorized', { status: 401 }),
        onAuthFailure,
      ),
    ).rejects.toThrow();

    expect(onAuthFailure).not.toHaveBeenCalled();
  });

  it('reports a body over the proxy’s limit as too large', async () => {
    await expect(
      requestThroughProxy(new Response('<h1>Too Large</h1>', { status: 413 })),
    ).rejects.toMatchObject({ body: { code: 'payload_too_large' } });
  });
});
