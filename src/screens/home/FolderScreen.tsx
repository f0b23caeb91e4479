import type { StaticScreenProps } from '@react-navigation/native';
import { type Folder, useFolders } from '../../api/folders';
import { CreateButton } from '../../components/CreateButton';
import { EmptyState } from '../../components/EmptyState';
import { MenuButton } from '../../components/MenuButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBottomInset } from '../../components/useBottomInset';
import { useGoBack } from '../../hooks/useGoBack';
import { QueryFallback } from '../connection/QueryFallback';
import { ContentList } from './ContentList';
import { listContentCounts } from './FolderRow';
import { useCreateActions } from './useCreateActions';
import { useFolderActions } from './useFolderActions';
import { useFolderContent } from './useFolderContent';
import { useRowHandlers } from './useRowHandlers';

export function FolderScreen({
  route,
}: StaticScreenProps<{ folderId: string }>) {
  const { folderId } = route.params;
  const goBack = useGoBack();
  const bottomOffset = useBottomInset();
  const { data: folders } = useFolders();
  const folder = folders?.find(({ id }) => id === folderId);
  const { content, isEmpty, fetchNextPage, ...query } =
    useFolderContent(folderId);
  const { actions, sheets } = useCreateActions(folderId);
  const { rowHandlers, rowMenu } = useRowHandlers();

  function renderContent() {
    if (folders && !folder) {
      return (
        <EmptyState
          icon="folder-outline"
          title="This folder was deleted"
          message="Everything in it moved to Home."
        />
      );
    }
    if (!content) {
      return <QueryFallback query={query} subject="this folder" />;
    }
    return isEmpty ? (
      <EmptyState
        icon="folder-open-outline"
        title="This folder is empty"
        message="Tap + to add a doc, sheet or deck."
      />
    ) : (
      <ContentList
        {...content}
        rowHandlers={rowHandlers}
        onEndReached={fetchNextPage}
      />
    );
  }

  const header = (
    <ScreenHeader
      title={folder?.name ?? 'Folder'}
      subtitle={(folder && listContentCounts(folder).join(' · ')) || undefined}
      onBack={goBack}
      actions={
        folder && <FolderMenuButton folder={folder} onDeleted={goBack} />
      }
    />
  );
  return (
    <Screen header={header}>
      {renderContent()}
      {folder && <CreateButton bottomOffset={bottomOffset} actions={actions} />}
      {sheets}
      {rowMenu}
    </Screen>
  );
}

function FolderMenuButton({
  folder,
  onDeleted,
}: {
  folder: Folder;
  onDeleted(): void;
}) {
  const { actions, sheets } = useFolderActions(folder, onDeleted);
  return (
    <>
      <MenuButton label="Folder options" actions={actions} />
      {sheets}
    </>
  );
}
