import { z } from 'zod';
import { serviceSchema } from '../businesses/businesses.schemas.js';
import { payOutcomeSchema } from '../cards/cards.schemas.js';
import { localDateSchema } from '../http/input-schemas.js';
import { idOutput, instantOutput, localDateOutput, personSchema } from '../http/output-schemas.js';
import { createPageQuerySchema, createPageSchema, instantKeySchema } from '../http/pagination.js';
import { PERIOD_UNITS } from './sales-period.js';
import { VOID_REFUSALS } from './void-rules.js';

const periodUnitSchema = z.enum(PERIOD_UNITS).meta({ id: 'SalesPeriod' });

export const salesQuerySchema = z.object({
  period: z.enum(PERIOD_UNITS),
  date: localDateSchema
    .optional()
    .describe("Any date of the period. Defaults to today in the business's time zone."),
});
export type SalesQuery = z.infer<typeof salesQuerySchema>;

export const saleListQuerySchema = createPageQuerySchema(instantKeySchema).extend(
  salesQuerySchema.shape,
);
export type SaleListQuery = z.infer<typeof saleListQuerySchema>;

export const salesExportQuerySchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema.describe('Inclusive.') })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'must not be before startDate',
  });
export type SalesExportQuery = z.infer<typeof salesExportQuerySchema>;

const totalFields = { totalCents: z.int(), saleCount: z.int() };

const bucketSchema = z.object({ start: instantOutput, ...totalFields }).meta({ id: 'SalesBucket' });

const staffTotalSchema = z
  .object({
    staffId: idOutput,
    displayName: z.string(),
    photoUrl: z.string().nullable(),
    ...totalFields,
  })
  .meta({ id: 'StaffSalesTotal' });
export type StaffTotal = z.infer<typeof staffTotalSchema>;

const serviceTotalSchema = z
  .object({
    serviceId: idOutput.nullable().describe('Null for the sales without a service.'),
    name: z.string().nullable(),
    ...totalFields,
  })
  .meta({ id: 'ServiceSalesTotal' });
export type ServiceTotal = z.infer<typeof serviceTotalSchema>;

export const salesSummarySchema = z
  .object({
    period: periodUnitSchema,
    startDate: localDateOutput,
    endDate: localDateOutput.describe('Inclusive.'),
    previousDate: localDateOutput.describe('The first date of the previous period.'),
    nextDate: localDateOutput
      .nullable()
      .describe('The first date of the next period, or null while that is in the future.'),
    isInProgress: z.boolean().describe('Whether the period contains the current time.'),
    ...totalFields,
    averageCents: z.int(),
    redeemedRewardCount: z.int(),
    discountCents: z.int().describe('The value of the redeemed rewards; not part of totalCents.'),
    previousTotalCents: z
      .int()
      .describe("The previous period's total; only up to the same day and time if isInProgress."),
    changePercent: z
      .int()
      .nullable()
      .describe('Against previousTotalCents. Null when that is 0 or the period is in the future.'),
    buckets: z
      .array(bucketSchema)
      .describe('Every hour of a day (23 to 25), or every day of a week or month.'),
    byStaff: z.array(staffTotalSchema).describe('By the member who served, largest first.'),
    byService: z
      .array(serviceTotalSchema)
      .describe("Largest first. A sale's amount is split in proportion to its services' prices."),
  })
  .meta({ id: 'SalesSummary' });
export type SalesSummary = z.infer<typeof salesSummarySchema>;

const saleSchema = z
  .object({
    id: idOutput.describe("The charge's id."),
    status: z.enum(['paid', 'voided']),
    paidAt: instantOutput,
    clientKind: z.enum(['customer', 'contact', 'walk_in']),
    client: personSchema
      .nullable()
      .describe('Null for a walk-in, and for a customer whose only visit was voided.'),
    staffId: idOutput,
    staffName: z.string(),
    services: z.array(serviceSchema),
    subtotalCents: z.int(),
    discountCents: z.int().describe('Above 0 when a reward was redeemed.'),
    amountCents: z.int(),
  })
  .meta({ id: 'Sale' });
export type Sale = z.infer<typeof saleSchema>;

export const salePageSchema = createPageSchema(saleSchema);

export const saleDetailSchema = saleSchema
  .extend({
    isClientDeleted: z.boolean().describe('If true, `getClient` gives 404 for the client.'),
    enteredByName: z.string(),
    bookingId: idOutput.nullable(),
    outcome: payOutcomeSchema.nullable().describe("The effect on the customer's card."),
    voidedAt: instantOutput.nullable(),
    voidedByName: z.string().nullable(),
    canVoid: z.boolean(),
    voidRefusal: z
      .enum(VOID_REFUSALS)
      .nullable()
      .describe('The problem code that voiding would give. Null if canVoid or already voided.'),
  })
  .meta({ id: 'SaleDetail' });
export type SaleDetail = z.infer<typeof saleDetailSchema>;
