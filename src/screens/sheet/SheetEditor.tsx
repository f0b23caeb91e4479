import type { ItemEditorProps } from '../item/itemEditor';

export function SheetEditor(_props: ItemEditorProps) {
  return null;
}
