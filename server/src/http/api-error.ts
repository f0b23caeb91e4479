import { HttpException } from '@nestjs/common';
import { z } from 'zod';
import { isDatabaseError } from '../database/errors.ts';

const STATUS_BY_CODE = {
  validation_failed: 400,
  unauthenticated: 401,
  item_limit_reached: 402,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  stale_block: 409,
  payload_too_large: 413,
  update_required: 426,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

export type ErrorCode = keyof typeof STATUS_BY_CODE;

const errorCodes = Object.keys(STATUS_BY_CODE) as ErrorCode[];

export const errorBodySchema = z
  .object({
    code: z.enum(errorCodes),
    message: z.string(),
    reason: z
      .string()
      .optional()
      .describe('Tells apart the causes that share a code.'),
    details: z.unknown().optional(),
  })
  .meta({ id: 'ErrorBody' });

export type ErrorBody = z.infer<typeof errorBodySchema>;

export class ApiError extends Error {
  readonly body: ErrorBody;
  readonly status: number;

  constructor(
    code: ErrorCode,
    message: string,
    extras?: Pick<ErrorBody, 'reason' | 'details'>,
  ) {
    super(message);
    this.body = { code, message, ...extras };
    this.status = STATUS_BY_CODE[code];
  }
}

/** Returns `value`, or throws `not_found` for `resourceName` when it is undefined. */
export function requireFound<Value>(
  value: Value | undefined,
  resourceName: string,
): Value {
  if (value === undefined) {
    throw new ApiError('not_found', `${resourceName} not found`);
  }
  return value;
}

const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  message: z.string(),
  /** Set by the body parser on the error that Nest keeps as the cause. */
  limit: z.number().optional(),
});

/** Converts errors of Nest, Express's parsers and PostgreSQL; anything else is an `internal_error`. */
export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDatabaseError(error, 'foreign_key_violation')) {
    return new ApiError(
      'not_found',
      'a resource that the request names was deleted meanwhile',
    );
  }
  const { data: clientError } = clientErrorSchema.safeParse(
    error instanceof HttpException
      ? {
          ...Object(error.cause),
          status: error.getStatus(),
          message: error.message,
        }
      : error,
  );
  if (!clientError) {
    return new ApiError('internal_error', 'Internal server error');
  }
  const code = errorCodes.find(
    candidate => STATUS_BY_CODE[candidate] === clientError.status,
  );
  const { message, limit } = clientError;
  return new ApiError(
    code ?? 'validation_failed',
    limit ? `${message}: the limit is ${limit} bytes` : message,
  );
}
