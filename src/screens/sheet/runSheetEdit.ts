import { SheetEditError } from '#content/sheet/sheet-edit-error';
import { showToast } from '../../components/Toast';

/** Returns false, after passing the reason to `onRefusal`, when the model refuses `edit`. */
export function runSheetEdit(
  edit: () => void,
  onRefusal: (message: string) => void = showToast,
): boolean {
  try {
    edit();
    return true;
  } catch (error) {
    if (!(error instanceof SheetEditError)) {
      throw error;
    }
    onRefusal(error.message);
    return false;
  }
}
