import { FolderScreen } from './FolderScreen';
import { TrashScreen } from './TrashScreen';

export const homeScreens = {
  Folder: { screen: FolderScreen, linking: 'folders/:folderId' },
  Trash: { screen: TrashScreen, linking: 'trash' },
};
