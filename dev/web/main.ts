import { createWebServices } from '../../web/createWebServices';
import { renderApp } from '../../web/renderApp';
import { SERVER_PORT, WEB_PORT } from '../ports';
import { FakePush } from '../fakes/FakePush';
import { FakeBilling } from '../fakes/FakeBilling';

// Vite serves this entry point in development; in browser tests the server itself does.
const isServedByVite = location.port === String(WEB_PORT);
const serverUrl = isServedByVite
  ? `http://${location.hostname}:${SERVER_PORT}`
  : location.origin;

// The query string chooses the fakes' outcomes, such as ?push=denied.
const query = new URLSearchParams(location.search);
const billing = new FakeBilling({
  outcome: query.get('billing'),
  plan: query.get('storePlan'),
});
const push = new FakePush(
  query.get('push') === 'denied' ? 'denied' : undefined,
);
// Lets a browser test or the console emit a push.
Object.assign(window, { fakePush: push });

renderApp({ ...createWebServices(serverUrl), billing, push });
