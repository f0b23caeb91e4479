import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useHasUnsyncedWork } from '../../session/unsyncedHooks';
import { useSignOut } from '../../session/useSignOut';

/** Signs out at once, or after a warning when that discards unsynced work. The caller renders `signOutSheet`. */
export function useSignOutPrompt() {
  const { mutate: signOut, isPending } = useSignOut();
  const hasUnsyncedWork = useHasUnsyncedWork();
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    isSigningOut: isPending,
    requestSignOut: () => (hasUnsyncedWork ? setIsConfirming(true) : signOut()),
    signOutSheet: isConfirming && (
      <ConfirmSheet
        title="Sign out?"
        message="Changes that haven’t synced will be lost."
        confirmLabel="Sign out"
        isDestructive
        isPending={isPending}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
}
