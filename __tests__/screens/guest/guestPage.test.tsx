import { screen } from '@testing-library/react-native';
import { receiveLink } from '../../support/links';
import { pressButton, renderApp } from '../../support/renderApp';
import { createErrorResponse } from '../../support/testBackend';

function createTab(name, text) {
  return {
    id: name,
    name,
    rows: [{ rowIndex: 0, cells: [{ columnIndex: 0, text, align: 'left' }] }],
  };
}

const SHEET = {
  title: 'Budget',
  content: {
    type: 'sheet',
    tabs: [createTab('Costs', 'Freight'), createTab('Staff', 'Drivers')],
  },
};

async function openGuestPage(response) {
  const result = await renderApp({ routes: { 'GET /guest/token': response } });
  await screen.findByLabelText('E-mail');
  await receiveLink('sheaf://app/guest/token');
  return result;
}

describe('the guest page', () => {
  it('shows each tab of a sheet without a session', async () => {
    await openGuestPage(SHEET);
    await screen.findByText('Freight');

    await pressButton('Staff');

    expect(await screen.findByText('Drivers')).toBeOnTheScreen();
  });

  it('loads again after a server error', async () => {
    const { backend } = await openGuestPage(
      createErrorResponse(500, 'internal_error'),
    );
    await screen.findByText('Couldn’t load this page');
    backend.routes['GET /guest/token'] = SHEET;

    await pressButton('Try again');

    expect(await screen.findByText('View only')).toBeOnTheScreen();
  });
});
