import { StyleSheet, View } from 'react-native';
import { useParticipants } from '../../api/participants';
import { useShareItem } from '../../api/sharing';
import type { Item } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { TextField } from '../../components/TextField';
import { IconTile } from '../../components/Tile';
import { showToast } from '../../components/Toast';
import { formatCount } from '../../formatting/formatCount';
import { useCurrentUser } from '../../store/hooks';
import { CARD_GAP } from '../../theme/layout';
import type { RecipientSelection } from './useRecipientSelection';

const SUGGESTION_COUNT = 3;

interface TeammatesSectionProps {
  item: Item;
  sharedUserIds: string[];
  selection: RecipientSelection;
  onSent(): void;
}

export function TeammatesSection({
  item,
  sharedUserIds,
  selection: { selectedIds, toggleRecipient, query, setQuery },
  onSent,
}: TeammatesSectionProps) {
  const user = useCurrentUser();
  const { participants } = useParticipants();
  const { mutate: shareItem, isPending } = useShareItem(item.id);

  const teammates = participants.filter(
    ({ id, isAgent }) => !isAgent && id !== user.id,
  );
  const listedReaderIds =
    item.visibility === 'restricted' ? [item.createdBy, ...sharedUserIds] : [];
  const candidates = teammates.filter(
    ({ id }) => !listedReaderIds.includes(id),
  );
  const isCollapsed =
    query === undefined && candidates.length > SUGGESTION_COUNT + 1;
  const matches = isCollapsed
    ? candidates.slice(0, SUGGESTION_COUNT)
    : candidates.filter(({ displayName }) =>
        displayName.toLowerCase().includes((query ?? '').trim().toLowerCase()),
      );
  const recipientLabel = formatCount(selectedIds.length, 'person', 'people');

  function sendToSelection() {
    shareItem(selectedIds, {
      onSuccess() {
        showToast(`Shared with ${recipientLabel}`);
        onSent();
      },
    });
  }

  if (teammates.length > 0 && candidates.length === 0 && !isPending) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Send to teammates" />
      <View style={styles.content}>
        {query !== undefined && (
          <TextField
            label="Name"
            value={query}
            onChangeText={setQuery}
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
          />
        )}
        <Card>
          {teammates.length === 0 && (
            <ListRow
              leading={<IconTile icon="person-add-outline" />}
              title="No teammates yet"
              subtitle="Invite people from Plan & members."
            />
          )}
          {matches.map(member => (
            <ChoiceRow
              key={member.id}
              role="checkbox"
              aria-label={member.displayName}
              title={member.displayName}
              leading={<Avatar subject={member} />}
              minHeight={56}
              isChecked={selectedIds.includes(member.id)}
              onPress={() => toggleRecipient(member.id)}
            />
          ))}
          {Boolean(query) && matches.length === 0 && (
            <ListRow title="Nobody by that name" color="textMetadata" />
          )}
          {isCollapsed && (
            <ListRow
              leading={<IconTile icon="search-outline" />}
              title="Find someone else"
              minHeight={56}
              onPress={() => setQuery('')}
            />
          )}
        </Card>
        {teammates.length > 0 && (
          <Button
            label={
              selectedIds.length > 0 ? `Send to ${recipientLabel}` : 'Send'
            }
            isDisabled={selectedIds.length === 0}
            isPending={isPending}
            onPress={sendToSelection}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: CARD_GAP } });
