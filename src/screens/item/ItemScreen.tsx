import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useItem, useRecordItemView } from '../../api/items';
import { useSwitchToWorkspace } from '../../hooks/useSwitchToWorkspace';
import { useSuppressConnectionProblem } from '../../session/connectionHooks';
import { useUserSession } from '../../session/UserSession';
import { useObservableValue } from '../../sync/ObservableValue';
import type { Replica } from '../../sync/Replica';
import { useSyncClient } from '../../sync/SyncClient';
import { useReplica } from '../../sync/useReplica';
import { DeckEditor } from '../deck/DeckEditor';
import { DocumentEditor } from '../document/DocumentEditor';
import { SheetEditor } from '../sheet/SheetEditor';
import type { ItemRouteParams } from './itemEditor';
import { ItemLoadState } from './ItemLoadState';
import { ItemStatusScreen } from './ItemStatusScreen';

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
  const itemQuery = useItem(params.itemId);
  const item = itemQuery.data;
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

  // A document's editor page starts while its content loads.
  const canShowEditor =
    loadStatus === 'ready' ||
    (loadStatus === 'loading' && item?.type === 'doc');
  if (item && canShowEditor) {
    const Editor = EDITORS[item.type];
    return <Editor item={item} replica={replica} params={params} />;
  }
  return (
    <ItemStatusScreen>
      <ItemLoadState replica={replica} itemQuery={itemQuery} />
    </ItemStatusScreen>
  );
}
