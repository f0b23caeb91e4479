import { describeError, NetworkError } from '../../api/errors';
import { useRegisterPasskey } from '../../api/passkeys';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';

export function AddPasskeyButton({ onRegistered }: { onRegistered(): void }) {
  const { mutate, error, isPending } = useRegisterPasskey();
  return (
    <>
      {error && (
        <Notice
          tone="error"
          message={
            error instanceof NetworkError
              ? describeError(error)
              : 'Couldn’t add a passkey. This device may have one already, or may need a screen lock.'
          }
        />
      )}
      <Button
        label="Add a passkey"
        isPending={isPending}
        onPress={() =>
          mutate(undefined, { onSuccess: user => user && onRegistered() })
        }
      />
    </>
  );
}
