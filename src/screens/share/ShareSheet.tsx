import { View } from 'react-native';
import { useItem } from '../../api/items';
import { useSharing } from '../../api/sharing';
import type { Item } from '../../api/types';
import { BottomSheet } from '../../components/BottomSheet';
import { SkeletonList } from '../../components/Skeleton';
import { useCurrentWorkspace } from '../../hooks/useCurrentWorkspace';
import { PanelLoadError } from '../item/PanelLoadError';
import { GuestLinkSection } from './GuestLinkSection';
import { TeammatesSection } from './TeammatesSection';
import { useRecipientSelection } from './useRecipientSelection';
import { VisibilitySection } from './VisibilitySection';

export function ShareSheet({
  item: initialItem,
  onClose,
}: {
  item: Item;
  onClose(): void;
}) {
  const { data: item = initialItem } = useItem(initialItem.id);
  const { data: sharing, error, refetch } = useSharing(item.id);
  // Held here, because the sheet mounts its children again when it becomes a dialog.
  const selection = useRecipientSelection();
  const workspaceName = useCurrentWorkspace()?.name ?? 'the workspace';

  function renderContent() {
    if (sharing) {
      return (
        <View>
          <VisibilitySection
            item={item}
            workspaceName={workspaceName}
            sharedUserIds={sharing.userIds}
          />
          <TeammatesSection
            item={item}
            sharedUserIds={sharing.userIds}
            selection={selection}
            onSent={onClose}
          />
          <GuestLinkSection
            itemId={item.id}
            workspaceName={workspaceName}
            sharing={sharing}
          />
        </View>
      );
    }
    return error ? (
      <PanelLoadError error={error} onRetry={refetch} />
    ) : (
      <SkeletonList rowCount={6} />
    );
  }

  return (
    <BottomSheet title="Share" subtitle={item.title} onClose={onClose}>
      {renderContent()}
    </BottomSheet>
  );
}
