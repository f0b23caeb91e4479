import { StackActions, useNavigation } from '@react-navigation/native';
import type { Schemas } from '../../api/types';
import { useUndoAgentRun } from '../../api/versions';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatCount } from '../../formatting/formatCount';
import { RestoreButton } from './RestoreButton';
import { showEditError } from './showEditError';

const MAX_LISTED_CONFLICT_COUNT = 5;

export function AgentRunActions({
  itemId,
  runId,
  isUndone,
}: {
  itemId: string;
  runId: string;
  isUndone: boolean;
}) {
  const navigation = useNavigation();
  const {
    mutate,
    data: result,
    isPending,
    reset,
  } = useUndoAgentRun(itemId, runId);
  const openItem = () =>
    navigation.dispatch(StackActions.popTo('Item', { itemId }));

  function undoRun() {
    mutate(undefined, {
      onSuccess({ isChanged, conflicts }) {
        if (conflicts.length === 0) {
          showToast(
            isChanged ? 'Edit undone' : 'There was nothing left to undo',
          );
          openItem();
        }
      },
      onError: error => showEditError(error, 'undo'),
    });
  }

  return (
    <>
      <Text variant="secondary" color="textMetadata" isCentered>
        {isUndone
          ? 'This edit was undone.'
          : 'Undo keeps what people have written since.'}
      </Text>
      <Button
        label="Undo this edit"
        icon="arrow-undo-outline"
        isDisabled={isUndone}
        isPending={isPending}
        onPress={undoRun}
      />
      <RestoreButton
        itemId={itemId}
        versionId={runId}
        label="Restore the version before it"
        variant="plain"
        isSmall
      />
      {result && result.conflicts.length > 0 && (
        <ConflictSheet
          result={result}
          onClose={reset}
          onOpenItem={() => {
            reset();
            openItem();
          }}
        />
      )}
    </>
  );
}

function ConflictSheet({
  result: { isChanged, conflicts },
  onOpenItem,
  onClose,
}: {
  result: Schemas['UndoResult'];
  onOpenItem(): void;
  onClose(): void;
}) {
  const hiddenCount = conflicts.length - MAX_LISTED_CONFLICT_COUNT;
  return (
    <BottomSheet
      title={isChanged ? 'Partly undone' : 'Nothing was undone'}
      message={
        conflicts.length === 1
          ? 'Someone has changed this since, so it was left as it is.'
          : 'Someone has changed these since, so they were left as they are.'
      }
      onClose={onClose}
    >
      <Card>
        {conflicts.slice(0, MAX_LISTED_CONFLICT_COUNT).map((label, index) => (
          <ListRow
            key={index}
            icon="pencil-outline"
            title={label || 'Empty or deleted content'}
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            icon="ellipsis-horizontal"
            title={formatCount(hiddenCount, 'other')}
            color="textMetadata"
          />
        )}
      </Card>
      <Button label="See how it looks now" onPress={onOpenItem} />
    </BottomSheet>
  );
}
