import { describeError, NetworkError } from '../../api/errors';
import { showToast } from '../../components/Toast';

/** After a network error the edit may have been applied, so the toast does not claim otherwise. */
export function showEditError(error: Error, verb: 'restore' | 'undo'): void {
  showToast(
    error instanceof NetworkError
      ? describeError(error)
      : `Couldn’t ${verb}. Nothing was changed.`,
  );
}
