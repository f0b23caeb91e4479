import { MAX_NAME_LENGTH } from '#content/limits';
import { nameSchema } from '#content/text';
import { describeError } from '../../api/errors';
import { useUpdateDisplayName } from '../../api/users';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { useSingleFieldForm } from '../../components/useSingleFieldForm';

export function NameScreen() {
  const { mutateAsync: onSubmit } = useUpdateDisplayName();
  const { control, submitForm, isSubmitting } = useSingleFieldForm({
    schema: nameSchema,
    onSubmit,
    describeError,
  });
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
