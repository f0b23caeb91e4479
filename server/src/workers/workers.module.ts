import { Global, Module } from '@nestjs/common';
import { WorkerPool } from './worker-pool.ts';

@Global()
@Module({ providers: [WorkerPool], exports: [WorkerPool] })
export class WorkersModule {}
