import type { ReportEntry } from '../../api/imports';
import { IconTile, ItemTile } from '../../components/Tile';

export function EntryTile({ type }: Pick<ReportEntry, 'type'>) {
  return type === 'chat' || type === 'file' ? (
    <IconTile
      icon={type === 'chat' ? 'chatbubbles-outline' : 'document-outline'}
    />
  ) : (
    <ItemTile type={type} />
  );
}
