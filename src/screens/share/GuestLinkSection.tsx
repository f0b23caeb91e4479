import { StyleSheet, View } from 'react-native';
import { useSetGuestLink } from '../../api/sharing';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { IconTile } from '../../components/Tile';
import { showToast } from '../../components/Toast';
import { useCopyText } from '../../hooks/useCopyText';
import { useCurrentWorkspace } from '../../hooks/useCurrentWorkspace';
import { useServices } from '../../services/ServicesContext';

interface GuestLinkSectionProps {
  itemId: string;
  workspaceName: string;
  sharing: Schemas['Sharing'];
}

export function GuestLinkSection({
  itemId,
  workspaceName,
  sharing: { guestUrl, canCreateGuestLink },
}: GuestLinkSectionProps) {
  const { shareText } = useServices();
  const copyText = useCopyText();
  const isForAdminsOnly = useCurrentWorkspace()?.guestLinkPolicy === 'admins';
  const {
    mutate: setGuestLink,
    isPending,
    variables: isRequestedOn,
  } = useSetGuestLink(itemId);
  const isOn = isPending ? isRequestedOn : guestUrl !== null;
  const row = {
    title: 'Guest link',
    leading: <IconTile icon="globe-outline" />,
  };

  async function shareLink(url: string) {
    if ((await shareText(url)) === 'copied') {
      showToast('Link copied');
    }
  }

  return (
    <>
      <SectionHeader title={`People outside ${workspaceName}`} />
      <Card>
        {canCreateGuestLink || guestUrl ? (
          <ChoiceRow
            role="switch"
            {...row}
            subtitle="Anyone with it can read"
            isChecked={isOn}
            onPress={() => !isPending && setGuestLink(!isOn)}
          />
        ) : (
          <ListRow
            {...row}
            subtitle={
              isForAdminsOnly
                ? 'Only admins can create guest links.'
                : 'Your admin has turned off guest links.'
            }
          />
        )}
        {guestUrl && (
          <View style={styles.buttons}>
            <Button
              label="Copy link"
              icon="link-outline"
              variant="tonal"
              isSmall
              style={styles.button}
              onPress={() => copyText(guestUrl, 'Link copied')}
            />
            <Button
              label="Share link"
              icon="share-outline"
              variant="tonal"
              isSmall
              style={styles.button}
              onPress={() => shareLink(guestUrl)}
            />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 4,
    paddingBottom: 16,
  },
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
