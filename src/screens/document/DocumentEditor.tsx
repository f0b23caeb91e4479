import { useState } from 'react';
import { useObservableValue } from '../../sync/ObservableValue';
import type { ItemEditorProps } from '../item/itemEditor';
import { ItemFrame } from '../item/ItemFrame';
import { useItemToolbarClearance } from '../item/ItemToolbar';
import { useItemPanel } from '../item/useItemPanel';
import { useLiveTables } from '../sheet/live/useLiveTables';
import { usePageMessage, usePageState } from './bridgeHooks';
import { EditingControls } from './EditingControls';
import { EditorBridge } from './EditorBridge';
import { EditorPage } from './EditorPage';
import { PageImages } from './PageImages';
import { PageMentionLabels } from './PageMentionLabels';
import { useDocumentComments } from './useDocumentComments';
import { useDocumentTitle } from './useDocumentTitle';
import { useLinkedBlock } from './useLinkedBlock';
import { usePagePresses } from './usePagePresses';
import { useRemoteCarets } from './useRemoteCarets';

export function DocumentEditor(props: ItemEditorProps) {
  const { item, replica, params } = props;
  const [bridge] = useState(() => new EditorBridge(replica));
  const [focusedField, setFocusedField] = useState<'title' | 'text'>();
  const loadStatus = useObservableValue(replica.loadStatus);
  const panel = useItemPanel(params);
  const getSelectionAnchor = useDocumentComments(bridge, item.id, panel);
  const liveTables = useLiveTables(bridge, item);
  usePageMessage(bridge, 'focus', ({ isFocused, isTitle }) =>
    setFocusedField(isFocused ? (isTitle ? 'title' : 'text') : undefined),
  );
  usePageMessage(bridge, 'loaded', () => setFocusedField(undefined));
  usePageState(bridge, {
    type: 'bottomPadding',
    height: useItemToolbarClearance(),
  });
  useDocumentTitle(bridge, item);
  useLinkedBlock(bridge, params.anchorId);
  usePagePresses(bridge);
  useRemoteCarets(bridge, replica);

  const getCommentAnchor = () =>
    focusedField === 'text' ? getSelectionAnchor() : undefined;

  function startComment() {
    const anchor = getCommentAnchor();
    return anchor ? panel.startThread(anchor) : panel.openComments();
  }

  return (
    <ItemFrame
      {...props}
      panel={panel}
      isEditing={focusedField !== undefined || liveTables.isEditing}
      onDone={() => {
        liveTables.stopEditing();
        bridge.sendMessage({ type: 'blur' });
      }}
      getCommentAnchor={getCommentAnchor}
      onMention={() => bridge.runCommand('startMention')}
    >
      <EditorPage bridge={bridge} hasContent={loadStatus === 'ready'} />
      {liveTables.element}
      <PageImages bridge={bridge} itemId={item.id} />
      <PageMentionLabels bridge={bridge} />
      <EditingControls
        bridge={bridge}
        item={item}
        isVisible={focusedField === 'text'}
        onComment={startComment}
        onLiveTable={liveTables.openInsertFlow}
        onOpenThread={panel.openThread}
      />
    </ItemFrame>
  );
}
