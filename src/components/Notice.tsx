import { StyleSheet, View } from 'react-native';
import { type Tone, TONES } from '../theme/colors';
import { radii } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { fonts } from '../theme/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconName;
}

export function Notice({ message, tone, icon = 'alert-circle' }: NoticeProps) {
  const { colors } = useTheme();
  const { color, fill } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="secondary" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 44,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.input,
    borderCurve: 'continuous',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  message: { flex: 1, fontFamily: fonts.medium },
});
