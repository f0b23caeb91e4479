import { StyleSheet, View } from 'react-native';
import { type Tone, TONES } from '../theme/colors';
import { radii } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { fonts, MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        styles.count,
        { backgroundColor: colors.actionBackground },
      ]}
    >
      <Text
        variant="caption"
        color="textOnAction"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { color, fill } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 22,
    maxWidth: '100%',
    paddingHorizontal: 8,
    borderRadius: radii.capsule,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  count: { minWidth: 22, paddingHorizontal: 6 },
  label: { fontFamily: fonts.semiBold, flexShrink: 1 },
});
