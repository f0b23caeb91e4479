import { createDocument } from './support/documents';
import { getDocumentText, getEditorFrame, typeAtEnd } from './support/editor';
import { expect, test } from './support/fixtures';

test.describe('two members in one document', () => {
  let mayaPage;
  let samPage;

  test.beforeEach(async ({ team, openApp }) => {
    const { item } = await createDocument(
      team.maya,
      team.workspaceId,
      'Loaded.',
    );
    mayaPage = await openApp(team.maya, `items/${item.id}`);
    samPage = await openApp(team.sam, `items/${item.id}`);
  });

  test('keep editing together after the server is killed and restarted', async ({
    backend,
  }) => {
    await typeAtEnd(mayaPage, ' Before.');
    await expect(getDocumentText(samPage)).toHaveText('Loaded. Before.');

    await backend.server.stop('SIGKILL');
    await backend.server.start();
    await typeAtEnd(samPage, ' After.');

    await expect(getDocumentText(mayaPage)).toHaveText(
      'Loaded. Before. After.',
    );
    await mayaPage.reload();
    await expect(getDocumentText(mayaPage)).toHaveText(
      'Loaded. Before. After.',
    );
  });

  test('cannot undo the loaded content or each other’s text', async () => {
    await typeAtEnd(samPage, ' From Sam.');
    await expect(getDocumentText(mayaPage)).toHaveText('Loaded. From Sam.');
    await typeAtEnd(mayaPage, ' From Maya.');

    for (let undoCount = 0; undoCount < 5; undoCount++) {
      await mayaPage.keyboard.press('Control+z');
    }

    await expect(getDocumentText(mayaPage)).toHaveText('Loaded. From Sam.');
  });

  test('see a new title', async () => {
    await getEditorFrame(mayaPage)
      .getByLabel('Title')
      .fill('Kent <b>lease</b>');

    await expect(getEditorFrame(samPage).getByLabel('Title')).toHaveValue(
      'Kent <b>lease</b>',
    );
  });
});
