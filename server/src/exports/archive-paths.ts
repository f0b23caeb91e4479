import path from 'node:path/posix';
import { createSafeBaseName } from '../content/file-names.ts';
import { UniqueNames } from '../content/unique-names.ts';
import type { Folder } from '../folders/folders.tables.ts';

/** Gives every entry of an archive a safe path of its own. The root directory is the empty string. */
export class ArchivePaths {
  private readonly names = new UniqueNames();

  claimPath(directory: string, title: string, extension = ''): string {
    const basePath = path.join(directory, createSafeBaseName(title));
    return this.names.claimName(suffix => basePath + suffix + extension);
  }

  /** Returns each folder's directory by its id. */
  claimFolderDirectories(folders: Folder[]): Map<string, string> {
    const foldersById = new Map(folders.map(folder => [folder.id, folder]));
    const directories = new Map<string, string>();
    const claimDirectory = (folderId: string | null): string => {
      const folder = folderId && foldersById.get(folderId);
      if (!folder) {
        return '';
      }
      const directory =
        directories.get(folder.id) ??
        this.claimPath(claimDirectory(folder.parentId), folder.name);
      directories.set(folder.id, directory);
      return directory;
    };
    folders.forEach(folder => claimDirectory(folder.id));
    return directories;
  }
}

/** The address of the entry `targetPath` in a link inside the entry `sourcePath`. */
export function formatRelativeAddress(
  sourcePath: string,
  targetPath: string,
): string {
  return path
    .relative(path.dirname(`/${sourcePath}`), `/${targetPath}`)
    .split('/')
    .map(segment =>
      encodeURIComponent(segment).replaceAll('(', '%28').replaceAll(')', '%29'),
    )
    .join('/');
}
