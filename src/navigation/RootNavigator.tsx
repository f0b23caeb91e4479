import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
} from '@react-navigation/native';
import { Linking, Platform, StatusBar } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../theme/ThemeProvider';
import { RootStack } from './RootStack';
import { useNavigationStage } from './useNavigationStage';
import { findUnavailablePath } from './usePendingLink';

const Navigation = createStaticNavigation(RootStack);

const LINK_CONFIG = {
  path: 'app',
  // On a phone the tabs go under a linked screen, for the back button and the swipe back.
  initialRouteName: Platform.OS === 'web' ? undefined : 'Tabs',
} as const;

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const { serverUrl, hideLaunchScreen } = useServices();
  const stage = useNavigationStage();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Navigation
        theme={{
          ...baseTheme,
          colors: { ...baseTheme.colors, background: colors.background },
        }}
        linking={{
          prefixes: ['sheaf://', serverUrl],
          config: LINK_CONFIG,
          // usePendingLink opens the others when their screen exists.
          filter: url => !findUnavailablePath(url, stage),
          // The default gives up after 150 ms, which loses the link of a slow cold start.
          getInitialURL: () => Linking.getInitialURL(),
        }}
        documentTitle={{
          formatter: (options, route) =>
            `${options?.title ?? route?.name} · Sheaf`,
        }}
        onReady={hideLaunchScreen}
      />
    </>
  );
}
