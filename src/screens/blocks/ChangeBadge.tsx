import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';

export const CHANGE_APPEARANCES = {
  inserted: { icon: 'add', tone: 'spreadsheet', label: 'Added' },
  deleted: { icon: 'remove', tone: 'error', label: 'Removed' },
  formatted: { icon: 'pencil', tone: 'warning', label: 'Reformatted' },
  checked: { icon: 'checkmark', tone: 'warning', label: 'Ticked' },
  unchecked: { icon: 'square-outline', tone: 'warning', label: 'Unticked' },
} as const;

/** How a block or a slide differs from the previous version. */
export function ChangeBadge({
  change,
}: {
  change: NonNullable<Schemas['RenderedBlock']['change']>;
}) {
  return <Badge {...CHANGE_APPEARANCES[change]} />;
}
