import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { emailSchema } from '#content/text';
import { useRequestCode } from '../../api/auth';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useSingleFieldForm } from '../../components/useSingleFieldForm';
import { describeSignInError } from './describeSignInError';
import { PasskeySignIn } from './PasskeySignIn';

export function SignInScreen() {
  const navigation = useNavigation();
  const requestCode = useRequestCode();
  const { control, submitForm, isSubmitting } = useSingleFieldForm({
    schema: emailSchema,
    describeError: describeSignInError,
    onSubmit: async email => {
      await requestCode.mutateAsync(email);
      navigation.navigate('Code', { email });
    },
  });
  return (
    <FormScreen
      title="Welcome to Sheaf"
      description="Your team’s docs, sheets, slides and chat, all in one place."
      illustration={
        <View style={styles.logo}>
          <Logo size={72} />
        </View>
      }
      footer={
        <Text variant="secondary" color="textMetadata" isCentered>
          New here? Your code creates an account.
        </Text>
      }
    >
      <FormTextField
        control={control}
        name="value"
        label="E-mail"
        placeholder="you@company.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button
        label="E-mail me a code"
        isPending={isSubmitting}
        onPress={submitForm}
      />
      <PasskeySignIn />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  logo: { paddingTop: 48, paddingBottom: 8 },
});
