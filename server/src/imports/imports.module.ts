import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.ts';
import { ImportJobStore } from './import-job-store.ts';
import { ImportsController } from './imports.controller.ts';
import { ImportsService } from './imports.service.ts';

@Module({
  imports: [FilesModule],
  controllers: [ImportsController],
  providers: [ImportJobStore, ImportsService],
})
export class ImportsModule {}
