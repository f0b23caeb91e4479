import { screen } from '@testing-library/react-native';
import { receiveLink } from '../../support/links';
import { renderSignedInApp } from '../../support/renderApp';
import { createErrorResponse } from '../../support/testBackend';

const ITEM_ID = '00000000-0000-4000-8000-000000000200';

it.each([
  ['No access', createErrorResponse(404, 'not_found')],
  ['Couldn’t load this item', createErrorResponse(500, 'internal_error')],
])('says "%s" when the request for an item fails', async (title, response) => {
  await renderSignedInApp({ routes: { [`GET /items/${ITEM_ID}`]: response } });

  await receiveLink(`sheaf://app/items/${ITEM_ID}`);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
