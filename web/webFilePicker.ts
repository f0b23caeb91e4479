import type { FilePicker } from '../src/services/FilePicker';
import { chooseFile } from './chooseFile';

export const webFilePicker: FilePicker = {
  async pickFile() {
    const file = await chooseFile();
    return file
      ? {
          uri: URL.createObjectURL(file),
          name: file.name,
          byteCount: file.size,
        }
      : null;
  },
};
