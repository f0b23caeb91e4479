import type * as Y from 'yjs';
import { z } from 'zod';
import type { TabInfo } from '../formula/engine.ts';
import { MAX_NAME_LENGTH } from '../limits.ts';
import { UniqueNames } from '../unique-names.ts';

export const FIRST_TAB_ID = 'main';

const FIRST_TAB = { name: 'Sheet 1', order: 0 };
const TAB_ID = /^[0-9a-z]+$/;
const storedTabSchema = z.object({
  name: z
    .string()
    .min(1)
    .max(MAX_NAME_LENGTH * 2),
  order: z.number(),
});

export function readTabOrder(tabs: Y.Map<unknown>, tabId: string): number {
  return (
    storedTabSchema.safeParse(tabs.get(tabId)).data?.order ?? FIRST_TAB.order
  );
}

export function readTabs(
  tabs: Y.Map<unknown>,
  deletedTabs: Y.Map<unknown>,
): TabInfo[] {
  const storedTabs = new Map([[FIRST_TAB_ID, FIRST_TAB]]);
  tabs.forEach((stored, id) => {
    const { data: tab } = storedTabSchema.safeParse(stored);
    if (tab && TAB_ID.test(id)) {
      storedTabs.set(id, tab);
    }
  });
  const remainingTabs = [...storedTabs]
    .filter(([id]) => !deletedTabs.has(id))
    .sort(
      ([leftId, left], [rightId, right]) =>
        left.order - right.order || (leftId < rightId ? -1 : 1),
    );
  // Concurrent edits can delete every tab or give two tabs one name.
  if (remainingTabs.length === 0) {
    return [{ id: FIRST_TAB_ID, name: FIRST_TAB.name }];
  }
  const names = new UniqueNames();
  return remainingTabs.map(([id, { name }]) => ({
    id,
    name: names.claimName(suffix => name + suffix),
  }));
}
