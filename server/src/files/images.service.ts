import { Injectable, type OnModuleInit, StreamableFile } from '@nestjs/common';
import { and, eq, ne, notExists, sum } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { buildItemAccessCondition } from '../access/item-conditions.ts';
import { Database, type Executor } from '../database/database.ts';
import type { Viewer } from '../decks/source-access.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import { DuplicationService } from '../items/duplication.service.ts';
import { type Item, items } from '../items/items.tables.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { lockWorkspace } from '../workspaces/workspace-lock.ts';
import type { Plan } from '../workspaces/workspaces.tables.ts';
import { type ByteSource, FileStore } from './file-store.ts';
import { files, itemImages, type StoredFile } from './files.tables.ts';
import { type ImageBytes, readImageBytes } from './image-bytes.ts';
import { copyItemImages, selectVisibleImages } from './image-queries.ts';

const GIGABYTE = 1024 ** 3;
const QUOTA_GIGABYTES: Record<Plan, number> = {
  free: 1,
  pro: 10,
  team: 50,
  business: 50,
};

@Injectable()
export class ImagesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly fileStore: FileStore,
    private readonly jobs: JobsService,
    private readonly duplication: DuplicationService,
  ) {}

  onModuleInit(): void {
    this.duplication.itemDuplicated.subscribe(({ source, copy }, transaction) =>
      copyItemImages(transaction, source.id, copy.id),
    );
    this.jobs.registerSchedule('delete_unused_images', '40 3 * * *', () =>
      this.deleteUnusedImages(),
    );
  }

  async uploadImage(
    actor: Actor,
    itemId: string,
    source: ByteSource,
  ): Promise<StoredFile> {
    const item = await this.access.requireItemAccess(actor, itemId, 'write', {
      type: 'doc',
    });
    const image = await readImageBytes(source);
    return this.database.transaction(transaction =>
      this.storeImage(transaction, item, image),
    );
  }

  /** Stores an image of `item` within the plan's quota, without an access check. */
  async storeImage(
    transaction: Executor,
    { id: itemId, workspaceId }: Item,
    { contentType, bytes }: ImageBytes,
  ): Promise<StoredFile> {
    const { plan } = await lockWorkspace(transaction, workspaceId);
    const [{ usedBytes }] = await transaction
      .select({ usedBytes: sum(files.byteCount) })
      .from(files)
      .where(
        and(eq(files.workspaceId, workspaceId), eq(files.purpose, 'image')),
      );
    if (
      Number(usedBytes) + bytes.byteLength >
      QUOTA_GIGABYTES[plan] * GIGABYTE
    ) {
      throw new ApiError(
        'payload_too_large',
        `the ${plan} plan holds ${QUOTA_GIGABYTES[plan]} GB of images`,
        { reason: 'image_quota_reached' },
      );
    }
    const file = await this.fileStore.writeFile(
      transaction,
      { workspaceId, purpose: 'image', contentType },
      [bytes],
    );
    await transaction.insert(itemImages).values({ itemId, fileId: file.id });
    return file;
  }

  async downloadImage(
    actor: Actor,
    itemId: string,
    fileId: string,
  ): Promise<StreamableFile> {
    const item = await this.access.requireItemAccess(actor, itemId, 'read');
    return this.openImage(actor, item, fileId);
  }

  /** The caller checks access to `item`. */
  async openImage(
    viewer: Viewer,
    item: Item,
    fileId: string,
  ): Promise<StreamableFile> {
    const [image] = await selectVisibleImages(this.database, viewer, item, [
      fileId,
    ]);
    const file = requireFound(image, 'image');
    return new StreamableFile(this.fileStore.openStream(file), {
      type: file.contentType,
      length: file.byteCount,
    });
  }

  /** Lets `itemId` hold an image that was pasted from another item of its workspace, which `actor` may read. */
  async attachImage(
    actor: Actor,
    itemId: string,
    fileId: string,
  ): Promise<void> {
    const { workspaceId } = await this.access.requireItemAccess(
      actor,
      itemId,
      'write',
      { type: 'doc' },
    );
    const [source] = await this.database
      .select({ id: items.id })
      .from(itemImages)
      .innerJoin(items, eq(items.id, itemImages.itemId))
      .where(
        and(
          eq(itemImages.fileId, fileId),
          eq(items.workspaceId, workspaceId),
          // A deck also holds images of sources that its reader may not open.
          ne(items.type, 'deck'),
          buildItemAccessCondition(actor),
        ),
      )
      .limit(1);
    requireFound(source, 'image');
    await this.database
      .insert(itemImages)
      .values({ itemId, fileId })
      .onConflictDoNothing();
  }

  /** An image stays while an item holds it, because that item's versions may show it. */
  async deleteUnusedImages(): Promise<void> {
    const holders = this.database
      .select()
      .from(itemImages)
      .where(eq(itemImages.fileId, files.id));
    await this.database
      .delete(files)
      .where(and(eq(files.purpose, 'image'), notExists(holders)));
  }
}
