import { type Ref, useState } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';
import { TAP_TARGET_SIZE } from '../../../theme/layout';
import type { Theme } from '../../../theme/theme';
import { useStyles, useTheme } from '../../../theme/ThemeProvider';
import { MAX_FONT_SCALE, typography } from '../../../theme/typography';
import { listColoredReferences } from './referenceColors';

const HORIZONTAL_PADDING = 8;

/**
 * A text input whose references are coloured by a copy of the text that is drawn over it. The copy
 * cannot follow the input's scrolling, so text that is wider than the input stays in one colour.
 */
export function FormulaInput(
  props: TextInputProps & { value: string; ref: Ref<TextInput> },
) {
  const { value } = props;
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const [inputWidth, setInputWidth] = useState(0);
  const [textWidth, setTextWidth] = useState(0);
  const references = listColoredReferences(theme, value);
  const isColored =
    references.length > 0 && textWidth < inputWidth - 3 * HORIZONTAL_PADDING;
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setInputWidth(nativeEvent.layout.width)}
    >
      <TextInput
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        placeholderTextColor={theme.colors.textMetadata}
        selectionColor={theme.colors.document}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.text, styles.input, isColored && styles.transparentText]}
        {...props}
      />
      <View aria-hidden style={[styles.overlay, !isColored && styles.hidden]}>
        <Text
          numberOfLines={1}
          ellipsizeMode="clip"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.text, styles.coloredText]}
          onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width)}
        >
          {references.map(({ start, end, color }, index) => (
            <Text key={start}>
              {value.slice(references[index - 1]?.end ?? 0, start)}
              <Text style={{ color }}>{value.slice(start, end)}</Text>
            </Text>
          ))}
          {value.slice(references.at(-1)?.end ?? value.length)}
        </Text>
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  const { lineHeight: _lineHeight, ...inputTypography } = typography.body;
  return StyleSheet.create({
    container: { flex: 1, minWidth: 0 },
    text: { ...inputTypography, color: colors.text },
    input: {
      minHeight: TAP_TARGET_SIZE,
      paddingHorizontal: HORIZONTAL_PADDING,
    },
    transparentText: {
      // Android reads 'transparent' as no colour, and draws its default one.
      color: 'rgba(255, 255, 255, 0)',
      // A browser draws the caret in the text's colour.
      ...Platform.select({ web: { caretColor: colors.document } }),
    },
    overlay: {
      ...StyleSheet.absoluteFill,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: HORIZONTAL_PADDING,
      pointerEvents: 'none',
    },
    coloredText: {
      flexShrink: 1,
      // A browser collapses the spaces of a single line of text.
      ...Platform.select({ web: { whiteSpace: 'pre' } }),
    },
    hidden: { opacity: 0 },
  });
}
