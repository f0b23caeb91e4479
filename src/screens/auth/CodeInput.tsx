import { StyleSheet, TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '#content/limits';
import { Text } from '../../components/Text';
import { radii } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange(value: string): void;
}

/** One transparent input over the boxes, so that paste and one-time-code autofill work. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.boxes}>
      {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_value, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            index === value.length && styles.activeBox,
            isInvalid && styles.invalidBox,
          ]}
        >
          {index === value.length ? (
            <View style={styles.caret} />
          ) : (
            <Text variant="title">{value[index]}</Text>
          )}
        </View>
      ))}
      <TextInput
        aria-label="Six-digit code"
        value={value}
        onChangeText={text => onChange(text.replace(/\D/g, ''))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    boxes: { flexDirection: 'row', gap: 8 },
    box: {
      flex: 1,
      minHeight: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.input,
      borderCurve: 'continuous',
      borderWidth: 1,
      borderColor: colors.controlBorder,
      backgroundColor: colors.surface,
    },
    activeBox: { borderWidth: 2, borderColor: colors.actionBackground },
    invalidBox: { borderWidth: 2, borderColor: colors.error },
    caret: { width: 2, height: 22, backgroundColor: colors.document },
    // iOS delivers no touch to a view whose opacity is 0.01 or less.
    input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
  });
}
