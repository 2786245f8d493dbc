import { z } from 'zod';
import { createIdListSchema, idSchema, localDateSchema } from '../http/input-schemas.js';
import { LIMITS } from '../http/limits.js';
import { idOutput, instantOutput, localDateOutput, personSchema } from '../http/output-schemas.js';

export const bookedServiceIdsSchema = createIdListSchema(LIMITS.servicesPerBooking).min(1);

const slotCriteriaSchema = z.object({
  serviceIds: z
    .preprocess(
      (value) => (typeof value === 'string' ? value.split(',') : value),
      bookedServiceIdsSchema,
    )
    .optional()
    .describe(
      'Required without `bookingId`. Repeat the parameter, or separate the ids with commas.',
    ),
  staffId: idSchema.optional().describe('Omit for anyone.'),
  bookingId: idSchema
    .optional()
    .describe(
      'A booking being moved. Its booked services replace `serviceIds`, and its own time counts as free.',
    ),
});
export type SlotCriteriaQuery = z.infer<typeof slotCriteriaSchema>;

export const slotsQuerySchema = slotCriteriaSchema.extend({ date: localDateSchema });
export type SlotsQuery = z.infer<typeof slotsQuerySchema>;

export const availabilityQuerySchema = slotCriteriaSchema.extend({
  startDate: localDateSchema.optional().describe("Defaults to the business's today."),
  endDate: localDateSchema.optional().describe('Inclusive. Defaults to 90 days after `startDate`.'),
});
export type AvailabilityQuery = z.infer<typeof availabilityQuerySchema>;

export const slotListSchema = z
  .object({
    items: z.array(
      z
        .object({
          start: instantOutput,
          staffId: idOutput.describe('Who would take the booking now.'),
        })
        .meta({ id: 'Slot' }),
    ),
    nextAvailableDate: localDateOutput
      .nullable()
      .describe(
        'When `items` is empty, the next day with a slot, if there is one. Otherwise null.',
      ),
  })
  .meta({ id: 'SlotList' });
export type SlotList = z.infer<typeof slotListSchema>;

const dayAvailabilitySchema = z
  .object({
    date: localDateOutput,
    isAvailable: z.boolean(),
    status: z
      .enum(['available', 'full', 'closed'])
      .describe(
        '`closed`: nobody chosen works in the rest of that day, or it is past or too far ahead.',
      ),
  })
  .meta({ id: 'DayAvailability' });
export type DayAvailability = z.infer<typeof dayAvailabilitySchema>;

export const availabilitySchema = z
  .object({
    items: z.array(dayAvailabilitySchema),
    nextAvailableDate: localDateOutput
      .nullable()
      .describe(
        'The first day with a slot on or after `startDate`, even if it is after `endDate`.',
      ),
    today: localDateOutput.describe("In the business's time zone."),
    lastBookableDate: localDateOutput,
    staff: z
      .array(personSchema)
      .describe(
        'Members who can be booked for these services, in team order. `id` is the staffId.',
      ),
  })
  .meta({ id: 'Availability' });
export type Availability = z.infer<typeof availabilitySchema>;
