import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/ServicesContext';

/** Calls `onDismiss` on Android's back button or the Escape key, for the topmost overlay only. */
export function useDismissHandler(onDismiss: () => void): void {
  const { addDismissListener } = useServices();
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(
    () => addDismissListener(() => handleDismiss()),
    [addDismissListener],
  );
}
