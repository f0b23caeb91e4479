import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { TAP_TARGET_SIZE } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { FloatingCard } from './FloatingCard';

export function UploadStatus() {
  const { colors } = useTheme();
  return (
    <FloatingCard role="status" aria-live="polite" style={styles.card}>
      <ActivityIndicator color={colors.textSubtle} aria-hidden />
      <Text variant="label">Adding image…</Text>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'flex-start',
    minHeight: TAP_TARGET_SIZE,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
