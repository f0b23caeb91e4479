import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { hasErrorCode, hasErrorReason } from '../../api/errors';
import { useItem, useRecordItemView } from '../../api/items';
import { EmptyState } from '../../components/EmptyState';
import { LoadError } from '../../components/LoadError';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonPage } from '../../components/Skeleton';
import { useGoBack } from '../../hooks/useGoBack';
import { useSwitchToWorkspace } from '../../hooks/useSwitchToWorkspace';
import { useSuppressConnectionProblem } from '../../session/connectionHooks';
import { useUserSession } from '../../session/UserSession';
import { selectIsSyncPaused } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { useObservableValue } from '../../sync/ObservableValue';
import type { Replica } from '../../sync/Replica';
import { useSyncClient } from '../../sync/SyncClient';
import { useReplica } from '../../sync/useReplica';
import { DeckEditor } from '../deck/DeckEditor';
import { DocumentEditor } from '../document/DocumentEditor';
import { SheetEditor } from '../sheet/SheetEditor';
import type { ItemRouteParams } from './itemEditor';

const EDITORS = { doc: DocumentEditor, sheet: SheetEditor, deck: DeckEditor };

/** Loads an item and its replica, then shows the editor of its type. */
export function ItemScreen({
  route: { params },
}: StaticScreenProps<ItemRouteParams>) {
  const replica = useReplica(params.itemId);
  const { mutate: recordView } = useRecordItemView();
  const { itemCache } = useUserSession();
  useEffect(() => {
    recordView(params.itemId);
    itemCache.recordOpening(params.itemId);
  }, [recordView, itemCache, params.itemId]);
  useSuppressConnectionProblem();
  return replica ? (
    <ItemContent key={replica.doc.guid} replica={replica} params={params} />
  ) : null;
}

function ItemContent({
  replica,
  params,
}: {
  replica: Replica;
  params: ItemRouteParams;
}) {
  const navigation = useNavigation();
  const syncClient = useSyncClient();
  const isSyncPaused = useAppSelector(selectIsSyncPaused);
  const { data: item, error, refetch } = useItem(params.itemId);
  const loadStatus = useObservableValue(replica.loadStatus);
  useSwitchToWorkspace(item?.workspaceId);
  useEffect(
    () => navigation.setOptions({ title: item?.title }),
    [navigation, item?.title],
  );

  // Opening the item asks again about changes that the user left undecided.
  useEffect(
    () =>
      syncClient.setRefusalPrompt(replica, replica.refusal.getValue() !== null),
    [syncClient, replica],
  );

  if (
    loadStatus === 'unavailable' ||
    (!item && hasErrorCode(error, 'not_found'))
  ) {
    return (
      <ItemStatusScreen>
        {hasErrorReason(error, 'item_trashed') ? (
          <EmptyState
            icon="trash-outline"
            title="This item was deleted"
            message="Look for it in Trash."
          />
        ) : (
          <EmptyState
            icon="lock-closed-outline"
            title="No access"
            message="Ask the person who shared this."
          />
        )}
      </ItemStatusScreen>
    );
  }
  if (item && loadStatus === 'ready') {
    const Editor = EDITORS[item.type];
    return <Editor item={item} replica={replica} params={params} />;
  }
  if (isSyncPaused && (error || loadStatus === 'failed')) {
    return (
      <ItemStatusScreen>
        <EmptyState
          icon="cloud-offline-outline"
          title="Not available offline"
          message="Connect once to keep this on your device."
        />
      </ItemStatusScreen>
    );
  }
  return (
    <ItemStatusScreen>
      {error || loadStatus === 'failed' ? (
        <LoadError
          subject="this item"
          onRetry={() => Promise.all([refetch(), replica.synchronize()])}
        />
      ) : (
        <SkeletonPage />
      )}
    </ItemStatusScreen>
  );
}

function ItemStatusScreen({ children }: { children: ReactNode }) {
  const goBack = useGoBack();
  return (
    <Screen
      background="surfaceEditor"
      header={<ScreenHeader onBack={goBack} />}
    >
      {children}
    </Screen>
  );
}
