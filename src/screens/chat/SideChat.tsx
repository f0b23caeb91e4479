import { ScrollView, StyleSheet } from 'react-native';
import { listMentionedIds } from '#content/mentions';
import type { Item } from '../../api/types';
import { Text } from '../../components/Text';
import { ITEM_TYPE_APPEARANCES } from '../../components/Tile';
import { gutters } from '../../theme/layout';
import { ItemPanel } from '../item/ItemPanel';
import { useOfferToShare } from '../share/useOfferToShare';
import { RoomView } from './RoomView';

/** The room of an item, which has the item's id. */
export function SideChat({ item, onClose }: { item: Item; onClose(): void }) {
  const offerToShare = useOfferToShare(item);
  return (
    <ItemPanel title="Chat" subtitle={item.title} onClose={onClose}>
      <RoomView
        key={item.id}
        roomId={item.id}
        placeholder={`Message about this ${ITEM_TYPE_APPEARANCES[item.type].label.toLowerCase()}`}
        emptyState={
          <ScrollView contentContainerStyle={styles.emptyState}>
            <Text variant="title" role="heading" isCentered>
              Talk it over here
            </Text>
            <Text color="textMetadata" isCentered>
              Messages stay with this item.
            </Text>
          </ScrollView>
        }
        onSend={body => offerToShare(listMentionedIds(body))}
      />
    </ItemPanel>
  );
}

const styles = StyleSheet.create({
  emptyState: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: gutters.form,
    gap: 8,
  },
});
