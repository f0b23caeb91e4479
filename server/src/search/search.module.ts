import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module.ts';
import { CommentsModule } from '../comments/comments.module.ts';
import { DecksModule } from '../decks/decks.module.ts';
import { ItemsModule } from '../items/items.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { SearchIndexer } from './search-indexer.ts';
import { SearchController } from './search.controller.ts';
import { SearchService } from './search.service.ts';

@Module({
  imports: [ChatModule, CommentsModule, DecksModule, ItemsModule, SyncModule],
  controllers: [SearchController],
  providers: [SearchIndexer, SearchService],
  exports: [SearchService],
})
export class SearchModule {}
