import { View } from 'react-native';
import { getShortName, useParticipants } from '../../api/participants';
import type { Item } from '../../api/types';
import { Icon } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { ItemTile } from '../../components/Tile';
import { formatRelativeTime } from '../../formatting/formatTime';
import { useIsItemUnsynced } from '../../session/unsyncedHooks';

interface ItemRowProps extends Pick<ListRowProps, 'onPress' | 'onOpenMenu'> {
  item: Item;
}

export function ItemRow({ item, ...handlers }: ItemRowProps) {
  const { getParticipant } = useParticipants();
  const isUnsynced = useIsItemUnsynced(item.id);
  return (
    <ListRow
      title={item.title}
      subtitle={
        isUnsynced
          ? 'Not synced yet'
          : `${getShortName(getParticipant(item.updatedBy))} · ${formatRelativeTime(item.updatedAt)}`
      }
      leading={<ItemTile type={item.type} />}
      trailing={
        item.visibility === 'restricted' && (
          <View role="img" aria-label="Restricted">
            <Icon name="lock-closed" size={16} color="textMetadata" />
          </View>
        )
      }
      {...handlers}
    />
  );
}
