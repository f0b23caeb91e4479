import { StyleSheet, View } from 'react-native';
import { hasErrorCode, NetworkError } from '../../api/errors';
import { useSignInWithPasskey } from '../../api/passkeys';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { signedIn } from '../../store/authSlice';
import { useAppDispatch } from '../../store/hooks';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { describeSignInError } from './describeSignInError';

export function PasskeySignIn() {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { passkeys } = useServices();
  const { mutate, error, isPending } = useSignInWithPasskey();
  if (!passkeys.isSupported()) {
    return null;
  }
  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="secondary" color="textMetadata">
          or
        </Text>
        <View style={styles.line} />
      </View>
      <Button
        label="Sign in with a passkey"
        icon="finger-print"
        variant="outline"
        isPending={isPending}
        onPress={() =>
          mutate(undefined, {
            onSuccess: session => session && dispatch(signedIn(session)),
          })
        }
      />
      {error && <Notice tone="error" message={describePasskeyError(error)} />}
    </>
  );
}

function describePasskeyError(error: unknown): string {
  return error instanceof NetworkError || hasErrorCode(error, 'forbidden')
    ? describeSignInError(error)
    : 'That passkey didn’t work. Use an e-mail code instead.';
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    divider: {
      paddingVertical: 4,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
    },
    line: { flex: 1, height: 1, backgroundColor: colors.separator },
  });
}
