import pg from 'pg';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import { getDocumentText, typeAtEnd } from '../support/editor';
import { createItem, expect, test } from '../support/fixtures';
import { editBlocks } from '../support/history';
import { clickButton } from '../support/home';
import {
  blockServer,
  enterAirplaneMode,
  leaveAirplaneMode,
} from '../support/offline';
import { captureScreen } from '../support/screenshots';
import { captureWithText, closeSheet } from '../support/states';

async function runSql({ databaseUrl }, statement: string, userId: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(statement, [userId]);
  await client.end();
}

async function captureProblem(page, title: string, name: string) {
  await expect(page.getByRole('heading', { name: title })).toBeVisible({
    timeout: 30_000,
  });
  await captureScreen(page, name);
}

test('working offline', async ({ team, openApp }) => {
  const { id } = await createItem(team.maya, team.workspaceId, {
    title: 'Warehouse move plan',
  });
  await createItem(team.sam, team.workspaceId, { title: 'Carrier contracts' });
  const params = { path: { id } };
  await editBlocks(team.sam, id, [
    {
      type: 'append',
      markdown:
        'We leave Pier 9 on February 20 and ship from Kent two days later.\n\nOrders pause',
    },
  ]);
  const page = await openApp(team.maya);
  const openRow = title =>
    page.getByRole('button', { name: title }).first().click();
  await openRow('Warehouse move plan');
  await expect(getDocumentText(page)).toContainText('Pier 9');
  await enterAirplaneMode(page);
  await typeAtEnd(page, ' for 48 hours.');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'offline-document');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'offline-home');
  await page.getByRole('tab', { name: 'Workspace' }).click();
  await clickButton(page, 'Sign out');
  await captureWithText(page, 'will be lost', 'offline-sign-out');
  await closeSheet(page);
  await page.getByRole('tab', { name: 'Home' }).click();
  await openRow('Carrier contracts');
  await captureProblem(page, 'Not available offline', 'offline-not-cached');
  await page.getByRole('button', { name: 'Back' }).click();

  const { data: blocks } = await unwrapResponse(
    team.sam.api.GET('/items/{id}/blocks', { params }),
  );
  await editBlocks(team.sam, id, [
    {
      type: 'delete',
      blockId: blocks[1].id,
      expectedHash: blocks[1].hash,
    },
  ]);
  await leaveAirplaneMode(page);
  await expect(
    page.getByRole('button', { name: 'View my version' }),
  ).toBeInViewport();
  await captureScreen(page, 'offline-recovery-version');
  await page.getByRole('button', { name: 'Close' }).click();

  await openRow('Warehouse move plan');
  await enterAirplaneMode(page);
  await typeAtEnd(page, ' Book eight trucks.');
  await team.sam.api.DELETE('/items/{id}', { params });
  await leaveAirplaneMode(page);
  await expect(page.getByRole('button', { name: 'Discard' })).toBeInViewport();
  await captureScreen(page, 'offline-refused-changes');
});

test('the four causes', async ({ team, openApp, backend }) => {
  const page = await openApp(team.maya);
  await expect(page.getByText('Create your first document')).toBeVisible();
  const unblockServer = await blockServer(page);
  await page.reload();
  await captureProblem(
    page,
    'Server unreachable',
    'connection-server-unreachable',
  );
  unblockServer();

  await runSql(
    backend,
    'update users set disabled_at = now() where id = $1',
    team.maya.user.id,
  );
  await page.reload();
  await captureProblem(page, 'Account refused', 'connection-account-refused');

  await runSql(
    backend,
    'delete from sessions where user_id = $1',
    team.maya.user.id,
  );
  await page.reload();
  await captureProblem(page, 'Session expired', 'connection-session-expired');

  await page.getByRole('button', { name: 'Sign in again' }).click();
  await blockServer(page);
  await page.context().setOffline(true);
  await captureProblem(page, 'No network', 'connection-no-network');
});

test('an app that is too old', async ({ team, openApp }) => {
  const page = await openApp(team.maya);
  await page.routeWebSocket(/socket\.io/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(message =>
      server.send(
        String(message).replace(/"schemaVersion":\d+/, '"schemaVersion":0'),
      ),
    );
  });
  await page.reload();
  await captureProblem(page, 'Update Sheaf', 'connection-update-required');
});
