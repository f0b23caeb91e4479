import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { MAX_MEMBER_COUNT } from '#content/limits';
import { inviteCodeSchema } from '#content/text';
import { describeError, hasErrorCode, hasErrorReason } from '../../api/errors';
import { useJoinWorkspace } from '../../api/workspaces';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { useSingleFieldForm } from '../../components/useSingleFieldForm';
import { useAppDispatch } from '../../store/hooks';
import { workspaceSelected } from '../../store/preferencesSlice';

export function JoinWorkspaceScreen({
  route,
}: StaticScreenProps<{ code?: string } | undefined>) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const joinWorkspace = useJoinWorkspace();
  const { control, submitForm, isSubmitting } = useSingleFieldForm({
    schema: inviteCodeSchema,
    initialValue: route.params?.code,
    describeError: describeJoinError,
    onSubmit: async code => {
      const workspace = await joinWorkspace.mutateAsync(code);
      dispatch(workspaceSelected(workspace.id));
    },
  });
  return (
    <FormScreen
      title="Join your team"
      description="Enter the invite code that a teammate sent you."
      onBack={() =>
        navigation.navigate('WorkspacePicker', undefined, { pop: true })
      }
      footer={
        <Button
          label="Join workspace"
          isPending={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="value"
        label="Invite code"
        placeholder="ABCD-2345"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        returnKeyType="join"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}

function describeJoinError(error: unknown): string {
  if (hasErrorReason(error, 'member_limit_reached')) {
    return `This workspace already has ${MAX_MEMBER_COUNT} members.`;
  }
  return hasErrorCode(error, 'not_found')
    ? 'That invite code isn’t valid.'
    : describeError(error);
}
