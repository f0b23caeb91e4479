import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import { Database } from '../database/database.ts';
import { requireFound } from '../http/api-error.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import type { UpdateUserInput } from './users.schemas.ts';
import { type User, users } from './users.tables.ts';

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly realtime: RealtimeService,
  ) {}

  async findOrCreateUser(email: string): Promise<User> {
    const [user] = await this.database
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    return user;
  }

  async getUser(userId: string): Promise<User> {
    const [user] = await this.database
      .select()
      .from(users)
      .where(eq(users.id, userId));
    return requireFound(user, 'user');
  }

  async updateUser(userId: string, changes: UpdateUserInput): Promise<User> {
    const [user] = await this.database
      .update(users)
      .set(changes)
      .where(eq(users.id, userId))
      .returning();
    await this.announceProfileChange(userId);
    return user;
  }

  async announceProfileChange(userId: string): Promise<void> {
    for (const workspaceId of await this.access.listWorkspaceIds({
      kind: 'user',
      id: userId,
    })) {
      this.realtime.invalidateForWorkspace(workspaceId, ['participants']);
      this.realtime.invalidateForWorkspace(workspaceId, [
        'workspaces',
        'members',
      ]);
    }
  }
}
