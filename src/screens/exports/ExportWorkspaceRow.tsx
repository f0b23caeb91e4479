import { useState } from 'react';
import { createWorkspaceExport, useSaveExport } from '../../api/exports';
import type { Workspace } from '../../api/types';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { useHasUnsyncedWork } from '../../session/unsyncedHooks';
import { type ExportOption, ExportOptions } from './ExportOptions';

export function ExportWorkspaceRow({ workspace }: { workspace: Workspace }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Export"
        icon="archive-outline"
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ExportWorkspaceSheet
          workspace={workspace}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ExportWorkspaceSheet({
  workspace,
  onClose,
}: {
  workspace: Workspace;
  onClose(): void;
}) {
  const saveExport = useSaveExport();
  const hasUnsyncedChanges = useHasUnsyncedWork();
  const option: ExportOption = {
    icon: 'archive-outline',
    title: 'Save as a .zip file',
    subtitle: 'Markdown, Excel, images',
    request: createWorkspaceExport(workspace),
  };
  return (
    <BottomSheet
      title="Export"
      subtitle={workspace.name}
      message="A copy of everything you can open, with comments and chats. Your private items and direct messages are in it too."
      onClose={onClose}
    >
      <ExportOptions
        options={[option]}
        saveExport={saveExport}
        hasUnsyncedChanges={hasUnsyncedChanges}
        onSaved={onClose}
      />
    </BottomSheet>
  );
}
