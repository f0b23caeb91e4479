import type { z } from 'zod';
import { parseSettings } from '../config/settings.ts';
import { exitWithError, StartupError } from '../config/startup-error.ts';
import {
  createDatabase,
  createPool,
  type Executor,
} from '../database/database.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { JobsService } from '../jobs/jobs.service.ts';

interface Command<Arguments> {
  usage: string;
  argumentsSchema: z.ZodType<Arguments>;
  /** Runs in one transaction and returns the line to print. A running server executes the jobs. */
  execute(
    commandArguments: Arguments,
    transaction: Executor,
    jobs: JobsService,
  ): Promise<string>;
}

/** Runs an operator command with the server's settings and the process's arguments. */
export async function runCommand<Arguments>(
  command: Command<Arguments>,
): Promise<void> {
  try {
    const result = command.argumentsSchema.safeParse(process.argv.slice(2));
    if (!result.success) {
      throw new StartupError(`Usage: ${command.usage}`);
    }
    const settings = parseSettings(process.env);
    await migrateDatabase(settings.DATABASE_URL);
    const database = createDatabase(createPool(settings.DATABASE_URL, 1));
    console.log(
      await database.transaction(transaction =>
        command.execute(result.data, transaction, new JobsService(settings)),
      ),
    );
    await database.$client.end();
  } catch (error) {
    exitWithError(error);
  }
}
