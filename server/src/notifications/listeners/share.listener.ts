import { Injectable } from '@nestjs/common';
import { SharesService } from '../../sharing/shares.service.ts';
import { NotificationsService } from '../notifications.service.ts';

@Injectable()
export class ShareListener {
  constructor(shares: SharesService, notifications: NotificationsService) {
    shares.itemShared.subscribe(({ item, actorId, userIds }, transaction) =>
      notifications.renewNotifications(transaction, {
        kind: 'share',
        target: {
          workspaceId: item.workspaceId,
          targetType: 'item',
          targetId: item.id,
          itemId: item.id,
        },
        actorId,
        recipientIds: userIds,
      }),
    );
  }
}
