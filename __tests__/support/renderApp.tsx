import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createPage, startTestBackend } from './testBackend';
import { createTestItem, TEST_USER } from './testData';
import { createTestServices } from './testServices';

export async function renderApp({
  routes = {},
  events = {},
  services: overrides = {},
} = {}) {
  const backend = await startTestBackend(routes, events);
  const services = createTestServices({
    serverUrl: backend.serverUrl,
    ...overrides,
  });
  render(<App services={services} />);
  return { backend, services };
}

export async function pressButton(name: string | RegExp, role = 'button') {
  const [button] = await screen.findAllByRole(role, { name });
  fireEvent.press(button);
}

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignInCode() {
  await typeInto('E-mail', TEST_USER.email);
  await pressButton('E-mail me a code');
  await typeInto('Six-digit code', '123456');
}

/** Signs in through the screens and enters the test workspace. */
export async function renderSignedInApp(options?) {
  const result = await renderApp(options);
  await submitSignInCode();
  await pressButton(/members/);
  await screen.findByRole('tab', { name: 'Home' });
  return result;
}

/** Signs in and opens `item` from Home. */
export async function renderOpenItem({
  item = createTestItem(),
  routes = {},
  ...options
} = {}) {
  const itemRoutes = {
    'GET /items': createPage([item]),
    [`GET /items/${item.id}`]: item,
  };
  const result = await renderSignedInApp({
    routes: { ...itemRoutes, ...routes },
    ...options,
  });
  await pressButton(new RegExp(item.title));
  return result;
}
