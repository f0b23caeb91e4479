import { screen } from '@testing-library/react-native';
import {
  pressButton,
  renderSignedInApp,
  typeInto,
} from '../../support/renderApp';
import { createErrorResponse } from '../../support/testBackend';
import { createTestItem } from '../../support/testData';

async function searchFor(query, response) {
  await renderSignedInApp({ routes: { 'GET /search': response } });
  await pressButton('Search', 'tab');
  await typeInto('Search words', query);
}

describe('search', () => {
  it('shows a cell’s address before its snippet', async () => {
    const { id: itemId, title, updatedAt } = createTestItem();
    const result = {
      itemId,
      type: 'sheet',
      title,
      updatedAt,
      label: 'A3',
      highlightedTitle: [{ text: title }],
      snippet: [{ text: 'Freight', isMatch: true }],
    };

    await searchFor('frei', { docs: [result], messages: [], people: [] });

    expect(await screen.findByText('A3 · Freight')).toBeOnTheScreen();
  });

  it('names the query when nothing matches', async () => {
    await searchFor('zeppelin', { docs: [], messages: [], people: [] });

    expect(
      await screen.findByText('No results for “zeppelin”'),
    ).toBeOnTheScreen();
  });

  it('offers another try after a failure', async () => {
    await searchFor('freight', createErrorResponse(500, 'internal_error'));

    expect(
      await screen.findByRole('button', { name: 'Try again' }),
    ).toBeOnTheScreen();
  });
});
