import { Injectable, type StreamableFile } from '@nestjs/common';
import { ImagesService } from '../files/images.service.ts';
import { RenderingService } from '../rendering/rendering.service.ts';
import { ContentService } from '../sync/content.service.ts';
import { GuestLinksService } from './guest-links.service.ts';
import type { GuestItem } from './sharing.schemas.ts';

/** What the holder of a guest link may read. */
@Injectable()
export class GuestService {
  constructor(
    private readonly guestLinks: GuestLinksService,
    private readonly content: ContentService,
    private readonly rendering: RenderingService,
    private readonly images: ImagesService,
  ) {}

  async getGuestItem(token: string): Promise<GuestItem> {
    const item = await this.guestLinks.requireGuestItem(token);
    const state = await this.content.readState(item.id);
    const { content } = await this.rendering.renderItem(
      { kind: 'guest' },
      item,
      { state },
    );
    return { title: item.title, content };
  }

  async downloadImage(token: string, fileId: string): Promise<StreamableFile> {
    const item = await this.guestLinks.requireGuestItem(token);
    return this.images.openImage({ kind: 'guest' }, item, fileId);
  }
}
