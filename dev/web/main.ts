import { createWebServices } from '../../web/createWebServices';
import { renderApp } from '../../web/renderApp';
import { SERVER_PORT, WEB_PORT } from '../ports';

// Vite serves this entry point in development; in browser tests the server itself does.
const isServedByVite = location.port === String(WEB_PORT);
const serverUrl = isServedByVite
  ? `http://${location.hostname}:${SERVER_PORT}`
  : location.origin;

renderApp(createWebServices(serverUrl));
