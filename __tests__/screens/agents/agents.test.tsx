import { screen, waitFor } from '@testing-library/react-native';
import {
  pressButton,
  renderOpenItem,
  renderSignedInApp,
  typeInto,
} from '../../support/renderApp';
import { createPage } from '../../support/testBackend';
import { createTestItem, TEST_TEAMMATE } from '../../support/testData';

const ITEM_PATH = `/items/${createTestItem().id}`;
const AGENT = {
  id: 'agent',
  name: 'Ledger',
  scope: 'workspace',
  folderIds: [],
  access: 'read',
  lastUsedAt: null,
  revokedAt: null,
  recentRefusalCount: 0,
};

async function openAgents(routes = {}, services = {}) {
  const result = await renderSignedInApp({ routes, services });
  await pressButton('Workspace', 'tab');
  await pressButton(/Agents/);
  return result;
}

describe('adding an agent', () => {
  it('asks for a folder before it creates a token', async () => {
    await openAgents();
    await pressButton('Add agent');
    await typeInto('Name', 'Ledger');

    await pressButton('Create token');

    expect(
      await screen.findByText('Choose at least one folder.'),
    ).toBeOnTheScreen();
  });

  it('offers an MCP configuration with the token', async () => {
    const copyText = jest.fn(async (_text: string) => {});
    const { backend } = await openAgents(
      { 'POST /agents': { agent: AGENT, token: 'shf_secret' } },
      { copyText },
    );
    await pressButton('Add agent');
    await typeInto('Name', 'Ledger');
    await pressButton('Whole workspace', 'radio');
    await pressButton('Create token');

    await pressButton('Copy MCP configuration');

    await screen.findByText('Copied');
    expect(JSON.parse(copyText.mock.calls[0][0]).mcpServers.sheaf).toEqual({
      type: 'http',
      url: `${backend.serverUrl}/mcp`,
      headers: { Authorization: 'Bearer shf_secret' },
    });
  });
});

it('revokes an agent after a confirmation', async () => {
  const { backend } = await openAgents({ 'GET /agents': createPage([AGENT]) });
  await pressButton('Options for Ledger');
  await pressButton('Revoke', 'menuitem');

  await pressButton('Revoke');

  await waitFor(() =>
    expect(backend.requests.map(request => request.route)).toContain(
      'DELETE /agents/agent',
    ),
  );
});

it('lists a run as one history entry and names what its undo left', async () => {
  const version = {
    id: 'run',
    runId: 'run',
    kind: 'before_agent_edit',
    authorId: TEST_TEAMMATE.id,
    authorIsAgent: true,
    createdAt: '2027-01-04T09:00:00.000Z',
  };
  await renderOpenItem({
    routes: {
      [`GET ${ITEM_PATH}/versions`]: createPage([
        { ...version, id: 'second' },
        version,
      ]),
      [`GET ${ITEM_PATH}/versions/run`]: {
        version,
        content: { type: 'doc', blocks: [] },
        insertionCount: 1,
        deletionCount: 0,
        agentRun: { editCount: 2, undoneAt: null },
      },
      [`POST ${ITEM_PATH}/versions/run/undo`]: {
        isChanged: true,
        conflicts: ['Book eight vans'],
      },
    },
  });
  await pressButton('Version history');
  await pressButton(/saved before its 2 edits/);

  await pressButton('Undo this edit');

  expect(await screen.findByText('Partly undone')).toBeOnTheScreen();
  expect(screen.getByText('Book eight vans')).toBeOnTheScreen();
});
