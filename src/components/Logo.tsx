import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';

export const SHEET_PATH =
  'M0-20a12 12 0 0 1 12-12h8.5a2.5 2.5 0 0 1 2.5 2.5V-12A12 12 0 0 1 11 0H2.5A2.5 2.5 0 0 1 0-2.5Z';

/** Back to front. */
export const SHEET_TRANSFORMS = [
  'translate(18.6 43.5) rotate(-34)',
  'translate(20 43.5) rotate(-17)',
  'translate(21.4 43.5)',
];

interface LogoProps {
  size: number;
  /** The colour behind the logo, which separates its sheets. */
  background?: ColorName;
}

export function Logo({ size, background = 'background' }: LogoProps) {
  const { colors } = useTheme();
  const fills = [colors.logoBack, colors.logoMiddle, colors.actionBackground];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      {SHEET_TRANSFORMS.flatMap((transform, index) => [
        <Path
          key={`gap ${transform}`}
          d={SHEET_PATH}
          transform={transform}
          stroke={colors[background]}
          strokeWidth={3.2}
        />,
        <Path
          key={transform}
          d={SHEET_PATH}
          transform={transform}
          fill={fills[index]}
        />,
      ])}
    </Svg>
  );
}

export function Wordmark({ background }: Pick<LogoProps, 'background'>) {
  return (
    <View style={styles.wordmark}>
      <Logo size={36} background={background} />
      <Text
        variant="title"
        role="heading"
        allowFontScaling={false}
        style={styles.name}
      >
        Sheaf
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { fontSize: 24 },
});
