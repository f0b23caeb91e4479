import { Injectable } from '@nestjs/common';
import { getSourceKey } from '../content/deck/link-source.ts';
import { listSources, type SlideBlockLink } from '../content/deck/slides.ts';
import type { SourceContent } from '../content/deck/source-content.ts';
import { Database } from '../database/database.ts';
import type { Item } from '../items/items.tables.ts';
import { WorkerPool } from '../workers/worker-pool.ts';
import { readStateSlidesTask } from './read-deck.task.ts';
import { SlideSnapshotsService } from './slide-snapshots.service.ts';
import { selectVisibleSources, type Viewer } from './source-access.ts';

export interface ResolvedLink extends SlideBlockLink {
  status: 'live' | 'removed' | 'no_access';
  /** The last snapshot when `status` is `removed`. Null without access, and when there is no snapshot. */
  content: SourceContent | null;
  sourceTitle: string | null;
  savedAt: Date | null;
}

export interface ResolvedSlide {
  id: string;
  links: ResolvedLink[];
}

@Injectable()
export class SlidesService {
  constructor(
    private readonly database: Database,
    private readonly workers: WorkerPool,
    private readonly snapshots: SlideSnapshotsService,
  ) {}

  /** The slides of `state` with the current source content that `viewer` may see. The caller checks access to `deck`. */
  async resolveSlides(
    viewer: Viewer,
    deck: Item,
    state: Uint8Array,
  ): Promise<ResolvedSlide[]> {
    const slides = await this.workers.runTask(readStateSlidesTask, state);
    const sources = listSources(slides);
    const snapshots = await this.snapshots.readSnapshots(deck, sources);
    const snapshotsByKey = new Map(snapshots.map(row => [row.sourceKey, row]));
    const visibleSources = await selectVisibleSources(
      this.database,
      viewer,
      deck.workspaceId,
      [...new Set(sources.map(source => source.itemId))],
    );

    function resolveLink(link: SlideBlockLink): ResolvedLink {
      const sourceItem = visibleSources.get(link.source.itemId);
      const snapshot = snapshotsByKey.get(getSourceKey(link.source));
      if (!sourceItem || !snapshot) {
        return {
          ...link,
          status: 'no_access',
          content: null,
          sourceTitle: null,
          savedAt: null,
        };
      }
      return {
        ...link,
        status: sourceItem.isDeleted || snapshot.isRemoved ? 'removed' : 'live',
        content: snapshot.content,
        sourceTitle: sourceItem.title,
        savedAt: snapshot.savedAt,
      };
    }

    return slides.map(({ id, links }) => ({
      id,
      links: links.map(resolveLink),
    }));
  }
}
