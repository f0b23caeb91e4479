import { PresentScreen } from './present/PresentScreen';

export const deckScreens = {
  Present: {
    screen: PresentScreen,
    linking: 'items/:itemId/present',
    options: {
      title: 'Presenting',
      orientation: 'landscape',
      animation: 'fade',
      // A swipe to the right turns back a slide.
      gestureEnabled: false,
      autoHideHomeIndicator: true,
      navigationBarHidden: true,
    },
  },
} as const;
