import type { ErrorBody } from './types';

/** The server answered with an error, over REST or the socket. */
export class ApiError extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.message);
  }
}

/** The server did not answer. */
export class NetworkError extends Error {}

function parseErrorBody(text: string): ErrorBody | undefined {
  try {
    const body = JSON.parse(text);
    return typeof body?.code === 'string' ? body : undefined;
  } catch {
    return undefined;
  }
}

/** The error page of a reverse proxy or a captive portal is a NetworkError: neither a success nor a refusal. */
export function parseErrorResponse(
  status: number,
  text: string,
): ApiError | NetworkError {
  const body = parseErrorBody(text);
  if (body) {
    return new ApiError(body);
  }
  const message = `a proxy answered with status ${status}`;
  return status === 413
    ? new ApiError({ code: 'payload_too_large', message })
    : new NetworkError(message);
}

export function hasErrorCode(error: unknown, code: ErrorBody['code']): boolean {
  return error instanceof ApiError && error.body.code === code;
}

export function hasErrorReason(error: unknown, reason: string): boolean {
  return error instanceof ApiError && error.body.reason === reason;
}

const TRANSIENT_CODES: ErrorBody['code'][] = [
  'internal_error',
  'unavailable',
  'rate_limited',
  'unauthenticated',
  'update_required',
];

/** False when the server has refused the request itself, so that repeating it cannot succeed. */
export function isTransientError(error: unknown): boolean {
  return (
    !(error instanceof ApiError) ||
    TRANSIENT_CODES.includes(error.body.code) ||
    hasErrorReason(error, 'account_refused')
  );
}

/** The text for users, where a screen has nothing more specific to say. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) {
    return 'You’re offline. Try again when you’re connected.';
  }
  switch (error instanceof ApiError ? error.body.code : undefined) {
    case 'rate_limited':
      return 'Too many tries. Wait a few minutes, then try again.';
    case 'forbidden':
      return 'You don’t have permission to do that.';
    case 'not_found':
      return 'That’s no longer available.';
    case 'payload_too_large':
      return 'That’s too large to save.';
    case 'item_limit_reached':
      return 'This workspace has used all the items in its plan.';
    default:
      return 'Something went wrong on our side. Your work is safe.';
  }
}
