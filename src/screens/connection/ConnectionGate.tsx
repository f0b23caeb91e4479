import { type ReactNode, useEffect } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { ScreenBannerContext } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { selectConnectionProblem } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { ConnectionBanner, selectBanner } from './ConnectionBanner';
import { ConnectionProblemScreen } from './ConnectionProblemScreen';

const BANNER = <ConnectionBanner />;

interface ConnectionGateProps {
  onRetry(): Promise<void>;
  children: ReactNode;
}

/** Gives every screen the banner, and covers them with Connection problem. They stay mounted, so no typed text is lost. */
export function ConnectionGate({ onRetry, children }: ConnectionGateProps) {
  const problem = useAppSelector(selectConnectionProblem);
  // Here and not in the banner, which every mounted screen has.
  useAnnouncement(useAppSelector(selectBanner)?.message);
  useEffect(() => {
    if (problem) {
      Keyboard.dismiss();
    }
  }, [problem]);
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={problem !== null}
        style={[styles.fill, problem && styles.covered]}
      >
        <ScreenBannerContext value={BANNER}>{children}</ScreenBannerContext>
      </View>
      {problem && (
        <View style={StyleSheet.absoluteFill}>
          <ConnectionProblemScreen problem={problem} onRetry={onRetry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // In a browser the Tab key would still reach covered controls.
  covered: { display: Platform.OS === 'web' ? 'none' : 'flex' },
});
