const DEFAULT_WAIT_MS = 60_000;
const MIN_WAIT_MS = 1000;
const MAX_WAIT_MS = 3_600_000;
const HEADER_PREFIXES = ['x-ratelimit', 'x-company-ratelimit'];

/** A 503 with quota remaining is an outage. */
export function isThrottled(
  status: number,
  headers: Headers,
  body: string,
): boolean {
  return (
    status === 429 ||
    (status === 503 &&
      (listExhaustedQuotas(headers).length > 0 ||
        /over rate limit/i.test(body)))
  );
}

/** The wait before the next request. `Retry-After` counts only when throttled, because Quip also sends it on success. */
export function getWaitMs(
  headers: Headers,
  wasThrottled: boolean,
  nowMs = Date.now(),
): number {
  const resetTimes = listExhaustedQuotas(headers).map(prefix =>
    Number(headers.get(`${prefix}-reset`)),
  );
  if (!wasThrottled && resetTimes.length === 0) {
    return 0;
  }
  const retryAfterSeconds = wasThrottled
    ? ['retry-after', 'x-company-retry-after'].map(name =>
        Number(headers.get(name)),
      )
    : [];
  const waitsMs = [
    ...resetTimes
      .filter(seconds => seconds > 0)
      .map(seconds => seconds * 1000 - nowMs),
    ...retryAfterSeconds
      .filter(seconds => seconds > 0)
      .map(seconds => seconds * 1000),
  ];
  return waitsMs.length === 0
    ? DEFAULT_WAIT_MS
    : Math.min(MAX_WAIT_MS, Math.max(MIN_WAIT_MS, ...waitsMs));
}

function listExhaustedQuotas(headers: Headers): string[] {
  return HEADER_PREFIXES.filter(
    prefix => headers.get(`${prefix}-remaining`) === '0',
  );
}
