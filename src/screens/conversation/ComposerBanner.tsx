import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';

interface ComposerBannerProps {
  leading: ReactNode;
  label: string;
  cancelLabel: string;
  onCancel(): void;
}

/** Names what the composer is editing or attaching. */
export function ComposerBanner({
  leading,
  label,
  cancelLabel,
  onCancel,
}: ComposerBannerProps) {
  return (
    <View style={styles.banner}>
      <View style={styles.leading}>{leading}</View>
      <Text
        variant="label"
        color="textSubtle"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      <IconButton
        icon="close"
        label={cancelLabel}
        variant="plain"
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 2,
    paddingHorizontal: 2,
    marginBottom: -6,
  },
  leading: { width: 48, alignItems: 'center' },
  label: { flex: 1 },
});
