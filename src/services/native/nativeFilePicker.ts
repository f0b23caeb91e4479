import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import type { FilePicker } from '../FilePicker';

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    try {
      // No type filter: file providers disagree on the types of Markdown, CSV and TSV files.
      const [{ uri, name, size }] = await pick({ mode: 'import' });
      return { uri, name: name ?? 'Upload', byteCount: size };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
