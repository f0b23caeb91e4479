import { useUpdateItem } from '../../api/itemMutations';
import { getShortName, useParticipants } from '../../api/participants';
import { useUnshareItem } from '../../api/sharing';
import type { Item } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { IconTile } from '../../components/Tile';
import { useCurrentUser } from '../../store/hooks';

interface VisibilitySectionProps {
  item: Item;
  workspaceName: string;
  sharedUserIds: string[];
}

export function VisibilitySection({
  item,
  workspaceName,
  sharedUserIds,
}: VisibilitySectionProps) {
  const user = useCurrentUser();
  const { participants, getParticipant } = useParticipants();
  const { mutate: updateItem } = useUpdateItem();
  const { mutate: unshareItem } = useUnshareItem(item.id);
  const isCreator = user.id === item.createdBy;
  const isRestricted = item.visibility === 'restricted';
  const everyoneRow = {
    title: `Everyone in ${workspaceName}`,
    leading: <IconTile icon="people-outline" />,
  };
  const lockTile = <IconTile icon="lock-closed-outline" />;
  const readers = participants.filter(
    ({ id }) => id === item.createdBy || sharedUserIds.includes(id),
  );

  return (
    <>
      <Card>
        {isCreator ? (
          <>
            <ChoiceRow
              role="radio"
              {...everyoneRow}
              minHeight={56}
              isChecked={!isRestricted}
              onPress={() =>
                updateItem({ itemId: item.id, visibility: 'workspace' })
              }
            />
            <ChoiceRow
              role="radio"
              title="Only people I choose"
              leading={lockTile}
              minHeight={56}
              isChecked={isRestricted}
              onPress={() =>
                updateItem({ itemId: item.id, visibility: 'restricted' })
              }
            />
          </>
        ) : (
          <ListRow
            {...(isRestricted
              ? { title: 'Only chosen people', leading: lockTile }
              : everyoneRow)}
            subtitle={`Set by ${getShortName(getParticipant(item.createdBy))}`}
          />
        )}
      </Card>
      {isRestricted && (
        <>
          <SectionHeader title="People with access" />
          <Card>
            {readers.map(reader => (
              <ListRow
                key={reader.id}
                title={reader.displayName}
                leading={<Avatar subject={reader} />}
                minHeight={56}
                value={reader.id === item.createdBy ? 'Creator' : undefined}
                trailing={
                  isCreator &&
                  reader.id !== user.id && (
                    <IconButton
                      variant="plain"
                      icon="close"
                      label={`Remove ${reader.displayName}`}
                      onPress={() => unshareItem(reader.id)}
                    />
                  )
                }
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
