import { unavailableBilling } from '../../src/services/Billing';
import { createWebServices } from '../../web/createWebServices';
import { renderApp } from '../../web/renderApp';
import { FakeBilling } from '../fakes/FakeBilling';
import { FakePush } from '../fakes/FakePush';
import { SERVER_PORT, WEB_PORT } from '../ports';
import { setFontScale } from './fontScale';

// Vite serves this entry point in development; in browser tests the server itself does.
const isServedByVite = location.port === String(WEB_PORT);
const serverUrl = isServedByVite
  ? `http://${location.hostname}:${SERVER_PORT}`
  : location.origin;

// The query string chooses the fakes' outcomes, such as ?push=denied.
const query = new URLSearchParams(location.search);
const billing =
  query.get('billing') === 'unavailable'
    ? unavailableBilling
    : new FakeBilling({
        outcome: query.get('billing'),
        plan: query.get('storePlan'),
      });
const push = new FakePush(
  query.get('push') === 'denied' ? 'denied' : undefined,
);
// Lets a browser test or the console emit a push and change the text size.
Object.assign(window, { fakePush: push, setFontScale });

renderApp({ ...createWebServices(serverUrl), billing, push });
