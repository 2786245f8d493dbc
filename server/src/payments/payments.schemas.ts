import { z } from 'zod';
import { cardSchema, payOutcomeSchema } from '../cards/cards.schemas.js';
import { chargeSchema } from '../charges/charges.schemas.js';
import { idOutput } from '../http/output-schemas.js';

export const paymentResultSchema = z
  .object({
    outcome: payOutcomeSchema,
    card: cardSchema.describe('The card immediately after this payment.'),
    charge: chargeSchema,
    staffId: idOutput,
    staffName: z.string(),
    hasRedeemedReward: z.boolean(),
    earnedCapCents: z.int().nullable(),
  })
  .meta({ id: 'PaymentResult' });
export type PaymentResult = z.infer<typeof paymentResultSchema>;
