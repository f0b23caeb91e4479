import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error.ts';

const MAX_REPORTED_ISSUE_COUNT = 5;

interface ValidationIssue {
  message: string;
  path?: readonly (PropertyKey | { key: PropertyKey })[];
}

export function createValidationError(
  issues: readonly ValidationIssue[],
): ApiError {
  const messages = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path = [], message }) => {
      const keys = path.map(segment =>
        String(typeof segment === 'object' ? segment.key : segment),
      );
      return keys.length > 0 ? `${keys.join('.')}: ${message}` : message;
    });
  return new ApiError('validation_failed', messages.join('; '));
}

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: createValidationError,
  });
}
