import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeFolderError,
  type Folder,
  useFolders,
} from '../../api/folders';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScreenFooter } from '../../components/ScreenFooter';
import { SkeletonList } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import { showToast } from '../../components/Toast';
import { gutters, TAP_TARGET_SIZE } from '../../theme/layout';
import { QueryLoadError } from '../connection/QueryLoadError';

interface MoveSheetProps {
  name: string;
  currentFolderId: string | null;
  /** The folder that moves. Leaving it out of the list also hides its descendants. */
  movedFolderId?: string;
  onMove(folderId: string | null): Promise<unknown>;
  onClose(): void;
}

/** Browses the folder tree, one level at a time, for a destination. */
export function MoveSheet({
  name,
  currentFolderId,
  movedFolderId,
  onMove,
  onClose,
}: MoveSheetProps) {
  const { data: folders, isError, refetch } = useFolders();
  const [destinationId, setDestinationId] = useState<string | null>(null);
  const destination = folders?.find(({ id }) => id === destinationId);
  const destinationName = destination?.name ?? 'Home';
  const childFolders =
    folders?.filter(
      ({ id, parentId }) => parentId === destinationId && id !== movedFolderId,
    ) ?? [];
  const moveMutation = useMutation({
    meta: { handlesErrors: true },
    mutationFn: () => onMove(destinationId),
    onSuccess: () => {
      onClose();
      showToast(`Moved to ${destinationName}`);
    },
  });
  const emptyContent = folders ? (
    <Text color="textMetadata" isCentered style={styles.emptyMessage}>
      No folders inside.
    </Text>
  ) : (
    <SkeletonList rowCount={3} />
  );
  return (
    <BottomSheet
      title="Move to…"
      subtitle={name}
      height="72%"
      onClose={onClose}
    >
      <View style={styles.location}>
        {destination && (
          <IconButton
            icon="chevron-back"
            label="Parent folder"
            onPress={() => setDestinationId(destination.parentId)}
          />
        )}
        <Text
          variant="label"
          color="textSubtle"
          numberOfLines={1}
          style={styles.locationName}
        >
          {destinationName}
        </Text>
      </View>
      <BottomSheetFlatList<Folder>
        data={childFolders}
        keyExtractor={folder => folder.id}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          !folders && isError ? (
            <QueryLoadError subject="your folders" onRetry={refetch} />
          ) : (
            emptyContent
          )
        }
        renderItem={({ item: folder, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === childFolders.length - 1}
          >
            <ListRow
              title={folder.name}
              leading={<IconTile icon="folder" />}
              minHeight={64}
              hasChevron
              onPress={() => setDestinationId(folder.id)}
            />
          </CardSegment>
        )}
      />
      <ScreenFooter>
        {moveMutation.error && (
          <Notice
            tone="error"
            message={describeFolderError(moveMutation.error)}
          />
        )}
        <Button
          label="Move here"
          isDisabled={destinationId === currentFolderId}
          isPending={moveMutation.isPending}
          onPress={moveMutation.mutate}
        />
      </ScreenFooter>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  location: {
    minHeight: TAP_TARGET_SIZE,
    marginBottom: 8,
    paddingHorizontal: gutters.list,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  locationName: { flex: 1, paddingLeft: 4 },
  list: { paddingHorizontal: gutters.list },
  emptyMessage: { paddingVertical: 32 },
});
