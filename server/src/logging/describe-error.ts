import { DrizzleQueryError } from 'drizzle-orm';

/** Returns loggable text. The message of a DrizzleQueryError contains its bound parameters. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return `${describeError(error.cause)}\nquery: ${error.query}`;
  }
  return error instanceof Error
    ? (error.stack ?? error.message)
    : String(error);
}
