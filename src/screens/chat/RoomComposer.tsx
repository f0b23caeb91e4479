import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useEditMessage } from '../../api/messages';
import type { Message } from '../../api/messageWindow';
import type { Item } from '../../api/types';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ItemTile } from '../../components/Tile';
import { useAppDispatch, useWorkspaceId } from '../../store/hooks';
import { messageQueued } from '../../store/outboxSlice';
import { Composer } from '../conversation/Composer';
import { ComposerBanner } from '../conversation/ComposerBanner';
import { useDraft } from '../conversation/useDraft';
import { ItemPickerSheet } from '../home/ItemPickerSheet';

/** A message needs a body, and the item's title must not reach readers who cannot open it. */
const ATTACHMENT_ONLY_BODY = 'Shared an item';

interface RoomComposerProps {
  roomId: string;
  placeholder: string;
  editedMessage?: Message;
  onEndEdit(): void;
  onType(): void;
  onSend(body: string): void;
}

export function RoomComposer({
  roomId,
  placeholder,
  editedMessage,
  onEndEdit,
  onType,
  onSend,
}: RoomComposerProps) {
  const dispatch = useAppDispatch();
  const workspaceId = useWorkspaceId();
  const draft = useDraft(roomId);
  const editMessage = useEditMessage();
  const [attachedItem, setAttachedItem] = useState<Item>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function queueMessage(body: string) {
    dispatch(
      messageQueued({
        workspaceId,
        roomId,
        clientId: generateUuid(),
        body: body || ATTACHMENT_ONLY_BODY,
        itemRef: attachedItem?.id,
        createdAt: new Date().toISOString(),
      }),
    );
    setAttachedItem(undefined);
    onSend(body);
    return true;
  }

  if (editedMessage) {
    return (
      <Composer
        key={editedMessage.id}
        placeholder="Edit message"
        submitLabel="Save"
        autoFocus
        initialBody={editedMessage.body}
        banner={
          <ComposerBanner
            leading={<Icon name="pencil-outline" size={20} />}
            label="Editing message"
            cancelLabel="Cancel editing"
            onCancel={onEndEdit}
          />
        }
        onSubmit={body =>
          editMessage
            .mutateAsync(
              { id: editedMessage.id, body },
              { onSuccess: onEndEdit },
            )
            .then(
              () => true,
              () => false,
            )
        }
      />
    );
  }
  return (
    <>
      <Composer
        placeholder={placeholder}
        initialBody={draft.initialBody}
        hasAttachment={attachedItem !== undefined}
        leading={
          <IconButton
            icon="add"
            label="Attach an item"
            variant="plain"
            onPress={() => setIsPickerOpen(true)}
          />
        }
        banner={
          attachedItem && (
            <ComposerBanner
              leading={<ItemTile type={attachedItem.type} size={30} />}
              label={attachedItem.title}
              cancelLabel="Remove attachment"
              onCancel={() => setAttachedItem(undefined)}
            />
          )
        }
        onChangeBody={body => {
          draft.onChangeBody(body);
          if (body) {
            onType();
          }
        }}
        onSubmit={queueMessage}
      />
      {isPickerOpen && (
        <ItemPickerSheet
          title="Attach an item"
          onSelect={item => {
            setAttachedItem(item);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
