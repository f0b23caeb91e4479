import { ChatRoomScreen } from './ChatRoomScreen';

export const chatScreens = {
  Room: { screen: ChatRoomScreen, linking: 'rooms/:roomId' },
};
