import './push/push.schemas.ts';
import { Module } from '@nestjs/common';

@Module({})
export class NotificationsModule {}
