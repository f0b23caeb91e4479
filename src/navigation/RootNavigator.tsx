import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
} from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../theme/ThemeProvider';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const { serverUrl, hideLaunchScreen } = useServices();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Navigation
        theme={{
          ...baseTheme,
          colors: { ...baseTheme.colors, background: colors.background },
        }}
        linking={{ prefixes: ['sheaf://', serverUrl], config: { path: 'app' } }}
        documentTitle={{
          formatter: (options, route) =>
            `${options?.title ?? route?.name} · Sheaf`,
        }}
        onReady={hideLaunchScreen}
      />
    </>
  );
}
