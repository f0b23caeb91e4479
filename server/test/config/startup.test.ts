import { describe, expect, it } from 'vitest';
import { findFreePort } from '../../dev/server-process.ts';
import { parseSettings } from '../../src/config/settings.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';

describe('start-up', () => {
  it('names every missing setting in one line', () => {
    expect(() => parseSettings({})).toThrow(
      /^[^\n]*DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL[^\n]*$/,
    );
  });

  it('says what to do when PostgreSQL is unreachable', async () => {
    const databaseUrl = `postgres://127.0.0.1:${await findFreePort()}/sheaf`;

    await expect(migrateDatabase(databaseUrl)).rejects.toThrow(
      'start it, or correct DATABASE_URL',
    );
  });
});
