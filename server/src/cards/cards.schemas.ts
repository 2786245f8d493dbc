import { z } from 'zod';
import { businessLabelSchema, serviceSchema } from '../businesses/businesses.schemas.js';
import { searchTextSchema, idSchema } from '../http/input-schemas.js';
import { createListSchema, idOutput, instantOutput, personSchema } from '../http/output-schemas.js';
import { createPageQuerySchema, createPageSchema, instantKeySchema } from '../http/pagination.js';
import { CARD_STATUSES, PAY_OUTCOMES } from './loyalty-rules.js';

export const payOutcomeSchema = z.enum(PAY_OUTCOMES).meta({ id: 'PayOutcome' });

const rewardSchema = z.object({ id: idOutput, capCents: z.int() }).meta({ id: 'Reward' });

export const cardSchema = z
  .object({
    businessId: idOutput,
    business: businessLabelSchema,
    count: z.int(),
    status: z.enum(CARD_STATUSES),
    lastVisitAt: instantOutput,
    expiresAt: instantOutput,
    rewards: z.array(rewardSchema).describe('Available rewards, oldest first.'),
  })
  .meta({ id: 'Card' });
export type Card = z.infer<typeof cardSchema>;

export const cardListSchema = createListSchema(cardSchema);

export const cardHistoryQuerySchema = createPageQuerySchema(instantKeySchema);
export type CardHistoryQuery = z.infer<typeof cardHistoryQuerySchema>;

const cardHistoryEntrySchema = z
  .object({
    chargeId: idOutput,
    paidAt: instantOutput,
    outcome: payOutcomeSchema,
    services: z.array(serviceSchema),
    amountCents: z.int(),
    discountCents: z.int(),
    staffId: idOutput,
    staffName: z.string(),
  })
  .meta({ id: 'CardHistoryEntry' });
export type CardHistoryEntry = z.infer<typeof cardHistoryEntrySchema>;

export const cardHistoryPageSchema = createPageSchema(cardHistoryEntrySchema);

export const redeemableRewardsQuerySchema = createPageQuerySchema(instantKeySchema).extend({
  searchText: searchTextSchema.optional(),
  customerId: idSchema.optional(),
});
export type RedeemableRewardsQuery = z.infer<typeof redeemableRewardsQuerySchema>;

const redeemableRewardSchema = rewardSchema
  .extend({ customer: personSchema })
  .meta({ id: 'RedeemableReward' });
export type RedeemableReward = z.infer<typeof redeemableRewardSchema>;

export const redeemableRewardPageSchema = createPageSchema(redeemableRewardSchema);
