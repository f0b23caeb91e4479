import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';
import { countCodePoints } from '#content/text';
import { radii } from '../theme/layout';
import type { Theme } from '../theme/theme';
import { useStyles, useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, typography } from '../theme/typography';
import { Notice } from './Notice';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

/** False while a sheet slides in: focusing an input that is still off screen scrolls the page. */
export const CanFocusContext = createContext(true);

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Shows a counter. Longer text can be typed, and fails validation. */
  lengthLimit?: number;
}

export function TextField({
  label,
  error,
  lengthLimit,
  autoFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<Pick<TextInput, 'focus'>>(null);
  const shouldFocus = useContext(CanFocusContext) && autoFocus;
  useEffect(
    () => (shouldFocus ? inputRef.current?.focus() : undefined),
    [shouldFocus],
  );
  // BottomSheetTextInput moves its sheet above the keyboard; on the web it throws on blur.
  const isInNativeSheet =
    useBottomSheetInternal(true) !== null && Platform.OS !== 'web';
  const Input = isInNativeSheet ? BottomSheetTextInput : TextInput;
  const counter = lengthLimit !== undefined && (
    <Text variant="caption" color="textMetadata" style={styles.counter}>
      {countCodePoints(props.value ?? '')}/{lengthLimit}
    </Text>
  );
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSubtle" aria-hidden style={styles.label}>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        <Input
          ref={(input: Pick<TextInput, 'focus'> | null | undefined) => {
            inputRef.current = input ?? null;
          }}
          aria-label={label}
          placeholderTextColor={colors.textMetadata}
          selectionColor={colors.document}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {!isLargeText && counter}
      </View>
      {isLargeText && counter}
      {error && <Notice tone="error" message={error} />}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  const { lineHeight: _lineHeight, ...inputTypography } = typography.body;
  return StyleSheet.create({
    field: { gap: 8 },
    label: { paddingHorizontal: 4 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: 1,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radii.input,
      borderCurve: 'continuous',
      backgroundColor: colors.surface,
    },
    focusedBox: {
      padding: 0,
      borderWidth: 2,
      borderColor: colors.actionBackground,
    },
    invalidBox: { padding: 0, borderWidth: 2, borderColor: colors.error },
    input: {
      ...inputTypography,
      flex: 1,
      minWidth: 0,
      minHeight: 52,
      paddingHorizontal: 14,
      paddingVertical: 8,
      color: colors.text,
    },
    counter: { paddingRight: 14, textAlign: 'right' },
  });
}
