import { showToast } from '../components/Toast';
import { useServices } from '../services/ServicesContext';

/** Returns a function that copies `text`, reports the outcome in a toast and resolves with whether it succeeded. */
export function useCopyText() {
  const { copyText } = useServices();
  return async (text: string, confirmation = 'Copied'): Promise<boolean> => {
    try {
      await copyText(text);
      showToast(confirmation);
      return true;
    } catch {
      showToast('Couldn’t copy. Try again.');
      return false;
    }
  };
}
