import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { selectIsSyncPaused } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { TONES } from '../../theme/colors';
import { gutters, radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

const BANNERS = {
  storageFailure: {
    tone: 'error',
    icon: 'alert-circle-outline',
    message: 'Couldn’t save to this device. Free up some space.',
  },
  offline: {
    tone: 'warning',
    icon: 'cloud-offline-outline',
    message: 'Offline – changes will sync',
  },
} as const;

export function selectBanner(state: RootState) {
  if (state.connection.hasStorageFailure) {
    return BANNERS.storageFailure;
  }
  const canSync =
    state.auth.session !== null && !state.connection.isUpdateRequired;
  return canSync && selectIsSyncPaused(state) ? BANNERS.offline : undefined;
}

export function ConnectionBanner() {
  const { colors } = useTheme();
  const banner = useAppSelector(selectBanner);
  if (!banner) {
    return null;
  }
  const { tone, icon, message } = banner;
  const { color, fill } = TONES[tone];
  return (
    <View
      accessible
      role="status"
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
    marginTop: 8,
    marginBottom: 4,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.card,
  },
  message: { flexShrink: 1 },
});
