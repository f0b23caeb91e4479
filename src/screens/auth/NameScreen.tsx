import { useState } from 'react';
import { MAX_NAME_LENGTH } from '#content/limits';
import { nameSchema } from '#content/text';
import { describeError } from '../../api/errors';
import { useUpdateDisplayName } from '../../api/users';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { useSingleFieldForm } from '../../components/useSingleFieldForm';
import { useServices } from '../../services/ServicesContext';
import { useSignOut } from '../../session/useSignOut';
import { PasskeyOffer } from './PasskeyOffer';

/** The steps after a first sign-in. Saving the name ends them, so it happens after the passkey offer. */
export function NameScreen() {
  const { passkeys } = useServices();
  const { mutateAsync: saveName } = useUpdateDisplayName();
  const { mutate: signOut } = useSignOut();
  const [offerStatus, setOfferStatus] = useState<'pending' | 'open' | 'done'>(
    passkeys.isSupported() ? 'pending' : 'done',
  );
  const { control, submitForm, isSubmitting } = useSingleFieldForm({
    schema: nameSchema,
    describeError,
    onSubmit: async name =>
      offerStatus === 'pending'
        ? setOfferStatus('open')
        : saveName(name).finally(() => setOfferStatus('done')),
  });
  if (offerStatus === 'open') {
    return (
      <PasskeyOffer
        isCompleting={isSubmitting}
        onComplete={submitForm}
        onBack={() => setOfferStatus('pending')}
      />
    );
  }
  return (
    <FormScreen
      title="What should your team call you?"
      description="Teammates see this name beside your edits and messages."
      onBack={signOut}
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
