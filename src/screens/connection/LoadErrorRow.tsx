import { ListRow } from '../../components/ListRow';
import { IconTile } from '../../components/Tile';

/** For a section that failed to load on a screen that is otherwise usable. Goes in a Card. */
export function LoadErrorRow({
  subject,
  onRetry,
}: {
  subject: string;
  onRetry(): void;
}) {
  return (
    <ListRow
      title={`Couldn’t load ${subject}`}
      subtitle="Tap to try again."
      leading={<IconTile icon="refresh" tone="error" />}
      onPress={onRetry}
    />
  );
}
