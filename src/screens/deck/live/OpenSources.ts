import {
  createSourceReader,
  type SourceReader,
} from '#content/deck/source-content';
import { ObservableValue } from '../../../sync/ObservableValue';
import type { LoadStatus, Replica } from '../../../sync/Replica';
import type { SyncClient } from '../../../sync/SyncClient';

/** Reading a long document on every remote keystroke would slow the deck down. */
const READ_INTERVAL_MS = 100;

export interface OpenSource {
  loadStatus: LoadStatus;
  /** The device holds edits of the source that the server's snapshots lack. */
  isUnsynced: boolean;
  /** Defined while `loadStatus` is `ready`. */
  readSource?: SourceReader;
}

/** Holds a replica of each source item of a deck, and publishes a new reader after each change. */
export class OpenSources {
  readonly sources = new ObservableValue<ReadonlyMap<string, OpenSource>>(
    new Map(),
  );

  private readonly closeByItemId = new Map<string, () => void>();

  constructor(private readonly syncClient: SyncClient) {}

  setItemIds(itemIds: string[]): void {
    for (const [itemId, closeSource] of this.closeByItemId) {
      if (!itemIds.includes(itemId)) {
        closeSource();
        this.closeByItemId.delete(itemId);
      }
    }
    for (const itemId of itemIds) {
      if (!this.closeByItemId.has(itemId)) {
        this.closeByItemId.set(itemId, this.openSource(itemId));
      }
    }
  }

  private openSource(itemId: string): () => void {
    const currentReplica = this.syncClient.acquireReplica(itemId);
    const observeCurrentReplica = () =>
      observeReplica(currentReplica.getValue(), source =>
        this.publishSource(itemId, source),
      );
    let stopObserving = observeCurrentReplica();
    const unsubscribe = currentReplica.subscribe(() => {
      stopObserving();
      stopObserving = observeCurrentReplica();
    });
    return () => {
      unsubscribe();
      stopObserving();
      this.publishSource(itemId, undefined);
      this.syncClient.releaseReplica(itemId);
    };
  }

  private publishSource(itemId: string, source: OpenSource | undefined): void {
    const sources = new Map(this.sources.getValue());
    if (source) {
      sources.set(itemId, source);
    } else {
      sources.delete(itemId);
    }
    this.sources.setValue(sources);
  }
}

function observeReplica(
  { doc, loadStatus, saveStatus }: Replica,
  onChange: (source: OpenSource) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function readReplica() {
    timer = undefined;
    onChange({
      loadStatus: loadStatus.getValue(),
      isUnsynced: saveStatus.getValue() !== 'saved',
      readSource:
        loadStatus.getValue() === 'ready' ? createSourceReader(doc) : undefined,
    });
  }
  function scheduleRead() {
    timer ??= setTimeout(readReplica, READ_INTERVAL_MS);
  }
  readReplica();
  doc.on('update', scheduleRead);
  const unsubscribe = loadStatus.subscribe(scheduleRead);
  return () => {
    clearTimeout(timer);
    doc.off('update', scheduleRead);
    unsubscribe();
  };
}
