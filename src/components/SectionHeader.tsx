import { Pressable, StyleSheet, View } from 'react-native';
import { TAP_TARGET_SIZE } from '../theme/layout';
import { fonts } from '../theme/typography';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({ title, count, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text
        variant="label"
        color="textSubtle"
        role="heading"
        style={styles.title}
      >
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="secondary" color="textMetadata" style={styles.count}>
          {count}
        </Text>
      )}
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Text
            variant="secondary"
            color="textMetadata"
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TAP_TARGET_SIZE,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  title: { flex: 1, paddingBottom: 8 },
  count: { paddingBottom: 8 },
  action: {
    minWidth: TAP_TARGET_SIZE,
    minHeight: TAP_TARGET_SIZE,
    paddingBottom: 8,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  actionLabel: { fontFamily: fonts.medium },
  pressed: { opacity: 0.5 },
});
