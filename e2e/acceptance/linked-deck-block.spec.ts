import {
  chooseSourceItem,
  createDeck,
  getPicker,
  getSlide,
  pressButton,
} from '../support/decks';
import { createDocument } from '../support/documents';
import { getDocumentText } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { createSheet, enterCell } from '../support/sheet';

test('a slide shows the new value of a cell in a document’s table', async ({
  backend,
  team,
  openApp,
}) => {
  const { item } = await createDocument(
    team.maya,
    team.workspaceId,
    '## Costs\n\n| Item | Cost |\n| --- | --- |\n| Freight | 1024 |',
  );
  const deck = await createDeck(backend, team);
  const mayaPage = await openApp(team.maya, `items/${deck.id}`);
  await pressButton(mayaPage, 'Add slide');
  await chooseSourceItem(mayaPage, item.title);
  await mayaPage.getByRole('checkbox', { name: /Costs/ }).click();
  await mayaPage.getByRole('checkbox', { name: /Item, Cost/ }).click();
  await getPicker(mayaPage).getByRole('button', { name: 'Add slide' }).click();
  await expect(getSlide(mayaPage, 1).getByRole('cell')).toHaveText([
    'Freight',
    '1024',
  ]);

  const samPage = await openApp(team.sam, `items/${item.id}`);
  await getDocumentText(samPage).getByText('1024').click();
  await samPage.keyboard.press('End');
  await samPage.keyboard.type('5');

  await expect(getSlide(mayaPage, 1).getByRole('cell')).toHaveText([
    'Freight',
    '10245',
  ]);
});

test('a slide shows the new result of a formula in a sheet range', async ({
  backend,
  team,
  openApp,
}) => {
  const sheet = await createSheet(team.maya, team.workspaceId, [
    ['4'],
    ['5'],
    ['=SUM(A1:A2)'],
  ]);
  const deck = await createDeck(backend, team);
  const mayaPage = await openApp(team.maya, `items/${deck.id}`);
  await pressButton(mayaPage, 'Add slide');
  await chooseSourceItem(mayaPage, sheet.title);
  await pressButton(mayaPage, 'Use A1:A3');
  await getPicker(mayaPage).getByRole('button', { name: 'Add slide' }).click();
  await expect(getSlide(mayaPage, 1).getByRole('cell')).toHaveText([
    '4',
    '5',
    '9',
  ]);

  const samPage = await openApp(team.sam, `items/${sheet.id}`);
  await enterCell(samPage, 'A2', '20');

  await expect(getSlide(mayaPage, 1).getByRole('cell')).toHaveText([
    '4',
    '20',
    '24',
  ]);
});
