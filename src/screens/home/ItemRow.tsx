import { useNavigation } from '@react-navigation/native';
import { getShortName, useParticipants } from '../../api/participants';
import type { Item } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import { ItemTile } from '../../components/Tile';
import { formatRelativeTime } from '../../formatting/formatTime';

export function ItemRow({ item }: { item: Item }) {
  const navigation = useNavigation();
  const { getParticipant } = useParticipants();
  return (
    <ListRow
      title={item.title}
      subtitle={`${getShortName(getParticipant(item.updatedBy))} · ${formatRelativeTime(item.updatedAt)}`}
      leading={<ItemTile type={item.type} />}
      onPress={() => navigation.navigate('Item', { itemId: item.id })}
    />
  );
}
