import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type Tone, TONES } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { SHEET_PATH, SHEET_TRANSFORMS } from './Logo';

const SIZE = 160;

/** Three fanned sheets with an icon on the front one. */
export function Illustration({
  icon,
  tone = 'neutral',
}: {
  icon: IconName;
  tone?: Tone;
}) {
  const { colors } = useTheme();
  const { color } = TONES[tone];
  const fill = tone === 'warning' ? colors.commentUnderline : colors[color];
  const opacity = tone === 'warning' ? 0.28 : 0.14;
  const [backTransform, middleTransform, frontTransform] = SHEET_TRANSFORMS;
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 48 48">
        <Path
          d={SHEET_PATH}
          transform={backTransform}
          fill={fill}
          fillOpacity={opacity}
        />
        <Path
          d={SHEET_PATH}
          transform={middleTransform}
          fill={colors.background}
          stroke={colors.background}
          strokeWidth={1.6}
        />
        <Path
          d={SHEET_PATH}
          transform={middleTransform}
          fill={fill}
          fillOpacity={opacity * 2}
        />
        <Path
          d={SHEET_PATH}
          transform={frontTransform}
          fill={colors.surfaceElevated}
          stroke={colors.separator}
          strokeWidth={0.3}
        />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={38} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: SIZE, height: SIZE - 10 },
  icon: {
    position: 'absolute',
    left: 71,
    top: 38,
    width: 77,
    height: 107,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
