import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MAX_TITLE_LENGTH, MAX_UPDATE_BYTES } from '#content/limits';
import { hasErrorReason } from '../../api/errors';
import { useCreateItem } from '../../api/itemMutations';
import { useItem } from '../../api/items';
import type { Item } from '../../api/types';
import { useWorkspaces } from '../../api/workspaces';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ItemTile } from '../../components/Tile';
import { useObservableValue } from '../../sync/ObservableValue';
import type { Refusal, Replica } from '../../sync/Replica';
import { useSyncClient } from '../../sync/SyncClient';
import { UNTITLED } from '../item/itemTitle';
import { useCopyDocumentImages } from './useCopyDocumentImages';

const COPY_SUFFIX = ' (my changes)';
const REASONS: Record<Refusal, string> = {
  unavailable: 'You no longer have access to this item.',
  tooLarge: 'They’re too large for this item.',
  invalid: 'Sheaf couldn’t add them to this item.',
  recovery: 'A teammate removed the part you were writing in.',
};

export function RefusedChangesSheet({ replica }: { replica: Replica }) {
  const navigation = useNavigation();
  const syncClient = useSyncClient();
  const createItem = useCreateItem();
  const copyImages = useCopyDocumentImages(replica.itemId);
  const isSaving = createItem.isPending || copyImages.isPending;
  const { data: workspaces } = useWorkspaces();
  const { data: item, error } = useItem(replica.itemId);
  const refusal = useObservableValue(replica.refusal);
  const [isTooLargeToSave, setIsTooLargeToSave] = useState(false);
  const reason = hasErrorReason(error, 'item_trashed')
    ? 'This item was deleted.'
    : REASONS[refusal ?? 'invalid'];

  function saveAsNewItem() {
    const content = replica.encodeRefusedState();
    if (content.byteLength > MAX_UPDATE_BYTES) {
      setIsTooLargeToSave(true);
      return;
    }
    const workspaceId = workspaces?.find(
      ({ id }) => id === item?.workspaceId,
    )?.id;
    createItem.mutate(
      {
        content,
        workspaceId,
        type: item?.type ?? 'doc',
        title: getCopyTitle(item),
        // Content to which access was revoked must not reach the whole workspace through a copy.
        visibility: refusal === 'unavailable' ? 'restricted' : item?.visibility,
      },
      {
        onSuccess: async ({ id }) => {
          await copyImages.mutateAsync(id);
          syncClient.resetReplica(replica);
          navigation.navigate('Item', { itemId: id });
        },
      },
    );
  }

  return (
    <BottomSheet
      title="Couldn’t sync your changes"
      message={`${reason} You can keep them as a new item.`}
      onClose={() => syncClient.setRefusalPrompt(replica, false)}
    >
      {item && (
        <Card>
          <ListRow
            leading={<ItemTile type={item.type} />}
            title={item.title}
            subtitle="Not synced yet"
          />
        </Card>
      )}

      {isTooLargeToSave && (
        <Notice
          tone="error"
          message={`A new item can start with up to ${MAX_UPDATE_BYTES / 2 ** 20} MB. Remove some content, then try again.`}
        />
      )}
      <Button
        label="Save as a new item"
        isPending={isSaving}
        onPress={saveAsNewItem}
      />
      <Button
        label="Discard"
        variant="outline"
        isDisabled={isSaving}
        onPress={() => syncClient.resetReplica(replica)}
      />
    </BottomSheet>
  );
}

function getCopyTitle(item: Item | undefined): string {
  const codePoints = Array.from(item?.title ?? UNTITLED);
  return (
    codePoints.slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length).join('') +
    COPY_SUFFIX
  );
}
