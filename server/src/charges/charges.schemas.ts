import { z } from 'zod';
import { businessLabelSchema, serviceSchema } from '../businesses/businesses.schemas.js';
import { payOutcomeSchema } from '../cards/cards.schemas.js';
import { createIdListSchema, idSchema } from '../http/input-schemas.js';
import { LIMITS } from '../http/limits.js';
import { idOutput, instantOutput, personSchema } from '../http/output-schemas.js';
import { createPageQuerySchema, createPageSchema, instantKeySchema } from '../http/pagination.js';

export const createChargeSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    subtotalCents: z.int().min(1).max(LIMITS.chargeSubtotalCents),
    serviceIds: createIdListSchema(LIMITS.servicesPerCharge)
      .optional()
      .describe("Defaults to the booking's services."),
    staffId: idSchema
      .optional()
      .describe("Who served. Defaults to the booking's member, then the caller."),
    bookingId: idSchema.optional(),
    rewardId: idSchema.optional(),
    contactId: idSchema.optional().describe('Records the charge as paid by this contact.'),
    isWalkIn: z
      .boolean()
      .optional()
      .describe('Records the charge as paid by nobody in particular.'),
  })
  .refine(
    ({ rewardId, contactId, isWalkIn }) =>
      [rewardId, contactId, isWalkIn].filter(Boolean).length <= 1,
    'at most one of rewardId, contactId and isWalkIn is allowed',
  );
export type CreateChargeRequest = z.infer<typeof createChargeSchema>;

export const recordChargeSchema = z.object({
  contactId: idSchema.optional().describe('Without it, the charge is recorded as a walk-in.'),
});
export type RecordChargeRequest = z.infer<typeof recordChargeSchema>;

export const unpaidChargesQuerySchema = createPageQuerySchema(instantKeySchema);
export type UnpaidChargesQuery = z.infer<typeof unpaidChargesQuerySchema>;

export const chargeStatusSchema = z
  .enum(['pending', 'paid', 'expired', 'cancelled', 'voided'])
  .meta({ id: 'ChargeStatus' });
export type ChargeStatus = z.infer<typeof chargeStatusSchema>;

const chargeDetailsSchema = z
  .object({
    staffId: idOutput,
    staffName: z.string(),
    customer: personSchema.nullable().describe('The payer, or the only customer who may pay.'),
    contact: z.object({ id: idOutput, name: z.string() }).nullable(),
    rewardId: idOutput.nullable(),
    bookingId: idOutput.nullable(),
    outcome: payOutcomeSchema.nullable(),
    cardCount: z.int().nullable().describe("The payer's count after payment."),
    createdAt: instantOutput,
    paidAt: instantOutput.nullable(),
  })
  .meta({ id: 'ChargeDetails' });

export const chargeSchema = z
  .object({
    id: idOutput,
    business: businessLabelSchema,
    services: z.array(serviceSchema),
    subtotalCents: z.int(),
    discountCents: z.int(),
    amountCents: z.int(),
    status: chargeStatusSchema,
    expiresInSeconds: z
      .int()
      .describe("A duration, so that a countdown does not depend on the phone's clock."),
    details: chargeDetailsSchema
      .nullable()
      .describe('Only for members with the charge permission.'),
  })
  .meta({ id: 'Charge' });
export type Charge = z.infer<typeof chargeSchema>;

export const chargePageSchema = createPageSchema(chargeSchema);
