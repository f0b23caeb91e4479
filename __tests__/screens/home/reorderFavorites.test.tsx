import { screen } from '@testing-library/react-native';
import { pressButton, renderSignedInApp } from '../../support/renderApp';
import { createPage } from '../../support/testBackend';
import { createTestItem } from '../../support/testData';

it('keeps the reorder sheet open when Home’s items arrive', async () => {
  let sendItems;
  const itemsPage = new Promise(resolve => (sendItems = resolve));
  const favorites = ['Plan', 'Budget'].map(title =>
    createTestItem({ id: title, title }),
  );
  await renderSignedInApp({
    routes: {
      'GET /favorites': createPage(favorites),
      'GET /items': () => itemsPage,
    },
  });
  await pressButton('Reorder');

  sendItems(createPage(favorites));
  await screen.findByText('All items', { includeHiddenElements: true });

  expect(screen.getByText('Reorder favorites')).toBeOnTheScreen();
});
