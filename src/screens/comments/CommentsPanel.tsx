import { StyleSheet, View } from 'react-native';
import { useThreads } from '../../api/comments';
import type { Item } from '../../api/types';
import { SkeletonList } from '../../components/Skeleton';
import type { Replica } from '../../sync/Replica';
import { gutters } from '../../theme/layout';
import { ItemPanel } from '../item/ItemPanel';
import { PanelLoadError } from '../item/PanelLoadError';
import type { ItemPanelState } from '../item/useItemPanel';
import { NewThreadComposer } from './NewThreadComposer';
import { ResolveButton } from './ResolveButton';
import { ThreadList } from './ThreadList';
import { ThreadView } from './ThreadView';
import { useDetachedThreadIds } from './useDetachedThreadIds';

interface CommentsPanelProps {
  item: Item;
  replica: Replica;
  panel: ItemPanelState;
}

/** Shows the active thread, or else the list of threads over a composer for a new one. */
export function CommentsPanel({ item, replica, panel }: CommentsPanelProps) {
  const { data: threads, error, isFetching, refetch } = useThreads(item.id);
  const detachedIds = useDetachedThreadIds(item, replica, threads);
  const thread = threads?.find(({ id }) => id === panel.activeThreadId);

  if (threads && thread) {
    const siblings = threads.filter(
      ({ resolved }) => resolved === thread.resolved,
    );
    const index = siblings.indexOf(thread);
    return (
      <ItemPanel
        title="Comments"
        subtitle={
          thread.resolved
            ? 'Resolved'
            : `Thread ${index + 1} of ${siblings.length}`
        }
        actions={<ResolveButton thread={thread} />}
        onClose={panel.closePanel}
      >
        <ThreadView
          key={thread.id}
          item={item}
          thread={thread}
          isDetached={detachedIds.has(thread.id)}
          onShowAll={panel.openComments}
          onSwipe={offset =>
            panel.openThread((siblings[index + offset] ?? thread).id)
          }
        />
      </ItemPanel>
    );
  }

  const draftAnchor =
    panel.content?.kind === 'comments' ? panel.content.draftAnchor : undefined;
  // A link can name a thread that is newer than the cached list.
  const isAwaitingThread = Boolean(panel.activeThreadId) && isFetching;
  return (
    <ItemPanel
      title="Comments"
      subtitle={item.title}
      onClose={panel.closePanel}
    >
      <View style={styles.list}>
        {threads && !isAwaitingThread ? (
          <ThreadList
            item={item}
            threads={threads}
            detachedIds={detachedIds}
            isDrafting={Boolean(draftAnchor)}
            onOpenThread={panel.openThread}
          />
        ) : (
          <View style={styles.status}>
            {error && !isFetching ? (
              <PanelLoadError error={error} onRetry={refetch} />
            ) : (
              <SkeletonList rowCount={3} />
            )}
          </View>
        )}
      </View>
      <NewThreadComposer
        item={item}
        anchor={draftAnchor}
        onRemoveAnchor={panel.openComments}
        onCreated={panel.openThread}
      />
    </ItemPanel>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  status: { paddingHorizontal: gutters.list },
});
