import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { StartupError } from '../config/startup-error.ts';
import { emailSchema } from '../content/text.ts';
import { DISCONNECT_USER_JOB } from '../users/accounts.service.ts';
import { users } from '../users/users.tables.ts';
import { runCommand } from './run-command.ts';

await runCommand({
  usage: 'set-account-status <email> <disabled|enabled>',
  argumentsSchema: z.tuple([emailSchema, z.enum(['disabled', 'enabled'])]),
  async execute([email, status], transaction, jobs) {
    const disabledAt = status === 'disabled' ? new Date() : null;
    const [user] = await transaction
      .update(users)
      .set({ disabledAt })
      .where(eq(users.email, email))
      .returning();
    if (!user) {
      throw new StartupError(`No account has the address ${email}.`);
    }
    if (disabledAt) {
      await jobs.enqueueJob(transaction, DISCONNECT_USER_JOB, {
        userId: user.id,
      });
    }
    return `Account ${email} is ${status}.`;
  },
});
