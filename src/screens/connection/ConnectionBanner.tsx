import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { selectIsSyncPaused } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { type Tone, TONES } from '../../theme/colors';
import { gutters, radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

export function ConnectionBanner() {
  const hasStorageFailure = useAppSelector(
    state => state.connection.hasStorageFailure,
  );
  const canSync = useAppSelector(
    state => state.auth.session !== null && !state.connection.isUpdateRequired,
  );
  const isSyncPaused = useAppSelector(selectIsSyncPaused);
  if (hasStorageFailure) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message="Couldn’t save to this device. Free up some space."
      />
    );
  }
  return canSync && isSyncPaused ? (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message="Offline – changes will sync"
    />
  ) : null;
}

function Banner({
  tone,
  icon,
  message,
}: {
  tone: Tone;
  icon: IconName;
  message: string;
}) {
  const { colors } = useTheme();
  const { color, fill } = TONES[tone];
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="label" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 40,
    marginHorizontal: gutters.list,
    marginTop: 4,
    marginBottom: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.card,
  },
  message: { flexShrink: 1 },
});
