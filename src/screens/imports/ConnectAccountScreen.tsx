import { StackActions, useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';
import { quipTokenSchema } from '#content/quip-token';
import { useReadQuipAccount } from '../../api/imports';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { useSingleFieldForm } from '../../components/useSingleFieldForm';
import { useGoBack } from '../../hooks/useGoBack';
import { describeAccountError } from './describeImport';
import { FolderStep } from './FolderStep';

const TOKEN_PAGE_URL = 'https://quip.com/dev/token';

/** Holds both steps, so that the token never becomes a route parameter. */
export function ConnectAccountScreen() {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const readAccount = useReadQuipAccount();
  const { control, submitForm, isSubmitting } = useSingleFieldForm({
    schema: quipTokenSchema,
    describeError: describeAccountError,
    onSubmit: token => readAccount.mutateAsync(token),
  });
  if (readAccount.isSuccess) {
    return (
      <FolderStep
        account={readAccount.data}
        token={readAccount.variables}
        onBack={readAccount.reset}
        onStarted={jobId =>
          navigation.dispatch(StackActions.replace('ImportJob', { jobId }))
        }
      />
    );
  }
  return (
    <FormScreen
      title="Connect to Quip"
      description="Sign in to Quip, get a personal token at quip.com/dev/token, and paste it here."
      onBack={goBack}
      footer={
        <>
          <Button
            label="Get a token"
            icon="open-outline"
            variant="outline"
            onPress={() => Linking.openURL(TOKEN_PAGE_URL)}
          />
          <Button
            label="Continue"
            isPending={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="value"
        label="Personal token"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={submitForm}
      />
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        message="Sheaf only reads from Quip, and erases the token when the import ends."
      />
    </FormScreen>
  );
}
