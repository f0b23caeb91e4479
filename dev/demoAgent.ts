import { setTimeout as delay } from 'node:timers/promises';
import { hasErrorCode } from '../src/api/errors';
import type { Schemas } from '../src/api/types';
import { unwrapResponse } from '../src/api/unwrapResponse';
import { type ApiClient, createApiClient } from './seed/apiClient';

const POLL_WAIT_SECONDS = 25;
const RETRY_DELAY_MS = 3000;
const SET_COMMAND = /\bset ([a-z]{1,3}\d+) to (.+)/i;
const ADD_COMMAND = /\badd (.+)/is;
const HELP =
  'I’m a scripted demo agent. On a doc, ask me to “add Call the carrier”. On a sheet, ask me to “set B3 to 9800”.';

/** Answers mentions from a script, through the public API, until its token is revoked. */
export async function runDemoAgent(
  serverUrl: string,
  token: string,
): Promise<void> {
  const api = createApiClient(serverUrl, token);
  for (;;) {
    try {
      await answerTasks(api, POLL_WAIT_SECONDS);
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) {
        console.log('[agent] The demo agent was revoked.');
        return;
      }
      // The development server restarts whenever its source changes.
      await delay(RETRY_DELAY_MS);
    }
  }
}

export async function answerTasks(
  api: ApiClient,
  waitSeconds = 0,
): Promise<void> {
  const { data: tasks } = await unwrapResponse(
    api.GET('/agent-tasks', { params: { query: { waitSeconds } } }),
  );
  for (const task of tasks.reverse()) {
    const body = await runTask(api, task).then(
      reply => ({ status: 'done' as const, reply }),
      (error: Error) => ({
        status: 'failed' as const,
        reply: `That didn’t work: ${error.message}`,
      }),
    );
    await unwrapResponse(
      api.PATCH('/agent-tasks/{id}', {
        params: { path: { id: task.id } },
        body,
      }),
    );
  }
}

/** Returns the reply. */
async function runTask(
  api: ApiClient,
  { itemId, text }: Schemas['AgentTask'],
): Promise<string> {
  if (!itemId) {
    return HELP;
  }
  const params = { path: { id: itemId } };
  const [, ref, raw] = SET_COMMAND.exec(text) ?? [];
  if (ref) {
    await unwrapResponse(
      api.PATCH('/items/{id}/cells', {
        params,
        body: { cells: [{ ref: ref.toUpperCase(), raw }] },
      }),
    );
    return `Done. ${ref.toUpperCase()} is now ${raw}.`;
  }
  const [, markdown] = ADD_COMMAND.exec(text) ?? [];
  if (markdown) {
    await unwrapResponse(
      api.POST('/items/{id}/blocks/edits', {
        params,
        body: { operations: [{ type: 'append', markdown }] },
      }),
    );
    return 'Done. I added it at the end of the doc.';
  }
  return HELP;
}
