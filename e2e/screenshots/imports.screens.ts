import { FAKE_QUIP_TOKEN } from '../../server/dev/quip/fake-account.ts';
import { expect, test } from '../support/fixtures';
import { chooseRowAction, clickButton, createItems } from '../support/home';
import { chooseImportFile, startImportForEveryone } from '../support/imports';
import { captureScreen } from '../support/screenshots';
import { createSheet } from '../support/sheet';
import { captureWithText } from '../support/states';

const RUNNING_JOB = {
  id: 'running',
  sourceName: 'popup-export.zip',
  status: 'running',
  total: 30,
  imported: 17,
  skipped: 0,
  failed: 1,
  current: { title: 'Stall rota', type: 'sheet' },
  waitingUntil: null,
  report: [],
};

test('import', async ({ team, openApp }) => {
  const page = await openApp(team.maya);
  await createItems(team, 22);
  await page.goto('imports');

  await chooseImportFile(page, 'vendor-map.pdf', '%PDF');
  await expect(page.getByText('Who can see what you import?')).toBeVisible();
  await captureScreen(page, 'import-upload');
  await startImportForEveryone(page);
  await expect(page.getByText('We couldn’t read that file')).toBeVisible();
  await captureScreen(page, 'import-unreadable');

  await clickButton(page, 'Back');
  await clickButton(page, /Connect your account/);
  await page.getByLabel('Personal token').fill('expired-token');
  await clickButton(page, 'Continue');
  await captureWithText(page, 'didn’t accept', 'import-token-error');
  await page.getByLabel('Personal token').fill(FAKE_QUIP_TOKEN);
  await captureScreen(page, 'import-token');
  await clickButton(page, 'Continue');
  await expect(page.getByText('Choose what to bring')).toBeVisible();
  await captureScreen(page, 'import-folders');
  await startImportForEveryone(page);
  await expect(page.getByText('Import report')).toBeVisible({
    timeout: 60_000,
  });
  await captureScreen(page, 'import-report');
  await clickButton(page, 'Back');
  await expect(page.getByText('Past imports')).toBeVisible();
  await captureScreen(page, 'import');
});

// The job is a fixed response, because a real one changes between two screenshots.
test('import progress', async ({ team, openApp }) => {
  const page = await openApp(team.maya);
  let job = RUNNING_JOB;
  await page.route(
    url => url.pathname === '/imports/running',
    route => route.fulfill({ json: job }),
  );
  await page.goto('imports/running');
  await expect(page.getByText('18 of 30')).toBeVisible();
  await captureScreen(page, 'import-progress');

  job = {
    ...job,
    source: 'quip',
    sourceName: 'Maya Chen',
    waitingUntil: new Date(Date.now() + 240_000).toISOString(),
  };
  await expect(page.getByText(/Carrying on/)).toBeVisible();
  await captureScreen(page, 'import-waiting');
  await clickButton(page, 'Cancel import');
  await captureWithText(page, 'Keep going', 'import-cancel');

  job = { ...job, status: 'failed' };
  await captureWithText(page, 'stopped early', 'import-failed');

  await page.route('/imports', () => undefined);
  await page.goto('imports');
  await chooseImportFile(page, 'popup-export.zip', 'PK');
  await startImportForEveryone(page);
  await captureWithText(page, 'Uploading your file', 'import-uploading');
});

test('export', async ({ team, openApp }) => {
  await createSheet(team.maya, team.workspaceId, [['Vans', '1200']]);
  const page = await openApp(team.maya);
  await chooseRowAction(page, /Move budget/, 'Export');
  await expect(page.getByText('Excel workbook')).toBeVisible();
  await captureScreen(page, 'export-sheet');

  await page.goto('workspace');
  await clickButton(page, 'Export');
  await expect(page.getByText('Save as a .zip file')).toBeVisible();
  await captureScreen(page, 'export-workspace');
});
