import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { receiveLink } from '../support/links';
import { renderSignedInApp } from '../support/renderApp';
import { createErrorResponse } from '../support/testBackend';
import { createTestItem } from '../support/testData';

const DECK = createTestItem({ type: 'deck' });
const ROUTES = {
  [`GET /items/${DECK.id}`]: DECK,
  'GET /imports/deleted': createErrorResponse(404, 'not_found'),
  'GET /guest/revoked': createErrorResponse(404, 'not_found'),
};

it.each([
  ['passkeys', 'No passkeys yet'],
  ['workspace/agents/00000000-0000-4000-8000-000000000200', 'No activity yet'],
  [`items/${DECK.id}/present`, 'No slides yet'],
  ['imports/deleted', 'No access'],
  ['guest/revoked', 'This link no longer works'],
])('the screen at %s says "%s"', async (path, expectedText) => {
  Linking.getInitialURL.mockResolvedValue(null);
  await renderSignedInApp({ routes: ROUTES });

  await receiveLink(`sheaf://app/${path}`);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
