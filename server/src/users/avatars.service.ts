import { randomUUID } from 'node:crypto';
import { Injectable, StreamableFile } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import type { ByteSource } from '../files/file-store.ts';
import { readImageBytes } from '../files/image-bytes.ts';
import { requireFound } from '../http/api-error.ts';
import { UsersService } from './users.service.ts';
import { avatars, type User, users } from './users.tables.ts';

/** Profile photos. They are outside FileStore, whose files belong to a workspace. */
@Injectable()
export class AvatarsService {
  constructor(
    private readonly database: Database,
    private readonly usersService: UsersService,
  ) {}

  /** Each photo gets a new random id, so the previous address stops working. */
  async replaceAvatar(userId: string, source: ByteSource): Promise<User> {
    const avatar = { id: randomUUID(), ...(await readImageBytes(source)) };
    await this.database.transaction(async transaction => {
      await transaction
        .update(users)
        .set({ avatarUrl: `/avatars/${avatar.id}` })
        .where(eq(users.id, userId));
      await transaction
        .insert(avatars)
        .values({ userId, ...avatar })
        .onConflictDoUpdate({ target: avatars.userId, set: avatar });
    });
    await this.usersService.announceProfileChange(userId);
    return this.usersService.getUser(userId);
  }

  async deleteAvatar(userId: string): Promise<User> {
    await this.database.transaction(async transaction => {
      await transaction
        .update(users)
        .set({ avatarUrl: null })
        .where(eq(users.id, userId));
      await transaction.delete(avatars).where(eq(avatars.userId, userId));
    });
    await this.usersService.announceProfileChange(userId);
    return this.usersService.getUser(userId);
  }

  async openAvatar(avatarId: string): Promise<StreamableFile> {
    const [row] = await this.database
      .select()
      .from(avatars)
      .where(eq(avatars.id, avatarId));
    const { bytes, contentType } = requireFound(row, 'avatar');
    return new StreamableFile(bytes, { type: contentType });
  }
}
