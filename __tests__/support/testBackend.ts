import { cleanup } from '@testing-library/react-native';
import {
  createErrorResponse,
  createPage,
  startStandInServer,
} from '../../dev/servers/standInServer';
import {
  createTestItem,
  TEST_PARTICIPANTS,
  TEST_USER,
  TEST_WORKSPACE,
} from './testData';

export { createErrorResponse, createPage };

const DEFAULT_ROUTES = {
  'GET /health': { status: 'ok' },
  'POST /auth/verify': { token: 'test-token', user: TEST_USER },
  'GET /users/me': TEST_USER,
  'GET /workspaces': createPage([TEST_WORKSPACE]),
  [`GET /workspaces/${TEST_WORKSPACE.id}/participants`]:
    createPage(TEST_PARTICIPANTS),
  [`GET /items/${createTestItem().id}`]: createTestItem(),
};

const stopFunctions = [];

afterEach(async () => {
  cleanup();
  await Promise.all(stopFunctions.splice(0).map(stop => stop()));
});

/**
 * The stand-in server with scripted responses. `routes` maps "METHOD /path" to a body, an error
 * response, or a function of `{ body, query }`; `events` maps a socket event to a function that
 * returns its acknowledgement. Any other GET is an empty page.
 */
export async function startTestBackend(routes = {}, events = {}) {
  const requests = [];
  const { stop, ...standIn } = await startStandInServer({
    events,
    handleCall(call) {
      requests.push(call);
      const handler =
        routes[call.route] ??
        DEFAULT_ROUTES[call.route] ??
        (call.route.startsWith('GET ') ? createPage([]) : {});
      return typeof handler === 'function' ? handler(call) : handler;
    },
  });
  stopFunctions.push(stop);
  return { ...standIn, routes, requests };
}
