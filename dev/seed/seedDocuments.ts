import { formatRangeAddress } from '#content/document/markdown/addresses';
import { FIRST_TAB_ID } from '#content/sheet/sheet-model';
import { unwrapResponse } from '../../src/api/unwrapResponse';
import type { ApiSession } from './apiSession';
import type { DemoWorkspace } from './demoWorkspace';

export async function appendMarkdown(
  { api }: ApiSession,
  itemId: string,
  markdown: string,
) {
  const { blocks } = await unwrapResponse(
    api.POST('/items/{id}/blocks/edits', {
      params: { path: { id: itemId } },
      body: { operations: [{ type: 'append', markdown }] },
    }),
  );
  return blocks;
}

export async function seedDocuments(demo: DemoWorkspace): Promise<void> {
  const { maya, sam, priya, items } = demo;
  await appendMarkdown(maya, items.handbook.id, writeHandbook(demo));
  await appendMarkdown(priya, items.checklist.id, writeChecklist(demo));
  await appendMarkdown(sam, items.plan.id, writePlan(demo));
}

function writePlan({ jonas, items }: DemoWorkspace): string {
  const costsAddress = formatRangeAddress({
    itemId: items.budget.id,
    tabId: FIRST_TAB_ID,
    startRowId: '0',
    startColumnId: '0',
    endRowId: '3',
    endColumnId: '2',
  });
  return `
We leave Pier 9 on February 20 and ship from Kent two days later. Orders pause for 48 hours while stock is counted.

## Before the move

- [x] Sign the Kent lease
- [ ] Book eight trucks <@${jonas.user.id}>
- [ ] Tell suppliers the new address

## Costs

[Live table](${costsAddress})

## Moving weekend

| Day | Task | Lead |
| --- | --- | --- |
| Friday | Count stock | Priya |
| Saturday | Load trucks | Jonas |
| Sunday | Fill the racks | Sam |

Returns that arrive that weekend wait in cage 2. After that, follow <#${items.checklist.id}> as usual.
`;
}

function writeChecklist({ sam }: DemoWorkspace): string {
  return `
Work through this for every parcel at the returns bench. Aim to refund **within two working days**.

## At the bench

- [x] Scan the label and find the order
- [x] Photograph the box before you open it
- [ ] Check that every part is there
- [ ] Grade the item and put it on its shelf

## Grades

| Grade | Condition | Goes to |
| --- | --- | --- |
| A | Unopened | Stock |
| B | Opened, complete | Outlet |
| C | Damaged | Supplier claim |

> Over $500, or anything with a battery? Ask <@${sam.user.id}> before you refund.
`;
}

function writeHandbook({ items }: DemoWorkspace): string {
  return `
We are a small team across two sites, so we write things down. If it isn’t in a doc, it hasn’t been decided.

## The week

1. **Monday, 8:30.** Ten minutes on the floor: volumes, absences, risks.
2. **Wednesday.** Supplier calls. Notes go in the supplier’s doc the same day.
3. **Friday, 3:00.** We review the numbers and agree next week’s budget.

## Where things go

- Questions about a plan belong in its comments, beside the words they’re about.
- Anything urgent goes in the *general* room.
- Figures live in a sheet, and docs show them as a live table.

---

This quarter’s big project is the <#${items.plan.id}>.
`;
}
