import type { Request } from 'express';

/** Passes the raw body to `readBody`. The socket stays open when that rejects, so that the error reaches the client. */
export function consumeRequestBody<Result>(
  request: Request,
  readBody: (body: AsyncIterable<Uint8Array>) => Promise<Result>,
): Promise<Result> {
  return readBody(request.iterator({ destroyOnReturn: false })).finally(() =>
    request.resume(),
  );
}
