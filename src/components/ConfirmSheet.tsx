import { StyleSheet } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  isPending,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="textMetadata" style={styles.message}>
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isPending={isPending}
        onPress={onConfirm}
      />
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 4, paddingBottom: 8 },
});
