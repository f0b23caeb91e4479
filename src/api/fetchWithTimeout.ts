/** Sends a copy of `request`, which stays usable. */
export async function fetchWithTimeout(
  request: Request,
  timeoutMs: number,
): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal?.addEventListener('abort', abortRequest);
  try {
    return await fetch(request.clone(), { signal: controller.signal });
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abortRequest);
  }
}
