import { useNavigation } from '@react-navigation/native';
import { hasErrorCode, hasErrorReason } from '../../api/errors';
import { useItem } from '../../api/items';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import {
  IconTile,
  ITEM_TYPE_APPEARANCES,
  ItemTile,
} from '../../components/Tile';
import { formatRelativeTime } from '../../formatting/formatTime';

/** A message holds only the item's id, so each reader sees the item under their own access. */
export function AttachedItemCard({ itemId }: { itemId: string }) {
  return (
    <Card>
      <AttachedItemRow itemId={itemId} />
    </Card>
  );
}

function AttachedItemRow({ itemId }: { itemId: string }) {
  const navigation = useNavigation();
  const { data: item, error } = useItem(itemId);
  if (hasErrorReason(error, 'item_trashed')) {
    return (
      <ListRow
        leading={<IconTile icon="trash-outline" />}
        title="This item was deleted"
        subtitle="Look for it in Trash."
      />
    );
  }
  if (hasErrorCode(error, 'not_found')) {
    return (
      <ListRow
        leading={<IconTile icon="lock-closed-outline" />}
        title="No access"
        subtitle="Ask the person who shared this."
      />
    );
  }
  const openItem = () => navigation.navigate('Item', { itemId });
  return item ? (
    <ListRow
      leading={<ItemTile type={item.type} />}
      title={item.title}
      subtitle={`${ITEM_TYPE_APPEARANCES[item.type].label} · ${formatRelativeTime(item.updatedAt)}`}
      hasChevron
      onPress={openItem}
    />
  ) : (
    <ListRow
      leading={<IconTile icon="attach" />}
      title="Attached item"
      subtitle={error ? 'Couldn’t load its details' : 'Loading…'}
      hasChevron
      onPress={openItem}
    />
  );
}
