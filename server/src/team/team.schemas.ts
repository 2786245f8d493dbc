import { z } from 'zod';
import { PERMISSIONS, permissionSchema } from '../access/permissions.js';
import { createIdListSchema, idSchema, nameSchema } from '../http/input-schemas.js';
import { LIMITS } from '../http/limits.js';
import { createListSchema, idOutput, instantOutput } from '../http/output-schemas.js';
import { EMPTY_BODY_MESSAGE, hasAnyField } from '../http/partial-body.js';
import { userSchema } from '../users/users.schemas.js';

const teamInviteSchema = z
  .object({
    code: z.string().nullable().describe('Only for the member who issued it, and the owner.'),
    expiresAt: instantOutput,
  })
  .meta({ id: 'TeamInvite' });

export const teamMemberSchema = z
  .object({
    id: idOutput,
    displayName: z.string(),
    photoUrl: z.string().nullable(),
    isOwner: z.boolean(),
    hasApp: z.boolean(),
    active: z.boolean(),
    acceptsBookings: z.boolean(),
    permissions: z.array(permissionSchema),
    pendingInvite: teamInviteSchema.nullable(),
    upcomingBookingCount: z.int().describe('Must be 0 before deactivation.'),
    canEdit: z
      .boolean()
      .describe("Whether the caller can edit this member. The owner's access never changes."),
    canInvite: z.boolean().describe('Whether the caller can issue an invite for this member.'),
  })
  .meta({ id: 'TeamMember' });
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const teamSchema = createListSchema(teamMemberSchema);

export const addTeamMemberSchema = z.object({
  id: idSchema.optional().describe('Repeating the request with this id returns the same member.'),
  displayName: nameSchema,
  withInvite: z.boolean().optional().describe('Also issues an invite, returned as pendingInvite.'),
});
export type AddTeamMemberRequest = z.infer<typeof addTeamMemberSchema>;

export const updateTeamMemberSchema = z
  .object({
    displayName: nameSchema.optional(),
    acceptsBookings: z.boolean().optional(),
    permissions: z
      .array(permissionSchema)
      .overwrite((requested) => PERMISSIONS.filter((permission) => requested.includes(permission)))
      .optional()
      .describe('The complete new set. The caller must hold each one that it adds.'),
  })
  .refine(hasAnyField, EMPTY_BODY_MESSAGE);
export type UpdateTeamMemberRequest = z.infer<typeof updateTeamMemberSchema>;

export const orderTeamSchema = z.object({
  staffIds: createIdListSchema(LIMITS.staffPerBusiness).describe(
    'The new order. Members that it omits follow, in their current order.',
  ),
});
export type OrderTeamRequest = z.infer<typeof orderTeamSchema>;

export const joinedTeamSchema = z
  .object({ businessId: idOutput, user: userSchema })
  .meta({ id: 'JoinedTeam' });
export type JoinedTeam = z.infer<typeof joinedTeamSchema>;
