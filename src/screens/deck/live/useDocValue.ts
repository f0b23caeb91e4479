import { useEffect, useState } from 'react';
import type * as Y from 'yjs';

/** The result of `readValue`, read again after each update of `doc`. `readValue` must be stable. */
export function useDocValue<Value>(
  doc: Y.Doc,
  readValue: (doc: Y.Doc) => Value,
): Value {
  const [value, setValue] = useState(() => readValue(doc));
  useEffect(() => {
    const refreshValue = () => setValue(readValue(doc));
    refreshValue();
    doc.on('update', refreshValue);
    return () => doc.off('update', refreshValue);
  }, [doc, readValue]);
  return value;
}
