import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LoadError } from '../../components/LoadError';
import { SkeletonPage } from '../../components/Skeleton';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import { usePageMessage, usePageState } from './bridgeHooks';
import type { EditorBridge } from './EditorBridge';
import { useHealthCheck } from './useHealthCheck';

const HANDSHAKE_TIMEOUT_MS = 15_000;

/** Shows the editor page, covered until it has the content, and replaces it when its process ends. */
export function EditorPage({
  bridge,
  hasContent,
}: {
  bridge: EditorBridge;
  /** False while the replica loads. */ hasContent: boolean;
}) {
  const { EditorHost } = useServices();
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [mountCount, setMountCount] = useState(0);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timedOut'>(
    'loading',
  );

  useEffect(() => bridge.forwardContent(), [bridge]);
  usePageMessage(bridge, 'loaded', () => setStatus('loaded'));
  const appearance = { type: 'appearance', colors, isDark, fontScale } as const;
  usePageMessage(bridge, 'ready', () => bridge.sendMessage(appearance));
  usePageState(bridge, appearance);
  useHealthCheck(bridge, status === 'loaded', remountPage);
  useEffect(() => {
    const timer =
      hasContent && status === 'loading'
        ? setTimeout(() => setStatus('timedOut'), HANDSHAKE_TIMEOUT_MS)
        : undefined;
    return () => clearTimeout(timer);
  }, [hasContent, status]);

  function remountPage() {
    bridge.detachPage();
    setStatus('loading');
    setMountCount(count => count + 1);
  }

  return (
    <View style={styles.container}>
      <EditorHost
        key={mountCount}
        ref={bridge.hostRef}
        onMessage={bridge.receiveMessage}
        onTerminate={remountPage}
      />
      {status !== 'loaded' && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.surfaceEditor },
          ]}
        >
          {status === 'loading' ? (
            <SkeletonPage />
          ) : (
            <LoadError subject="the editor" onRetry={remountPage} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
