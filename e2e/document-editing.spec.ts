import { unwrapResponse } from '../src/api/unwrapResponse';
import {
  addImage,
  createDocument,
  listBlocks,
  pasteHtml,
  pressKey,
  readMarkdown,
} from './support/documents';
import {
  getDocumentText,
  getEditorFrame,
  moveCaretToLineStart,
  typeAtEnd,
} from './support/editor';
import { createItem, expect, test } from './support/fixtures';

test('writes with the toolbar, Markdown shortcuts, mentions and an image', async ({
  team,
  openApp,
}) => {
  const item = await createItem(team.maya, team.workspaceId);
  const page = await openApp(team.maya, `items/${item.id}`);
  const samMention = `<@${team.sam.user.id}>`;

  await typeAtEnd(page, '## Trucks\nBook ');
  await pressKey(page, 'Bold');
  await expect(page.getByRole('button', { name: 'Bold' })).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await page.keyboard.type('eight\n');
  await pressKey(page, 'Bold');
  await pressKey(page, 'Checklist');
  await page.keyboard.type('Ask @S');
  await expect(
    page.getByRole('menuitem', { name: 'Sam Okafor' }),
  ).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(getDocumentText(page)).toContainText('Ask @Sam');
  await page.keyboard.type('today\n@Sam calls');
  await pressKey(page, 'Text style');
  await pressKey(page, 'Indent');
  await addImage(page);

  await expect
    .poll(() => readMarkdown(team.sam, item.id))
    .toContain(
      `## Trucks\n\nBook **eight**\n\n- [ ] Ask ${samMention} today\n  - [ ] ${samMention} calls\n\n![](sheaf:image/`,
    );
  await page.reload();
  await expect(getDocumentText(page).getByRole('img')).toHaveJSProperty(
    'naturalWidth',
    360,
  );
});

test('pastes from Word, Google Docs and the web without their markup', async ({
  team,
  openApp,
}) => {
  const item = await createItem(team.maya, team.workspaceId);
  const page = await openApp(team.maya, `items/${item.id}`);
  const createWordItem = (level, marker, text) =>
    `<p class=MsoListParagraph style='mso-list:l0 level${level} lfo1'><![if !supportLists]><span style='mso-list:Ignore'>${marker}<span>&nbsp; </span></span><![endif]>${text}<o:p></o:p></p>`;
  const samples = [
    [
      `<p class=MsoNormal>Word</p><p class=MsoNormal><o:p>&nbsp;</o:p></p>${createWordItem(1, '1.', 'Count')}${createWordItem(2, '·', 'Shelves')}${createWordItem(1, '2.', 'Load')}`,
      'Word\n\n1. Count\n   - Shelves\n2. Load',
    ],
    [
      '<b style="font-weight:normal" id="docs-internal-guid-1"><p><span style="font-weight:700">Docs</span><span style="font-weight:400;color:red"> text</span></p><br><ul><li role="checkbox" aria-checked="true"><p>Signed</p></li></ul></b>',
      '**Docs** text\n\n- [x] Signed',
    ],
    [
      '<h5>Web</h5><script>alert(1)</script><p><a href="javascript:alert(1)">run</a><img src="x"></p><table><tr><td colspan=2>A</td><td rowspan=2>B</td></tr><tr><td>C</td><td><ul><li>D</li></ul></td></tr></table>',
      '### Web\n\nrun\n\n| A |  | B |\n| --- | --- | --- |\n| C | D |  |',
    ],
  ];
  await getDocumentText(page).click();

  for (const [html, expectedMarkdown] of samples) {
    await page.keyboard.press('Control+a');
    await page.keyboard.press('Backspace');
    await pasteHtml(page, html);

    await expect
      .poll(() => readMarkdown(team.maya, item.id))
      .toBe(expectedMarkdown);
  }

  await getDocumentText(page).locator('td').last().click();
  await page.keyboard.type('---');
  await pasteHtml(page, '<h1>E</h1><ul><li>F</li></ul>');

  await expect
    .poll(() => readMarkdown(team.maya, item.id))
    .toContain('| C | D | \\---E<p>F |');
});

