import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { radii, TAP_TARGET_SIZE } from '../../../theme/layout';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/ThemeProvider';

const KEYS = [
  { operator: '=', symbol: '=', label: 'Equals' },
  { operator: '+', symbol: '+', label: 'Plus' },
  { operator: '-', symbol: '−', label: 'Minus' },
  { operator: '*', symbol: '×', label: 'Multiply' },
  { operator: '/', symbol: '÷', label: 'Divide' },
  { operator: '()', symbol: '( )', label: 'Parenthesis' },
  { operator: ':', symbol: ':', label: 'Range' },
];

export function OperatorKeys({ onPress }: { onPress(operator: string): void }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.keys}
    >
      {KEYS.map(({ operator, symbol, label }) => (
        <Pressable
          key={operator}
          role="button"
          aria-label={label}
          onPress={() => onPress(operator)}
          style={styles.target}
        >
          {({ pressed }) => (
            <View style={[styles.key, pressed && styles.pressedKey]}>
              <Text variant="button">{symbol}</Text>
            </View>
          )}
        </Pressable>
      ))}
    </ScrollView>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    keys: { flexGrow: 1 },
    // The gap is inside the target, so that all keys fit a window of 360 points.
    target: { flexGrow: 1, minWidth: TAP_TARGET_SIZE, paddingHorizontal: 2 },
    key: {
      minHeight: TAP_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.tile,
      backgroundColor: colors.controlFill,
    },
    pressedKey: { backgroundColor: colors.selectedFill },
  });
}
