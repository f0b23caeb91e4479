import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { MAX_TITLE_LENGTH } from '#content/limits';
import { ButtonGroup } from '../../components/ButtonGroup';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useIsLargeText } from '../../components/useIsLargeText';
import { gutters } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { fonts, MAX_FONT_SCALE, typography } from '../../theme/typography';

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
}

export function SearchField({ value, onChange }: SearchFieldProps) {
  const { colors, isDark } = useTheme();
  const isLargeText = useIsLargeText();
  const inputRef = useRef<TextInput>(null);
  const isEmpty = value === '';
  // Returning from a result leaves the keyboard closed, so that the other results stay in view.
  useFocusEffect(
    useCallback(
      () => (isEmpty ? inputRef.current?.focus() : undefined),
      [isEmpty],
    ),
  );
  return (
    <ButtonGroup style={styles.field}>
      <Icon name="search" color="textMetadata" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search words"
        value={value}
        onChangeText={onChange}
        maxLength={MAX_TITLE_LENGTH}
        placeholder={isLargeText ? 'Search' : 'Search docs, messages, people'}
        placeholderTextColor={colors.textMetadata}
        selectionColor={colors.document}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      {!isEmpty && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </ButtonGroup>
  );
}

const styles = StyleSheet.create({
  field: {
    marginTop: 2,
    marginHorizontal: gutters.list,
    paddingLeft: 16,
    paddingRight: 2,
    gap: 8,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
});
