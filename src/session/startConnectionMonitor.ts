import NetInfo from '@react-native-community/netinfo';
import { fetchWithTimeout } from '../api/fetchWithTimeout';
import type { AppStore } from '../store/store';
import { addForegroundListener } from './addForegroundListener';
import { ConnectionMonitor } from './ConnectionMonitor';

const HEALTH_TIMEOUT_MS = 5000;

// By default NetInfo probes a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

async function isServerHealthy(serverUrl: string): Promise<boolean> {
  try {
    const response = await fetchWithTimeout(
      new Request(`${serverUrl}/health`),
      HEALTH_TIMEOUT_MS,
    );
    // Rejects for a captive portal's page.
    await response.json();
    return response.ok;
  } catch {
    return false;
  }
}

/** Checks at launch, when the device's network changes, and when the app returns to the foreground. */
export function startConnectionMonitor(store: AppStore, serverUrl: string) {
  const monitor = new ConnectionMonitor(store, {
    isServerHealthy: () => isServerHealthy(serverUrl),
    hasNetwork: async () => (await NetInfo.refresh()).isConnected !== false,
  });
  let previousNetwork: string | undefined;
  const removeNetworkListener = NetInfo.addEventListener(
    ({ type, isConnected }) => {
      // NetInfo also reports the initial state and changes of signal strength.
      const network = `${type} ${isConnected}`;
      if (previousNetwork !== undefined && network !== previousNetwork) {
        monitor.reportNetworkChange();
      }
      previousNetwork = network;
    },
  );
  const removeForegroundListener = addForegroundListener(
    monitor.checkConnection,
  );
  monitor.checkConnection();
  function stopMonitor() {
    removeNetworkListener();
    removeForegroundListener();
    monitor.stop();
  }
  return { monitor, stopMonitor };
}
