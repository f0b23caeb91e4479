import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { MAX_NAME_LENGTH } from '#content/limits';
import { nameSchema } from '#content/text';
import { describeError } from '../../api/errors';
import { useCreateWorkspace } from '../../api/workspaces';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { useSingleFieldForm } from '../../components/useSingleFieldForm';
import { useAppDispatch } from '../../store/hooks';
import { workspaceSelected } from '../../store/preferencesSlice';

export function CreateWorkspaceScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const createWorkspace = useCreateWorkspace();
  // Chosen once, so that a retry after a lost response creates no second workspace.
  const [id] = useState(() => generateUuid());
  const { control, submitForm, isSubmitting } = useSingleFieldForm({
    schema: nameSchema,
    describeError,
    onSubmit: async name => {
      await createWorkspace.mutateAsync({ id, name });
      dispatch(workspaceSelected(id));
    },
  });
  return (
    <FormScreen
      title="Name your workspace"
      description="Your team or company name works well."
      onBack={() =>
        navigation.navigate('WorkspacePicker', undefined, { pop: true })
      }
      footer={
        <Button
          label="Create workspace"
          isPending={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="value"
        label="Workspace name"
        lengthLimit={MAX_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
