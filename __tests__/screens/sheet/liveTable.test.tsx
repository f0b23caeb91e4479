import { act, waitFor } from '@testing-library/react-native';
import { renderOpenItem } from '../../support/renderApp';
import { createErrorResponse } from '../../support/testBackend';
import { createTestItem } from '../../support/testData';
import { createTestEditorPage } from '../../support/testServices';

const SHEET = createTestItem({
  id: '00000000-0000-4000-8000-000000000101',
  type: 'sheet',
  title: 'Salaries',
});
const SOURCE = {
  itemId: SHEET.id,
  tabId: 'main',
  startRowId: '0',
  startColumnId: '0',
  endRowId: '1',
  endColumnId: '1',
};

/** Opens a document with one live table, whose sheet the socket answers with `errorCode`. */
async function openLiveTable(errorCode, itemResponse) {
  const page = createTestEditorPage();
  await renderOpenItem({
    services: { EditorHost: page.EditorHost },
    routes: { [`GET /items/${SHEET.id}`]: itemResponse },
    events: {
      join: ({ itemId }) =>
        itemId === SHEET.id
          ? { error: { code: errorCode, message: errorCode } }
          : undefined,
    },
  });
  await waitFor(() => expect(page.props).toBeDefined());
  act(() => {
    page.sendMessage({ type: 'ready' });
    page.sendMessage({
      type: 'liveTables',
      blocks: [{ blockId: 'table', source: SOURCE }],
    });
  });
  return page;
}

function waitForTitle(page, title) {
  return waitFor(() =>
    expect(
      page.messages.findLast(message => message.type === 'liveTableContent')
        .content.title,
    ).toBe(title),
  );
}

describe('a live table', () => {
  it('shows No access for a sheet that the reader may not open', async () => {
    const page = await openLiveTable(
      'not_found',
      createErrorResponse(404, 'not_found'),
    );

    await waitForTitle(page, 'No access');
  });

  it('says when its sheet is neither on the device nor sent by the server', async () => {
    const page = await openLiveTable('internal_error', SHEET);

    await waitForTitle(page, 'Not available offline');
  });
});
