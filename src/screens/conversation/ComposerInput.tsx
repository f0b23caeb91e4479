import { type Ref, useState } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE, typography } from '../../theme/typography';

const MAX_LINE_COUNT = 6;
const VERTICAL_PADDING = 12;
const IS_WEB = Platform.OS === 'web';

/** A text input that grows with its content, up to MAX_LINE_COUNT lines. */
export function ComposerInput({
  placeholder,
  ...props
}: TextInputProps & { ref: Ref<TextInput> }) {
  const { colors, isDark } = useTheme();
  // Until the first focus, a selection puts the caret after a draft or the text to edit.
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const endIndex = props.value?.length ?? 0;
  return (
    <View style={styles.container}>
      {/* A browser's textarea does not grow, so a hidden copy of the text sets the height. */}
      {IS_WEB && (
        <Text
          aria-hidden
          style={[styles.text, styles.sizer]}
        >{`${props.value}\u200B`}</Text>
      )}
      {/* The input's own placeholder would wrap. */}
      {!props.value && (
        <Text
          aria-hidden
          color="textMetadata"
          numberOfLines={1}
          style={styles.placeholder}
        >
          {placeholder}
        </Text>
      )}
      <TextInput
        multiline
        aria-label={placeholder}
        selection={
          hasBeenFocused ? undefined : { start: endIndex, end: endIndex }
        }
        onFocus={() => setHasBeenFocused(true)}
        selectionColor={colors.document}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.text,
          { color: colors.text },
          IS_WEB && StyleSheet.absoluteFill,
        ]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  text: {
    ...typography.body,
    maxHeight:
      MAX_LINE_COUNT * typography.body.lineHeight + 2 * VERTICAL_PADDING,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    paddingHorizontal: 0,
  },
  sizer: { opacity: 0, overflow: 'hidden' },
  placeholder: {
    position: 'absolute',
    top: VERTICAL_PADDING,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
