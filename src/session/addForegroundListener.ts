import { AppState } from 'react-native';

/** Calls `listener` each time that the app returns to the foreground. Returns its removal. */
export function addForegroundListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener(
    'change',
    state => state === 'active' && listener(),
  );
  return () => subscription.remove();
}
