import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { SIGN_IN_CODE_LENGTH } from '#content/limits';
import { useRequestCode, useVerifyCode } from '../../api/auth';
import { hasErrorCode, isTransientError } from '../../api/errors';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';
import { signedIn } from '../../store/authSlice';
import { useAppDispatch } from '../../store/hooks';
import { CodeInput } from './CodeInput';
import { describeSignInError } from './describeSignInError';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_MS = 30_000;

export function CodeScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { email } = route.params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { triggerHaptic } = useServices();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useCountdown(sentAtMs + RESEND_DELAY_MS);
  const [code, setCode] = useState('');
  const [requestId] = useState(() => generateUuid());
  const error = requestCode.error ?? verifyCode.error;
  const canResubmit = verifyCode.isError && isTransientError(verifyCode.error);
  const returnToSignIn = () =>
    navigation.navigate('SignIn', undefined, { pop: true });

  function submitCode(completeCode: string) {
    verifyCode.mutate(
      { email, code: completeCode, requestId },
      {
        onSuccess: session => dispatch(signedIn(session)),
        onError: verifyError => {
          triggerHaptic('notificationError');
          if (hasErrorCode(verifyError, 'forbidden')) {
            returnToSignIn();
          }
        },
      },
    );
  }

  function changeCode(digits: string) {
    if (verifyCode.isPending) {
      return;
    }
    // A digit typed after a complete, refused code begins the next try.
    const isRetyping =
      code.length === SIGN_IN_CODE_LENGTH && digits.length > code.length;
    const nextCode = (isRetyping ? digits.slice(code.length) : digits).slice(
      0,
      SIGN_IN_CODE_LENGTH,
    );
    setCode(nextCode);
    requestCode.reset();
    verifyCode.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess: () => {
        changeCode('');
        setSentAtMs(Date.now());
        showToast('We sent you a new code.');
      },
    });
  }

  return (
    <FormScreen
      title="Check your e-mail"
      description={
        <>
          {'Enter the six-digit code we sent to\n'}
          <Text variant="button">{email}</Text>
        </>
      }
      onBack={returnToSignIn}
    >
      <CodeInput
        value={code}
        isInvalid={verifyCode.isError && !canResubmit}
        onChange={changeCode}
      />
      {error && <Notice tone="error" message={describeSignInError(error)} />}
      {canResubmit && (
        <Button label="Try again" onPress={() => submitCode(code)} />
      )}
      {error || (remainingSeconds === 0 && !verifyCode.isPending) ? (
        <Button
          label="Send a new code"
          variant="outline"
          isPending={requestCode.isPending}
          onPress={resendCode}
        />
      ) : (
        <Text
          variant="rowTitle"
          color="textMetadata"
          isCentered
          style={styles.countdown}
        >
          {verifyCode.isPending
            ? 'Checking…'
            : `Send a new code in 0:${String(remainingSeconds).padStart(2, '0')}`}
        </Text>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: 18, fontVariant: ['tabular-nums'] },
});
