import { createAgent } from '../dev/seed/seedAgents';
import {
  callTool,
  connectMcpClient,
  PROTOCOL_VERSIONS,
} from '../server/dev/mcp-client.ts';
import { sendFromComposer } from './support/chat';
import { createDocument, readMarkdown } from './support/documents';
import { getDocumentText } from './support/editor';
import { expect, test } from './support/fixtures';

const MAX_DISPLAY_DELAY_MS = 2000;

for (const protocolVersion of PROTOCOL_VERSIONS) {
  test(`an MCP ${protocolVersion} client works on a task in view of its author, who undoes the edit`, async ({
    backend,
    team: { maya, workspaceId },
    openApp,
  }) => {
    const { item } = await createDocument(maya, workspaceId, 'Book six trucks');
    const { token } = await createAgent(backend.server.url, maya, {
      workspaceId,
      name: 'Ledger',
      scope: 'workspace',
      access: 'write',
    });
    const client = await connectMcpClient(
      backend.server.url,
      token,
      protocolVersion,
    );
    const page = await openApp(maya, `items/${item.id}`);
    await expect(getDocumentText(page)).toContainText('six trucks');
    await page.getByRole('button', { name: 'Chat', exact: true }).click();
    await sendFromComposer(page, '@Ledger make it eight');
    await expect(page.getByText('Waiting for Ledger…')).toBeVisible();

    const {
      tasks: [task],
    } = await callTool(client, 'list_tasks', { waitSeconds: 10 });
    const {
      blocks: [block],
    } = await callTool(client, 'read_document', { itemId: task.itemId });
    await callTool(client, 'edit_document', {
      itemId: task.itemId,
      operations: [
        {
          type: 'replace',
          blockId: block.id,
          expectedHash: block.hash,
          markdown: 'Book eight trucks',
        },
      ],
    });
    await Promise.all([
      expect(getDocumentText(page).locator('.remote-block')).toHaveText(
        'Book eight trucks',
        { timeout: MAX_DISPLAY_DELAY_MS },
      ),
      expect(page.getByRole('img', { name: 'Here now: Ledger' })).toBeVisible({
        timeout: MAX_DISPLAY_DELAY_MS,
      }),
    ]);
    await callTool(client, 'complete_task', {
      taskId: task.id,
      reply: 'Now eight.',
    });
    await client.close();
    await expect(
      page.getByRole('article').filter({ hasText: 'Now eight.' }),
    ).toBeVisible();
    await expect(page.getByText('Waiting for Ledger…')).toBeHidden();

    await page.goto('inbox');
    await page.getByRole('button', { name: /Ledger edited a doc/ }).click();
    await page.getByRole('button', { name: 'Undo this edit' }).click();
    await expect(getDocumentText(page)).toContainText('six trucks');
    expect(await readMarkdown(maya, item.id)).toBe('Book six trucks');
  });
}
