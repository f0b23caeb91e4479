import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import {
  and,
  eq,
  exists,
  inArray,
  isNull,
  not,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { AccessService } from '../access/access.service.ts';
import type { Actor } from '../access/actor.ts';
import { buildUserItemCondition } from '../access/item-conditions.ts';
import { generateToken } from '../auth/tokens.ts';
import { SETTINGS, type Settings } from '../config/settings.ts';
import { Database, type Executor } from '../database/database.ts';
import { ApiError, requireFound } from '../http/api-error.ts';
import { ItemsService } from '../items/items.service.ts';
import { type Item, items } from '../items/items.tables.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { MembershipsService } from '../workspaces/memberships.service.ts';
import { memberships, workspaces } from '../workspaces/workspaces.tables.ts';
import type { GuestLink } from './sharing.schemas.ts';
import { guestLinks } from './sharing.tables.ts';

@Injectable()
export class GuestLinksService implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly access: AccessService,
    private readonly itemsService: ItemsService,
    private readonly members: MembershipsService,
    private readonly realtime: RealtimeService,
  ) {}

  onModuleInit(): void {
    this.itemsService.itemSaved.subscribe((item, transaction) =>
      this.revokeIfCreatorLostAccess(transaction, item.id),
    );
    this.members.memberRemoved.subscribe(
      async ({ workspaceId, userId }, transaction) => {
        const workspaceItemIds = transaction
          .select({ id: items.id })
          .from(items)
          .where(eq(items.workspaceId, workspaceId));
        await transaction
          .delete(guestLinks)
          .where(
            and(
              eq(guestLinks.createdBy, userId),
              inArray(guestLinks.itemId, workspaceItemIds),
            ),
          );
      },
    );
  }

  /** Returns the item's working link, or replaces one that the policy has suspended. */
  async createGuestLink(actor: Actor, itemId: string): Promise<GuestLink> {
    const item = await this.access.requireItemAccess(actor, itemId, 'write');
    if (!(await this.canCreateGuestLink(actor, itemId))) {
      throw new ApiError(
        'forbidden',
        'guestLinkPolicy of the workspace does not allow this member to create a guest link',
        { reason: 'guest_links_disabled' },
      );
    }
    const values = { token: generateToken(), createdBy: actor.id };
    await this.database
      .insert(guestLinks)
      .values({ itemId, ...values })
      .onConflictDoUpdate({
        target: guestLinks.itemId,
        set: values,
        setWhere: not(
          exists(
            this.database
              .select()
              .from(items)
              .where(buildWorkingLinkCondition()),
          ),
        ),
      });
    this.realtime.invalidateForWorkspace(item.workspaceId, ['sharing']);
    return { url: requireFound(await this.findGuestUrl(itemId), 'guest link') };
  }

  async revokeGuestLink(actor: Actor, itemId: string): Promise<void> {
    const item = await this.access.requireItemAccess(actor, itemId, 'write');
    await this.database.delete(guestLinks).where(eq(guestLinks.itemId, itemId));
    this.realtime.invalidateForWorkspace(item.workspaceId, ['sharing']);
  }

  /** Deletes the link, so that it stays revoked if its creator regains access. */
  async revokeIfCreatorLostAccess(
    transaction: Executor,
    itemId: string,
  ): Promise<void> {
    const accessibleItem = transaction
      .select()
      .from(items)
      .where(
        and(eq(items.id, itemId), buildUserItemCondition(guestLinks.createdBy)),
      );
    await transaction
      .delete(guestLinks)
      .where(and(eq(guestLinks.itemId, itemId), not(exists(accessibleItem))));
  }

  async canCreateGuestLink(actor: Actor, itemId: string): Promise<boolean> {
    return (
      (await this.database.$count(
        items,
        and(eq(items.id, itemId), buildPolicyCondition(actor.id)),
      )) > 0
    );
  }

  async findGuestUrl(itemId: string): Promise<string | undefined> {
    const link = await this.findWorkingLink(eq(guestLinks.itemId, itemId));
    return link && `${this.settings.PUBLIC_URL}/app/guest/${link.token}`;
  }

  /** Every cause of a refusal gets the same `not_found`. */
  async requireGuestItem(token: string): Promise<Item> {
    return requireFound(
      await this.findWorkingLink(eq(guestLinks.token, token)),
      'guest link',
    ).item;
  }

  private async findWorkingLink(
    condition: SQL,
  ): Promise<{ token: string; item: Item } | undefined> {
    const [link] = await this.database
      .select({ token: guestLinks.token, item: items })
      .from(guestLinks)
      .innerJoin(items, buildWorkingLinkCondition())
      .where(condition);
    return link;
  }
}

/** The rows of `items` whose workspace lets `userId` have a guest link. */
function buildPolicyCondition(userId: string | SQLWrapper): SQL {
  return sql`exists (
    select from ${memberships} as policy_membership
    join ${workspaces} as policy_workspace on policy_workspace.id = policy_membership.workspace_id
    where policy_membership.workspace_id = ${items.workspaceId} and policy_membership.user_id = ${userId}
      and (policy_workspace.guest_link_policy = 'everyone'
        or (policy_workspace.guest_link_policy = 'admins' and policy_membership.role <> 'member')))`;
}

/** A link works while its creator may open the item and the policy would let them create it. */
function buildWorkingLinkCondition(): SQL | undefined {
  return and(
    eq(items.id, guestLinks.itemId),
    isNull(items.deletedAt),
    buildUserItemCondition(guestLinks.createdBy),
    buildPolicyCondition(guestLinks.createdBy),
  );
}
