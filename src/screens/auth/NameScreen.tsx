import { MAX_NAME_LENGTH } from '#content/limits';
import { nameSchema } from '#content/text';
import { describeError } from '../../api/errors';
import type { User } from '../../api/types';
import { useUpdateDisplayName } from '../../api/users';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { useSingleFieldForm } from '../../components/useSingleFieldForm';
import { useServices } from '../../services/ServicesContext';
import { userUpdated } from '../../store/authSlice';
import { useAppDispatch } from '../../store/hooks';
import { PasskeyOffer } from './PasskeyOffer';

/** The steps after a first sign-in. They end when the session's user has a name. */
export function NameScreen() {
  const dispatch = useAppDispatch();
  const { passkeys } = useServices();
  const { mutateAsync: saveName, data: namedUser } = useUpdateDisplayName();
  const completeSignUp = (user: User) => dispatch(userUpdated(user));
  const { control, submitForm, isSubmitting } = useSingleFieldForm({
    schema: nameSchema,
    describeError,
    onSubmit: async name => {
      const user = await saveName(name);
      if (!passkeys.isSupported()) {
        completeSignUp(user);
      }
    },
  });
  if (namedUser && passkeys.isSupported()) {
    return (
      <PasskeyOffer
        onRegistered={completeSignUp}
        onSkip={() => completeSignUp(namedUser)}
      />
    );
  }
  return (
    <FormScreen
      title="What should your team call you?"
      description="Teammates see this name beside your edits and messages."
      footer={
        <Button
          label="Continue"
          isPending={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="value"
        label="Your name"
        lengthLimit={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
