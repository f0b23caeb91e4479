import { NetworkError } from './errors';

/** Sends a copy of `request`, which stays usable. Rejects unless the Sheaf server itself answers in time. */
export async function fetchWithTimeout(
  request: Request,
  timeoutMs: number,
): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(request.clone(), {
      signal: controller.signal,
    });
    // The server's errors are JSON. Any other comes from a proxy or a captive portal.
    if (
      !response.ok &&
      !response.headers.get('Content-Type')?.includes('json')
    ) {
      throw new NetworkError(`status ${response.status} has no JSON body`);
    }
    return response;
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abortRequest);
  }
}
