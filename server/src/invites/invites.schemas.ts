import { z } from 'zod';
import { createListSchema, instantOutput } from '../http/output-schemas.js';

export const inviteCodeInputSchema = z.string().max(40);

export const redeemInviteSchema = z.object({ code: inviteCodeInputSchema });
export type RedeemInviteRequest = z.infer<typeof redeemInviteSchema>;

export const validInviteSchema = z
  .object({ code: z.string(), isTeamInvite: z.boolean(), businessName: z.string().nullable() })
  .meta({ id: 'ValidInvite' });
export type ValidInvite = z.infer<typeof validInviteSchema>;

export const inviteSchema = z
  .object({ code: z.string(), createdAt: instantOutput })
  .meta({ id: 'Invite' });
export type Invite = z.infer<typeof inviteSchema>;

export const inviteListSchema = createListSchema(inviteSchema)
  .extend({ usedCount: z.int() })
  .meta({ id: 'InviteList' });
export type InviteList = z.infer<typeof inviteListSchema>;