test('a block’s id and comment follow its text through Enter, conversion and copying', async ({
  team,
  openApp,
}) => {
  const { item, blocks } = await createDocument(
    team.maya,
    team.workspaceId,
    'Orders pause',
  );
  await unwrapResponse(
    team.sam.api.POST('/items/{id}/threads', {
      params: { path: { id: item.id } },
      body: { anchorBlockId: blocks[0].id, quote: 'pause', body: 'How long?' },
    }),
  );
  const page = await openApp(team.maya, `items/${item.id}`);
  const highlight = getDocumentText(page).locator('.comment');
  await expect(highlight).toHaveText('pause');

  await typeAtEnd(page, '');
  await moveCaretToLineStart(page);
  await page.keyboard.press('Enter');
  await pressKey(page, 'Text style');
  await pressKey(page, 'Medium heading');
  const headingHtml = await getDocumentText(page)
    .locator('h2')
    .evaluate(element => element.outerHTML);
  await typeAtEnd(page, '\n');
  await pasteHtml(page, headingHtml);

  await expect
    .poll(() => readMarkdown(team.maya, item.id))
    .toBe('\n\n## Orders pause\n\n## Orders pause');
  const blockIds = (await listBlocks(team.maya, item.id)).map(
    block => block.id,
  );
  expect(new Set(blockIds).size).toBe(3);
  expect(blockIds[1]).toBe(blocks[0].id);
  await page.reload();
  await expect(
    getDocumentText(page).locator('h2').first().locator('.comment'),
  ).toHaveText('pause');
  await highlight.click();
  await expect(page.getByText('How long?')).toBeVisible();
});

test('reading edits nothing, and a checkbox ticks without the keyboard', async ({
  team,
  openApp,
}) => {
  const secret = await createItem(team.sam, team.workspaceId, {
    title: 'Salaries',
    visibility: 'restricted',
  });
  const markdown = `[Kent](https://example.com) <img src=x> <#${secret.id}>\n\n- [ ] Book trucks\n\n| A |\n| --- |\n| 1 |`;
  const { item } = await createDocument(team.sam, team.workspaceId, markdown);
  const page = await openApp(team.maya, `items/${item.id}`);
  await expect(getDocumentText(page)).toContainText(
    'Kent <img src=x> No access',
  );
  await page.evaluate(() => {
    window.updateCount = 0;
    addEventListener(
      'message',
      ({ data }) =>
        (window.updateCount += Number(JSON.parse(data).type === 'update')),
    );
  });

  await getDocumentText(page).getByText('Book trucks', { exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeHidden();
  expect(await page.evaluate(() => window.updateCount)).toBe(0);
  const { updatedBy } = await unwrapResponse(
    team.sam.api.GET('/items/{id}', { params: { path: { id: item.id } } }),
  );
  expect(updatedBy).toBe(team.sam.user.id);

  await getEditorFrame(page).getByRole('checkbox').click();

  await expect
    .poll(() => readMarkdown(team.sam, item.id))
    .toContain('- [x] Book trucks');
  await expect(page.getByRole('button', { name: 'Done' })).toBeHidden();
});

test('text typed straight after accepting a mention follows it', async ({
  team,
  openApp,
}) => {
  const { item } = await createDocument(team.maya, team.workspaceId, 'Ask');
  const page = await openApp(team.maya, `items/${item.id}`);
  await typeAtEnd(page, ' @S');
  await expect(page.getByText('Sam Okafor')).toBeVisible();

  // One task, so that the app cannot answer between the keys.
  await getDocumentText(page).evaluate(element => {
    element.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter' }));
    element.editor.commands.insertContent('about');
  });
  await expect(getDocumentText(page)).toHaveText('Ask @Sam about');
  await page.keyboard.type(' flour');

  await expect
    .poll(() => readMarkdown(team.maya, item.id))
    .toBe(`Ask <@${team.sam.user.id}> about flour`);
});

test('a document that starts with a list opens without a console warning', async ({
  team,
  openApp,
}) => {
  const { item } = await createDocument(team.maya, team.workspaceId, '- Kent');

  const page = await openApp(team.maya, `items/${item.id}`);

  await expect(getDocumentText(page)).toHaveText('Kent');
  const messages = await page.consoleMessages();
  expect(messages.filter(message => message.type() === 'warning')).toEqual([]);
});
