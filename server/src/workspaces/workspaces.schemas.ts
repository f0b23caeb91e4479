import { z } from 'zod';
import { inviteCodeSchema, nameSchema } from '../content/text.ts';
import { idSchema, timestampSchema } from '../http/common.schemas.ts';
import { userSchema } from '../users/users.schemas.ts';
import { GUEST_LINK_POLICIES, PLANS, ROLES } from './workspaces.tables.ts';

export const workspaceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    plan: z.enum(PLANS),
    ownerId: z.string(),
    docLimit: z.number().nullable(),
    guestLinkPolicy: z.enum(GUEST_LINK_POLICIES),
    role: z.enum(ROLES).describe('The role of the caller.'),
    memberCount: z.number(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Workspace' });

export const participantSchema = z
  .object({
    id: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    isAgent: z.boolean(),
    isActive: z
      .boolean()
      .describe('False for a revoked agent, whose past edits keep its name.'),
  })
  .meta({ id: 'Participant' });

export const memberSchema = z
  .object({
    workspaceId: z.string(),
    userId: z.string(),
    role: z.enum(ROLES),
    joinedAt: timestampSchema,
    user: userSchema.pick({
      id: true,
      email: true,
      displayName: true,
      avatarUrl: true,
    }),
  })
  .meta({ id: 'Membership' });

export const inviteSchema = z
  .object({ id: z.string(), code: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'Invite' });

export const createWorkspaceSchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
});
export const joinWorkspaceSchema = z.object({ code: inviteCodeSchema });
export const updateWorkspaceSchema = z
  .object({ name: nameSchema, guestLinkPolicy: z.enum(GUEST_LINK_POLICIES) })
  .partial()
  .meta({ id: 'UpdateWorkspace' });
export const updateMemberSchema = z.object({
  role: z.enum(ROLES).exclude(['owner']),
});
export const transferOwnershipSchema = z.object({ userId: idSchema });

export type Workspace = z.input<typeof workspaceSchema>;
export type Participant = z.infer<typeof participantSchema>;
export type CreateWorkspaceInput = z.infer<typeof createWorkspaceSchema>;
export type JoinWorkspaceInput = z.infer<typeof joinWorkspaceSchema>;
export type Member = z.input<typeof memberSchema>;
export type UpdateWorkspaceInput = z.infer<typeof updateWorkspaceSchema>;
export type UpdateMemberInput = z.infer<typeof updateMemberSchema>;
export type TransferOwnershipInput = z.infer<typeof transferOwnershipSchema>;
