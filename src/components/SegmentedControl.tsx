import { Pressable, StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { radii, TAP_TARGET_SIZE } from '../theme/layout';
import type { Theme } from '../theme/theme';
import { useStyles } from '../theme/ThemeProvider';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  const { triggerHaptic } = useServices();
  const isStacked = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isStacked ? styles.column : styles.row]}
    >
      {options.map(option => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          style={[styles.segment, !isStacked && styles.rowSegment]}
          onPress={() => {
            triggerHaptic('selection');
            onChange(option.value);
          }}
        >
          <View
            style={[
              styles.thumb,
              option.value === value && styles.selectedThumb,
            ]}
          >
            <Text
              variant="label"
              color={option.value === value ? 'text' : 'textMetadata'}
              isCentered
            >
              {option.label}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

function createStyles({ colors, shadows }: Theme) {
  return StyleSheet.create({
    track: {
      borderRadius: TAP_TARGET_SIZE / 2,
      backgroundColor: colors.selectedFill,
    },
    column: { flexDirection: 'column' },
    row: { flexDirection: 'row' },
    segment: { minHeight: TAP_TARGET_SIZE, padding: 3 },
    rowSegment: { flex: 1 },
    thumb: {
      flexGrow: 1,
      paddingHorizontal: 8,
      paddingVertical: 2,
      justifyContent: 'center',
      borderRadius: radii.capsule,
    },
    selectedThumb: { backgroundColor: colors.surface, ...shadows.card },
  });
}
