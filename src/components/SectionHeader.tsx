import { Pressable, StyleSheet, View } from 'react-native';
import { TAP_TARGET_SIZE } from '../theme/layout';
import { fonts } from '../theme/typography';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Shown at the right, such as "3 of 50". */
  detail?: string;
  count?: number;
  action?: { label: string; onPress(): void };
}

export function SectionHeader({
  title,
  count,
  detail = count?.toString(),
  action,
}: SectionHeaderProps) {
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
      {detail && (
        <Text variant="secondary" color="textMetadata" style={styles.detail}>
          {detail}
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
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'flex-end',
    columnGap: 12,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    paddingTop: 12,
    paddingBottom: 8,
  },
  detail: { paddingBottom: 8 },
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
