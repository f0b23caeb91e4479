import { useState } from 'react';

export type RecipientSelection = ReturnType<typeof useRecipientSelection>;

/** The chosen teammates, and the text that filters the list. `query` is undefined until the search is opened. */
export function useRecipientSelection() {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [query, setQuery] = useState<string>();
  function toggleRecipient(id: string) {
    setSelectedIds(ids =>
      ids.includes(id)
        ? ids.filter(selectedId => selectedId !== id)
        : [...ids, id],
    );
  }
  return { selectedIds, toggleRecipient, query, setQuery };
}
