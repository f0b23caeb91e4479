import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { showToast } from '../../src/components/Toast';
import {
  pressButton,
  renderApp,
  renderSignedInApp,
} from '../support/renderApp';
import { createPage } from '../support/testBackend';
import { createTestItem } from '../support/testData';

const EMPTY_HOME_TITLE = 'Create your first document';

/** The headings and controls that a screen reader reaches, in order. */
function listReadingOrder() {
  return screen
    .getAllByRole(/^(heading|button|tab|menuitem)$/)
    .map(
      ({ props }) =>
        `${props.role}: ${props.accessibilityLabel ?? props['aria-label'] ?? props.children}`,
    );
}

async function renderEmptyHome() {
  const result = await renderSignedInApp();
  await screen.findByText(EMPTY_HOME_TITLE);
  return result;
}

async function openNewFolderSheet() {
  await pressButton('Create');
  await pressButton('New folder', 'menuitem');
  await screen.findByLabelText('Folder name');
}

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

describe('the reading order', () => {
  it('of sign-in starts with its heading', async () => {
    await renderApp();
    await screen.findByLabelText('E-mail');

    expect(listReadingOrder()).toEqual([
      'heading: Welcome to Sheaf',
      'button: E-mail me a code',
      'button: Sign in with a passkey',
    ]);
  });

  it('of Home is the header, the content and the tabs', async () => {
    await renderEmptyHome();

    expect(listReadingOrder()).toEqual([
      'heading: Sheaf',
      `heading: ${EMPTY_HOME_TITLE}`,
      'button: New doc',
      'button: Import',
      'button: Create',
      'tab: Home',
      'tab: Chat',
      'tab: Search',
      'tab: Inbox',
      'tab: Workspace',
    ]);
  });

  it('is confined to an open menu', async () => {
    await renderEmptyHome();

    await pressButton('Create');

    expect(listReadingOrder()).toEqual([
      'menuitem: New doc',
      'menuitem: New sheet',
      'menuitem: New deck',
      'menuitem: New folder',
      'button: Close menu',
    ]);
  });

  it('is confined to an open sheet', async () => {
    await renderEmptyHome();

    await openNewFolderSheet();

    expect(listReadingOrder()).toEqual([
      'heading: New folder',
      'button: Close',
      'button: Create folder',
    ]);
  });

  it('returns to the screen when the back button closes a sheet', async () => {
    const { services } = await renderEmptyHome();
    const expectedOrder = listReadingOrder();
    await openNewFolderSheet();

    const [dismissListener] = services.addDismissListener.mock.lastCall;
    act(() => dismissListener());

    expect(listReadingOrder()).toEqual(expectedOrder);
  });
});

it('a screen reader opens a row’s menu with an action', async () => {
  await renderSignedInApp({
    routes: { 'GET /items': createPage([createTestItem()]) },
  });
  const [row] = await screen.findAllByRole('button', { name: /Move plan/ });

  fireEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(
    await screen.findByRole('menuitem', { name: 'Rename' }),
  ).toBeOnTheScreen();
});

describe('the screen reader announces', () => {
  it('the title of a sheet', async () => {
    await renderEmptyHome();

    await openNewFolderSheet();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'New folder',
    );
  });

  it('a field’s error', async () => {
    await renderApp();

    await pressButton('E-mail me a code');

    await waitFor(() =>
      expect(
        AccessibilityInfo.announceForAccessibility,
      ).toHaveBeenLastCalledWith('Enter a valid e-mail address.'),
    );
  });

  it('a toast', async () => {
    await renderApp();
    await screen.findByLabelText('E-mail');

    act(() => showToast('Copied'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Copied',
    );
  });
});
