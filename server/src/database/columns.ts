import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Uint8Array }>({
  dataType: () => 'bytea',
});

export function createIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** Millisecond precision, so that a value survives a round trip through Date and a page cursor. */
export function createTimestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function createInsertTimeColumn() {
  return createTimestampColumn().notNull().defaultNow();
}
