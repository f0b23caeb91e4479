import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { darkColors, lightColors } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { CANVAS } from './layoutSlide';
import { SlideText } from './SlideText';

const SHEET_PATH = 'M272 204V122a46 46 0 0 1 46-46h50v128z';
const SHEETS = [
  { angle: -26, fill: darkColors.text, opacity: 0.16 },
  { angle: -13, fill: darkColors.text, opacity: 0.36 },
  { angle: 0, fill: lightColors.logoBack, opacity: 1 },
];

interface CoverSlideProps {
  text: string;
  subtitle: string;
  fontSize: number;
  scale: number;
}

/** Light text on a dark ground in both themes. */
export function CoverSlide({
  text,
  subtitle,
  fontSize,
  scale,
}: CoverSlideProps) {
  const backgroundColor = useTheme().isDark
    ? darkColors.documentFill
    : lightColors.actionBackground;
  return (
    <View style={[styles.cover, { backgroundColor }]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
        style={StyleSheet.absoluteFill}
      >
        {SHEETS.flatMap(({ angle, fill, opacity }) => {
          const shape = {
            d: SHEET_PATH,
            transform: `rotate(${angle} 272 204)`,
          };
          return [
            <Path
              key={`gap ${angle}`}
              {...shape}
              fill={backgroundColor}
              stroke={backgroundColor}
              strokeWidth={7}
            />,
            <Path key={angle} {...shape} fill={fill} opacity={opacity} />,
          ];
        })}
      </Svg>
      <View
        style={{
          marginLeft: 24 * scale,
          width: CANVAS.coverTitleWidth * scale,
          gap: 8 * scale,
        }}
      >
        <SlideText
          fontSize={fontSize * scale}
          font="bold"
          lineHeightRatio={CANVAS.titleLineHeight}
          style={styles.title}
        >
          {text}
        </SlideText>
        {subtitle !== text && (
          <SlideText
            fontSize={14 * scale}
            numberOfLines={1}
            style={styles.subtitle}
          >
            {subtitle}
          </SlideText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, justifyContent: 'center' },
  title: { color: darkColors.text },
  subtitle: { color: darkColors.textSubtle },
});
