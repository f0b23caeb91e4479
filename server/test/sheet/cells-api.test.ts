import { describe, expect, it } from 'vitest';
import { MAX_FORMULA_LENGTH } from '../../src/content/limits.ts';
import { setCells } from '../../src/content/sheet/cell-edits.ts';
import { findCursorRange } from '../../src/content/sheet/range-cursor.ts';
import { getSheetModel } from '../../src/content/sheet/sheet-model.ts';
import { addTab } from '../../src/content/sheet/tab-edits.ts';
import {
  createTestAgent,
  createTestItem,
  createTestUser,
  createTestWorkspace,
} from '../support/factories.ts';
import { getAddress, getRange, TAB_ID } from '../support/formulas.ts';
import { createTestSheet } from '../support/sheets.ts';
import { useTestServer } from '../support/test-server.ts';
import { collectEvents, openReplica } from '../support/test-socket.ts';

const server = useTestServer();

async function createSharedSheet() {
  const { owner, member, workspace } = await createTestWorkspace(server);
  const item = await createTestItem(owner, workspace, { type: 'sheet' });
  return { owner, member, workspace, item, path: `/items/${item.id}/cells` };
}

function createBody(cells: Record<string, string>, tab?: string) {
  return {
    tab,
    cells: Object.entries(cells).map(([ref, raw]) => ({ ref, raw })),
  };
}

describe('cells routes', () => {
  it('lists the filled cells of a range row by row', async () => {
    const { owner, path } = await createSharedSheet();
    await owner
      .patch(
        path,
        createBody({
          A3: '=A1/A2',
          A2: '0',
          B1: '2027-01-10',
          A1: '$4',
          D1: 'outside',
        }),
      )
      .expect(204);

    const response = await owner.get(`${path}?range=A1:C9`);

    expect(response.body.cells).toEqual([
      { ref: 'A1', raw: '$4', computed: 4, formatted: '$4', error: 'none' },
      {
        ref: 'B1',
        raw: '2027-01-10',
        computed: 46397,
        formatted: '2027-01-10',
        error: 'none',
      },
      { ref: 'A2', raw: '0', computed: 0, formatted: '0', error: 'none' },
      {
        ref: 'A3',
        raw: '=A1/A2',
        computed: null,
        formatted: '#DIV/0',
        error: 'div0',
      },
    ]);
  });

  it('clears a cell for an empty raw', async () => {
    const { owner, path } = await createSharedSheet();
    await owner.patch(path, createBody({ A1: '1' }));

    await owner.patch(path, createBody({ A1: '' }));

    expect((await owner.get(path)).body.cells).toEqual([]);
  });

  it('reflects an edit as soon as the socket acknowledges it', async () => {
    const { owner, member, item, path } = await createSharedSheet();
    const replica = await openReplica(await member.connectSocket(), item.id);

    await replica.editDoc(doc =>
      setCells(getSheetModel(doc), TAB_ID, [
        { ...getAddress('B2'), raw: '=6*7' },
      ]),
    );

    expect((await owner.get(`${path}?range=B2`)).body.cells).toMatchObject([
      { computed: 42 },
    ]);
  });

  it('sends an agent’s edit to open sheets, with the changed range as its cursor', async () => {
    const { member, workspace, item, path } = await createSharedSheet();
    const agent = await createTestAgent(server, workspace);
    const socket = await member.connectSocket();
    const { getCell, model } = createTestSheet(
      {},
      (await openReplica(socket, item.id)).doc,
    );
    const events = collectEvents(socket, 'crdt:update');

    await agent.patch(path, createBody({ B2: '4', C3: '=B2*2' })).expect(204);

    await expect.poll(() => getCell('C3').text).toBe('8');
    expect(findCursorRange(model, events[0].presence[0].cursor)).toEqual({
      tabId: TAB_ID,
      range: getRange('B2:C3'),
    });
  });

  it('selects a tab by name and lists the tabs', async () => {
    const { owner, item, path } = await createSharedSheet();
    const replica = await openReplica(await owner.connectSocket(), item.id);
    await replica.editDoc(doc => addTab(getSheetModel(doc), 'Rates'));

    await owner.patch(path, createBody({ B3: '5' }, 'Rates')).expect(204);

    expect((await owner.get(`${path}?tab=Rates`)).body.cells).toMatchObject([
      { ref: 'B3' },
    ]);
    expect((await owner.get(`/items/${item.id}/tabs`)).body.data).toMatchObject(
      [
        { name: 'Sheet 1', usedRange: null },
        { name: 'Rates', usedRange: 'A1:B3' },
      ],
    );
  });

  it('answers 404 with the existing names for an unknown tab', async () => {
    const { owner, path } = await createSharedSheet();

    const response = await owner.get(`${path}?tab=Missing`).expect(404);

    expect(response.body.message).toContain('"Sheet 1"');
  });

  it('names the exceeded limit and writes none of the cells', async () => {
    const { owner, path } = await createSharedSheet();

    const response = await owner
      .patch(
        path,
        createBody({ A1: '1', A2: `=${'1'.repeat(MAX_FORMULA_LENGTH)}` }),
      )
      .expect(400);

    expect(response.body.reason).toBe('MAX_FORMULA_LENGTH');
    expect((await owner.get(path)).body.cells).toEqual([]);
  });

  it.each(['A0', 'XFE1', 'A1048577', 'total'])(
    'refuses the address %s',
    async ref => {
      const { owner, path } = await createSharedSheet();

      const responses = [
        await owner.patch(path, createBody({ [ref]: '1' })),
        await owner.get(`${path}?range=${ref}`),
      ];

      expect(responses.map(response => response.status)).toEqual([400, 400]);
    },
  );

  it('lets a read-only agent read but not write', async () => {
    const { workspace, path } = await createSharedSheet();
    const agent = await createTestAgent(server, workspace, { access: 'read' });

    const responses = [
      await agent.get(path),
      await agent.patch(path, createBody({ A1: '1' })),
    ];

    expect(responses.map(response => response.status)).toEqual([200, 403]);
  });

  it('hides the sheet from a user outside the workspace', async () => {
    const { item, path } = await createSharedSheet();
    const outsider = await createTestUser(server);

    const responses = [
      await outsider.get(path),
      await outsider.get(`/items/${item.id}/tabs`),
      await outsider.patch(path, createBody({ A1: '1' })),
    ];

    expect(responses.map(response => response.status)).toEqual([404, 404, 404]);
  });
});
