import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module.ts';
import { FileStore } from './file-store.ts';
import { ImagesController } from './images.controller.ts';
import { ImagesService } from './images.service.ts';

@Module({
  imports: [ItemsModule],
  controllers: [ImagesController],
  providers: [FileStore, ImagesService],
  exports: [FileStore, ImagesService],
})
export class FilesModule {}
