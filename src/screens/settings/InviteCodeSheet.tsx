import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useServices } from '../../services/ServicesContext';

export function InviteCodeSheet({
  code,
  onClose,
}: {
  code: string;
  onClose(): void;
}) {
  const { shareText } = useServices();
  const formattedCode = `${code.slice(0, 4)}-${code.slice(4)}`;

  async function shareCode() {
    if (
      (await shareText(
        `Join my team in Sheaf with the invite code ${formattedCode}`,
      )) === 'copied'
    ) {
      showToast('Invitation copied');
    }
  }

  return (
    <BottomSheet
      title="Invite teammates"
      subtitle="Anyone with this code can join for 7 days"
      onClose={onClose}
    >
      <Card>
        <Text variant="largeTitle" isCentered selectable style={styles.code}>
          {formattedCode}
        </Text>
      </Card>
      <Button label="Share code" icon="share-outline" onPress={shareCode} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: 28, letterSpacing: 2 },
});
