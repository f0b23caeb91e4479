import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const SQL_STATES = {
  foreign_key_violation: '23503',
  deadlock_detected: '40P01',
};
const MAX_DEADLOCK_ATTEMPT_COUNT = 5;

export function isDatabaseError(
  error: unknown,
  conditionName: keyof typeof SQL_STATES,
): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === SQL_STATES[conditionName]
  );
}

/** For a cascading delete, which locks rows in an order that other transactions cannot follow. */
export async function retryOnDeadlock<Result>(
  runTransaction: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await runTransaction();
    } catch (error) {
      if (
        attemptCount === MAX_DEADLOCK_ATTEMPT_COUNT ||
        !isDatabaseError(error, 'deadlock_detected')
      ) {
        throw error;
      }
    }
  }
}
