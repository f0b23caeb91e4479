import { ConnectAccountScreen } from './ConnectAccountScreen';
import { ImportJobScreen } from './ImportJobScreen';
import { ImportScreen } from './ImportScreen';

export const importScreens = {
  Import: { screen: ImportScreen, linking: 'imports' },
  ConnectAccount: {
    screen: ConnectAccountScreen,
    linking: 'imports/quip',
    options: { title: 'Connect your account' },
  },
  ImportJob: {
    screen: ImportJobScreen,
    linking: 'imports/:jobId',
    options: { title: 'Import' },
  },
};
