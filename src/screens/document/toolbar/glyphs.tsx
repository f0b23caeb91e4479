import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/ThemeProvider';

const GLYPH_SIZE = 22;

/** Formatting symbols that Ionicons lacks, drawn on a grid of 24. */
const PATHS = {
  italic: 'M11 5h7M6 19h7M14.5 5l-5 14',
  underline: 'M7 4v7a5 5 0 0 0 10 0V4M5 20h14',
  strike:
    'M4 12h16M16.5 7.5C16 5.8 14.4 5 12 5 9.4 5 7.8 6.3 7.8 8.2M7.3 16c.4 2 2.2 3 4.8 3 2.8 0 4.5-1.4 4.5-3.4',
  orderedList:
    'M11 7h10M11 12h10M11 17h10M3.5 6l2-1.5V10M3.5 15c.3-1.7 3.3-1.7 3.3.2 0 1.3-3.3 2.6-3.3 4.3H7',
  blockquote: 'M4.5 5v14M10 7h10M10 12h10M10 17h6',
  indent: 'M3 5h18M12 12h9M3 19h18M4 9l3.5 3L4 15',
  outdent: 'M3 5h18M12 12h9M3 19h18M7 9l-3.5 3L7 15',
  table:
    'M5.5 4.5h13a2.5 2.5 0 0 1 2.5 2.5v10a2.5 2.5 0 0 1-2.5 2.5h-13A2.5 2.5 0 0 1 3 17V7a2.5 2.5 0 0 1 2.5-2.5ZM3 9.5h18M3 14.5h18M10 4.5v15',
};

export function PathGlyph({ name }: { name: keyof typeof PATHS }) {
  const { colors } = useTheme();
  return (
    <Svg width={GLYPH_SIZE} height={GLYPH_SIZE} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={colors.textSubtle}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function TextGlyph({
  text,
  isBold,
}: {
  text: string;
  isBold?: boolean;
}) {
  return (
    <Text
      variant={isBold ? 'heading' : 'rowTitle'}
      color="textSubtle"
      allowFontScaling={false}
      style={styles.text}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { fontSize: 18 } });
