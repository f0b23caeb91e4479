import { useState } from 'react';
import { z } from 'zod';
import { MAX_NAME_LENGTH } from '#content/limits';
import { describeError } from '../../api/errors';
import { useRemoveMember } from '../../api/members';
import type { Workspace } from '../../api/types';
import { useDeleteWorkspace, useUpdateWorkspace } from '../../api/workspaces';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { MenuAction } from '../../components/ContextMenu';
import { FormTextField } from '../../components/FormTextField';
import { MenuButton } from '../../components/MenuButton';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { useSingleFieldForm } from '../../components/useSingleFieldForm';
import { useCurrentUser } from '../../store/hooks';

export function WorkspaceMenu({ workspace }: { workspace: Workspace }) {
  const [openSheet, setOpenSheet] = useState<'rename' | 'leave' | 'delete'>();
  const updateWorkspace = useUpdateWorkspace(workspace.id);
  const leaveWorkspace = useRemoveMember({
    workspaceId: workspace.id,
    userId: useCurrentUser().id,
  });
  const closeSheet = () => setOpenSheet(undefined);
  const renameAction: MenuAction = {
    label: 'Rename workspace',
    icon: 'pencil-outline',
    onPress: () => setOpenSheet('rename'),
  };
  const exitAction: MenuAction =
    workspace.role === 'owner'
      ? {
          label: 'Delete workspace',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => setOpenSheet('delete'),
        }
      : {
          label: 'Leave workspace',
          icon: 'exit-outline',
          isDestructive: true,
          hasDividerAbove: workspace.role === 'admin',
          onPress: () => setOpenSheet('leave'),
        };
  return (
    <>
      <MenuButton
        label="Workspace options"
        actions={
          workspace.role === 'member'
            ? [exitAction]
            : [renameAction, exitAction]
        }
      />
      {openSheet === 'rename' && (
        <TextPromptSheet
          title="Rename workspace"
          label="Workspace name"
          submitLabel="Save"
          lengthLimit={MAX_NAME_LENGTH}
          initialValue={workspace.name}
          onSubmit={name => updateWorkspace.mutateAsync({ name })}
          describeError={describeError}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'leave' && (
        <ConfirmSheet
          title={`Leave ${workspace.name}?`}
          message="You’ll need an invite code to come back. Items that only you can open are deleted after 30 days."
          confirmLabel="Leave workspace"
          isDestructive
          isPending={leaveWorkspace.isPending || leaveWorkspace.isSuccess}
          onConfirm={leaveWorkspace.mutate}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteWorkspaceSheet workspace={workspace} onClose={closeSheet} />
      )}
    </>
  );
}

function DeleteWorkspaceSheet({
  workspace,
  onClose,
}: {
  workspace: Workspace;
  onClose(): void;
}) {
  const deleteWorkspace = useDeleteWorkspace(workspace.id);
  const { control, submitForm, isSubmitting } = useSingleFieldForm({
    schema: z
      .string()
      .trim()
      .refine(
        name => name.toLowerCase() === workspace.name.toLowerCase(),
        `Type “${workspace.name}” to confirm.`,
      ),
    onSubmit: () => deleteWorkspace.mutateAsync(),
    describeError,
  });
  const subscriptionNote =
    workspace.plan === 'free'
      ? ''
      : ' A store subscription keeps running until you cancel it.';
  return (
    <BottomSheet
      title={`Delete ${workspace.name}?`}
      message={`Every doc, sheet, deck and message in it is deleted for everyone. This can’t be undone.${subscriptionNote}`}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="value"
        label="Type the workspace’s name to confirm"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        label="Delete workspace"
        variant="destructive"
        isPending={isSubmitting || deleteWorkspace.isSuccess}
        onPress={submitForm}
      />
    </BottomSheet>
  );
}
