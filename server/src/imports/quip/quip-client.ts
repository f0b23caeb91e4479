import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';
import { getWaitMs, isThrottled } from './rate-limit.ts';

const REQUEST_TIMEOUT_MS = 120_000;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RESPONSE_BYTES = 50 * 1024 ** 2;
const BULK_ID_COUNT = 100;
const MAX_PAGING_RESTART_COUNT = 2;

const cursorSchema = z.object({
  response_metadata: z.object({ next_cursor: z.string().nullish() }).optional(),
});

/** `status` is 0 when there was no response, and 200 for an unexpected body. */
export class QuipError extends Error {
  constructor(readonly status: number) {
    super(`Quip request failed with status ${status}`);
  }

  /** The error concerns one thread, folder or blob. */
  get isAboutResource(): boolean {
    return this.status !== 401 && this.status !== 0;
  }
}

interface QuipClientOptions {
  baseUrl: string;
  token: string;
  /** For server errors, and twice as many for an outage. A throttled request is repeated without limit. */
  maxAttemptCount: number;
  /** Called with the end of a rate-limit wait, and with null after it. */
  onWait: (endTime: Date | null) => void;
  signal?: AbortSignal;
}

type Query = Record<string, string>;

/** Sends the token to `baseUrl` only; a redirect is an error. */
export class QuipClient {
  private nextRequestTimeMs = 0;

  constructor(private readonly options: QuipClientOptions) {}

  async fetchJson<Body>(
    path: string,
    schema: z.ZodType<Body>,
    query: Query = {},
  ): Promise<Body> {
    const bytes = await this.fetchBytes(path, query);
    try {
      return schema.parse(JSON.parse(bytes.toString()));
    } catch {
      throw new QuipError(200);
    }
  }

  /** An expired cursor gives 400, and paging then restarts. */
  async fetchPages<Body>(
    path: string,
    schema: z.ZodType<Body>,
    query: Query = {},
    restartCount = 0,
  ): Promise<Body[]> {
    const pages: Body[] = [];
    let cursor = '';
    try {
      do {
        const page = await this.fetchJson(
          path,
          schema.and(cursorSchema),
          cursor ? { ...query, cursor } : query,
        );
        pages.push(page);
        cursor = page.response_metadata?.next_cursor ?? '';
      } while (cursor);
      return pages;
    } catch (error) {
      if (
        cursor &&
        error instanceof QuipError &&
        error.status === 400 &&
        restartCount < MAX_PAGING_RESTART_COUNT
      ) {
        return this.fetchPages(path, schema, query, restartCount + 1);
      }
      throw error;
    }
  }

  /** Omits the ids that cannot be read. A bulk request that fails is repeated for each id. */
  async fetchByIds<Value>(
    path: string,
    schema: z.ZodType<Value>,
    ids: string[],
    query: Query = {},
  ): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    const batches = Array.from(
      { length: Math.ceil(ids.length / BULK_ID_COUNT) },
      (_, index) =>
        ids.slice(index * BULK_ID_COUNT, (index + 1) * BULK_ID_COUNT),
    );
    for (const batch of batches) {
      try {
        const body = await this.fetchJson(
          path,
          z.record(z.string(), z.unknown()),
          { ...query, ids: batch.join(',') },
        );
        for (const id of batch) {
          const { data } = schema.safeParse(body[id]);
          if (data !== undefined) {
            values.set(id, data);
          }
        }
      } catch (error) {
        if (!(error instanceof QuipError && error.isAboutResource)) {
          throw error;
        }
        if (batch.length > 1) {
          batches.push(...batch.map(id => [id]));
        }
      }
    }
    return values;
  }

  async fetchBytes(path: string, query: Query = {}): Promise<Buffer> {
    const { maxAttemptCount, signal } = this.options;
    let attemptCount = 0;
    for (;;) {
      await this.waitForQuota();
      const { status, headers, bytes } = await this.sendRequest(path, query);
      const wasThrottled =
        status !== 200 && isThrottled(status, headers, bytes.toString());
      this.nextRequestTimeMs = Date.now() + getWaitMs(headers, wasThrottled);
      if (status === 200) {
        return bytes;
      }
      if (!wasThrottled) {
        const isOutage = status === 0 || status === 503;
        if (
          (status < 500 && !isOutage) ||
          ++attemptCount >= maxAttemptCount * (isOutage ? 2 : 1)
        ) {
          throw new QuipError(status);
        }
        await delay(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), undefined, {
          signal,
        });
      }
    }
  }

  private async waitForQuota(): Promise<void> {
    const { onWait, signal } = this.options;
    // A timer can fire a millisecond early, which would be inside the exhausted window.
    while (Date.now() < this.nextRequestTimeMs) {
      onWait(new Date(this.nextRequestTimeMs));
      await delay(this.nextRequestTimeMs - Date.now(), undefined, { signal });
      onWait(null);
    }
  }

  private async sendRequest(path: string, query: Query) {
    const { baseUrl, token, signal } = this.options;
    const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(
        `${baseUrl.replace(/\/$/, '')}${path}?${new URLSearchParams(query).toString()}`,
        {
          headers: { Authorization: `Bearer ${token}` },
          redirect: 'manual',
          signal: signal
            ? AbortSignal.any([signal, timeoutSignal])
            : timeoutSignal,
        },
      );
      const parts: Uint8Array[] = [];
      let byteCount = 0;
      for await (const part of response.body ?? []) {
        byteCount += part.byteLength;
        if (byteCount > MAX_RESPONSE_BYTES) {
          return {
            status: 413,
            headers: response.headers,
            bytes: Buffer.alloc(0),
          };
        }
        parts.push(part);
      }
      return {
        status: response.status,
        headers: response.headers,
        bytes: Buffer.concat(parts),
      };
    } catch {
      signal?.throwIfAborted();
      return { status: 0, headers: new Headers(), bytes: Buffer.alloc(0) };
    }
  }
}
