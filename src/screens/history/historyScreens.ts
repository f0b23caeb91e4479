import { HistoryScreen } from './HistoryScreen';
import { VersionPreviewScreen } from './VersionPreviewScreen';

export const historyScreens = {
  History: {
    screen: HistoryScreen,
    linking: 'items/:itemId/history',
    options: { title: 'Version history' },
  },
  VersionPreview: {
    screen: VersionPreviewScreen,
    linking: 'items/:itemId/history/:versionId',
    options: { title: 'Version history' },
  },
};
