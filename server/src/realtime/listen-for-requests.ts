import type { z } from 'zod';
import { reportError } from '../http/error.filter.ts';
import { createValidationError } from '../http/validation.pipe.ts';
import type { ClientSocket } from './channels.ts';

/** Validates, handles and acknowledges `event` as a gateway does, directly on the socket. */
export function listenForRequests<Request>(
  socket: ClientSocket,
  event: string,
  schema: z.ZodType<Request>,
  handler: (request: Request) => Promise<void>,
): void {
  socket.on(event, async (...eventArguments) => {
    const acknowledge = eventArguments.find(
      argument => typeof argument === 'function',
    );
    try {
      const result = schema.safeParse(eventArguments[0]);
      if (!result.success) {
        throw createValidationError(result.error.issues);
      }
      await handler(result.data);
      acknowledge?.({});
    } catch (error) {
      const { body } = reportError(error);
      acknowledge?.({ error: body });
    }
  });
}
