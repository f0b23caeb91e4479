import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  pressButton,
  renderOpenItem,
  renderSignedInApp,
  typeInto,
} from '../../support/renderApp';
import { createErrorResponse, createPage } from '../../support/testBackend';
import { createTestItem, TEST_WORKSPACE } from '../../support/testData';

const FILE = { uri: 'file:///export.zip', name: 'export.zip', byteCount: 2048 };
const RUNNING_JOB = {
  id: 'job-1',
  sourceName: 'export.zip',
  status: 'running',
  total: 30,
  imported: 17,
  skipped: 0,
  failed: 1,
  current: { title: 'Stall rota', type: 'sheet' },
  waitingUntil: null,
  failureReason: null,
  createdAt: '2027-01-04T09:00:00.000Z',
  report: [],
};

async function renderImportScreen({
  job = RUNNING_JOB,
  file = FILE,
  routes = {},
} = {}) {
  const result = await renderSignedInApp({
    routes: {
      'GET /imports': createPage([job]),
      'GET /imports/job-1': job,
      ...routes,
    },
    services: { filePicker: { pickFile: async () => file } },
  });
  await pressButton('Import');
  return result;
}

async function startUpload() {
  await pressButton(/Upload an export/);
  await pressButton(/Only me/, 'radio');
  await pressButton('Start import');
}

describe('importing', () => {
  it('is offered to no member, and neither is the workspace export', async () => {
    await renderSignedInApp({
      routes: {
        'GET /workspaces': createPage([{ ...TEST_WORKSPACE, role: 'member' }]),
      },
    });
    await screen.findByText('Create your first document');
    expect(screen.queryByText('Import')).toBeNull();

    await pressButton('Workspace', 'tab');

    await screen.findByText('Trash');
    expect(screen.queryByText(/^(Import|Export)$/)).toBeNull();
  });

  it('uploads only after the visibility question is answered', async () => {
    const { services } = await renderImportScreen();
    services.fileTransfer.uploadForm.mockResolvedValue({
      status: 201,
      body: JSON.stringify(RUNNING_JOB),
    });
    await pressButton(/Upload an export/);
    expect(
      await screen.findByRole('button', { name: 'Start import' }),
    ).toBeDisabled();

    await pressButton(/Only me/, 'radio');
    await pressButton('Start import');

    await screen.findByText('Stall rota');
    expect(services.fileTransfer.uploadForm).toHaveBeenCalledWith(
      expect.objectContaining({
        file: FILE,
        fields: { workspaceId: TEST_WORKSPACE.id, visibility: 'restricted' },
      }),
    );
  });

  it('names the cause when the server refuses the file', async () => {
    const { services } = await renderImportScreen();
    const body = JSON.stringify({
      code: 'validation_failed',
      reason: 'encrypted_archive',
    });
    services.fileTransfer.uploadForm.mockResolvedValue({ status: 400, body });

    await startUpload();

    expect(await screen.findByText(/has a password/)).toBeOnTheScreen();
  });

  it('refuses an oversized file before sending it', async () => {
    await renderImportScreen({ file: { ...FILE, byteCount: 600 * 1024 ** 2 } });

    await pressButton(/Upload an export/);

    expect(await screen.findByText(/up to 500 MB/)).toBeOnTheScreen();
  });

  it('aborts a cancelled upload', async () => {
    const { services } = await renderImportScreen();
    services.fileTransfer.uploadForm.mockReturnValue(
      new Promise(() => undefined),
    );
    await startUpload();

    await pressButton('Cancel upload');

    await screen.findByRole('button', { name: 'Start import' });
    expect(
      services.fileTransfer.uploadForm.mock.calls[0][0].signal.aborted,
    ).toBe(true);
  });

  it('shows a refused token beside its field', async () => {
    await renderImportScreen({
      routes: {
        'POST /imports/quip-account': createErrorResponse(
          400,
          'validation_failed',
          'quip_token_invalid',
        ),
      },
    });
    await pressButton(/Connect your account/);

    await typeInto('Personal token', 'expired');
    await pressButton('Continue');

    expect(
      await screen.findByText(/didn’t accept that token/),
    ).toBeOnTheScreen();
  });

  it('starts an account import with the chosen folders', async () => {
    const folders = ['Team', 'Archive'].map(name => ({
      id: name,
      name,
      itemCount: 2,
      isPrivate: false,
    }));
    const { backend } = await renderImportScreen({
      routes: {
        'POST /imports/quip-account': { name: 'Maya', folders },
        'POST /imports': RUNNING_JOB,
      },
    });
    await pressButton(/Connect your account/);
    await typeInto('Personal token', ' secret ');
    await pressButton('Continue');

    await pressButton(/Archive/, 'checkbox');
    await pressButton(/Everyone/, 'radio');
    await pressButton('Start import');

    await screen.findByText('Stall rota');
    expect(
      backend.requests.find(request => request.route === 'POST /imports').body,
    ).toEqual({
      workspaceId: TEST_WORKSPACE.id,
      token: 'secret',
      visibility: 'workspace',
      folderIds: ['Team'],
    });
  });

  it('returns to a job that waits for Quip, and cancels it', async () => {
    const job = {
      ...RUNNING_JOB,
      waitingUntil: new Date(Date.now() + 3_600_000).toISOString(),
    };
    const { backend } = await renderImportScreen({ job });
    await pressButton(/18 of 30/);
    await screen.findByText(/Carrying on in about \d+ minutes/);
    backend.routes['POST /imports/job-1/cancel'] = () =>
      Object.assign(job, { status: 'cancelled' });

    await pressButton('Cancel import');
    await pressButton('Stop importing');

    expect(
      await screen.findByText(/You cancelled this import/),
    ).toBeOnTheScreen();
  });

  it('reports reasons, and offers an upgrade for items past the limit', async () => {
    const report = [
      {
        path: 'a.md',
        title: 'Flyer',
        type: 'doc',
        status: 'skipped',
        reasonCode: 'item_limit_reached',
      },
      {
        path: 'b.docx',
        title: 'Vendor map',
        type: 'doc',
        status: 'failed',
        reason: 'The file is damaged',
      },
    ];
    await renderImportScreen({
      job: { ...RUNNING_JOB, status: 'done', report },
    });
    await pressButton(/17 imported/);
    await screen.findByText('The file is damaged');
    await screen.findByText('The Free plan holds 25 items, so 1 was skipped.');

    await pressButton('Upgrade');

    expect(
      await screen.findByText('You’ve used all 25 items'),
    ).toBeOnTheScreen();
  });
});

describe('exporting', () => {
  it('saves a document under a safe file name', async () => {
    const item = createTestItem({ title: 'Q1/Q2 plan' });
    const { services } = await renderOpenItem({ item });
    await pressButton('More');
    await pressButton('Export', 'menuitem');

    await pressButton(/Markdown/);

    await waitFor(() =>
      expect(services.fileTransfer.saveDownload).toHaveBeenCalledWith(
        expect.objectContaining({
          url: `${services.serverUrl}/items/${item.id}/export?format=md`,
          fileName: 'Q1 Q2 plan.md',
        }),
      ),
    );
  });

  it('says so when the workspace export gets no response', async () => {
    const { services } = await renderSignedInApp();
    services.fileTransfer.saveDownload.mockRejectedValue(
      new Error('connection lost'),
    );
    await pressButton('Workspace', 'tab');
    await pressButton('Export');

    fireEvent.press(await screen.findByText('Save as a .zip file'));

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  });
});
