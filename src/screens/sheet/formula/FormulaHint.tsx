import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  findEnclosingFunction,
  suggestFunctions,
} from '#content/formula/typing';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { radii, TAP_TARGET_SIZE } from '../../../theme/layout';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';
import type { FormulaDraft } from './formulaDraft';

interface FormulaHintProps {
  draft: FormulaDraft;
  problem?: string;
  onSelectFunction(name: string): void;
}

/** The line above the input: a problem, the functions that complete a name, or the current function's arguments. */
export function FormulaHint({
  draft: { text, selection },
  problem,
  onSelectFunction,
}: FormulaHintProps) {
  const styles = useStyles(createStyles);
  useAnnouncement(problem);
  if (problem) {
    return (
      <View accessible role="alert" style={styles.line}>
        <Icon name="alert-circle" size={18} color="error" />
        <Text variant="secondary" color="error" style={styles.message}>
          {problem}
        </Text>
      </View>
    );
  }
  const { functions } = suggestFunctions(text, selection.end);
  if (functions.length > 0) {
    return (
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {functions.map(({ name, description }) => (
          <Pressable
            key={name}
            role="button"
            aria-label={name}
            accessibilityHint={description}
            onPress={() => onSelectFunction(name)}
            style={({ pressed }) => [
              styles.suggestion,
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="label"
              color="spreadsheet"
              style={styles.suggestionLabel}
            >
              {name}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    );
  }
  const help = findEnclosingFunction(text, selection.end);
  return (
    help && (
      <View style={styles.help}>
        <Text variant="label" numberOfLines={1}>
          {help.signature}
        </Text>
        <Text variant="caption" color="textMetadata" numberOfLines={1}>
          {help.description}
        </Text>
      </View>
    )
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 6,
      paddingVertical: 2,
    },
    message: { flex: 1 },
    help: {
      minHeight: TAP_TARGET_SIZE,
      justifyContent: 'center',
      paddingHorizontal: 8,
    },
    suggestion: {
      minHeight: TAP_TARGET_SIZE,
      justifyContent: 'center',
      paddingRight: 6,
    },
    suggestionLabel: {
      paddingHorizontal: 14,
      paddingVertical: 8,
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.spreadsheetFill,
    },
    pressed: { opacity: 0.6 },
  });
}
