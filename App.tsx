import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ApiContext } from './src/api/client';
import { ToastHost } from './src/components/Toast';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ConnectionGate } from './src/screens/connection/ConnectionGate';
import type { Services } from './src/services/services';
import { ServicesContext } from './src/services/ServicesContext';
import { createRuntime, type Runtime } from './src/session/createRuntime';
import { SessionProvider } from './src/session/SessionProvider';
import { useAppSelector } from './src/store/hooks';
import { ThemeProvider } from './src/theme/ThemeProvider';

export function App({ services }: { services: Services }) {
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => {
    const creation = createRuntime(services);
    creation.then(setRuntime);
    return () => {
      creation.then(createdRuntime => createdRuntime.destroy());
    };
  }, [services]);

  // The launch screen stays up while the session is restored.
  if (!runtime) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <StoreProvider store={runtime.store}>
              <QueryClientProvider client={runtime.queryClient}>
                <ApiContext value={runtime.api}>
                  <ThemedApp runtime={runtime} />
                </ApiContext>
              </QueryClientProvider>
            </StoreProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp({ runtime }: { runtime: Runtime }) {
  const appearance = useAppSelector(state => state.preferences.appearance);
  return (
    <ThemeProvider appearance={appearance}>
      <SessionProvider runtime={runtime}>
        <ConnectionGate onRetry={runtime.checkConnection}>
          <RootNavigator />
        </ConnectionGate>
      </SessionProvider>
      <ToastHost />
    </ThemeProvider>
  );
}
