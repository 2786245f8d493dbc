import { z } from 'zod';
import { bookingSchema } from '../bookings/bookings.schemas.js';
import { serviceSchema } from '../businesses/businesses.schemas.js';
import { hoursInputSchema, hoursIntervalSchema } from '../businesses/hours.js';
import {
  createIdListSchema,
  createSingleLineSchema,
  idSchema,
  localDateSchema,
} from '../http/input-schemas.js';
import { LIMITS } from '../http/limits.js';
import { idOutput, instantOutput, localDateOutput } from '../http/output-schemas.js';
import { createPageQuerySchema, createPageSchema, instantKeySchema } from '../http/pagination.js';

const affectedBookingsSchema = z
  .array(bookingSchema)
  .describe('Bookings that conflict with the change, soonest first. None of them was changed.');

export const updateMemberScheduleSchema = z.object({
  hours: hoursInputSchema
    .nullish()
    .describe("Null restores the business's hours. Omitted keeps the current value."),
  serviceIds: createIdListSchema(LIMITS.servicesPerBusiness)
    .nullish()
    .describe(
      'Null restores every service, future ones included. Omitted keeps the current value.',
    ),
});
export type UpdateMemberScheduleRequest = z.infer<typeof updateMemberScheduleSchema>;

export const memberScheduleSchema = z
  .object({
    staffId: idOutput,
    displayName: z.string(),
    hours: z
      .array(hoursIntervalSchema)
      .nullable()
      .describe('Null means `businessHours`. Only the part inside `businessHours` has slots.'),
    serviceIds: z.array(idOutput).nullable().describe('Null means every service.'),
    businessHours: z.array(hoursIntervalSchema),
    services: z.array(serviceSchema).describe("The business's active services, in menu order."),
    canEdit: z.boolean().describe('The caller can change `hours` and `serviceIds`.'),
  })
  .meta({ id: 'MemberSchedule' });
export type MemberSchedule = z.infer<typeof memberScheduleSchema>;

export const memberScheduleResultSchema = memberScheduleSchema
  .extend({ affectedBookings: affectedBookingsSchema })
  .meta({ id: 'MemberScheduleResult' });
export type MemberScheduleResult = z.infer<typeof memberScheduleResultSchema>;

const timeOfDaySchema = z.iso.time({ precision: -1 });

export const createClosureSchema = z.object({
  id: idSchema,
  label: createSingleLineSchema(LIMITS.nameLength).default('').describe('Only members see it.'),
  startDate: localDateSchema,
  endDate: localDateSchema.describe('Inclusive.'),
  startTime: timeOfDaySchema
    .optional()
    .describe('HH:MM at the business on `startDate`. Defaults to the start of that day.'),
  endTime: timeOfDaySchema
    .optional()
    .describe('HH:MM at the business on `endDate`. Defaults to the end of that day.'),
});
export type CreateClosureRequest = z.infer<typeof createClosureSchema>;

export const createTimeOffSchema = createClosureSchema.extend({ staffId: idSchema });
export type CreateTimeOffRequest = z.infer<typeof createTimeOffSchema>;

export const closuresQuerySchema = createPageQuerySchema(instantKeySchema);
export type ClosuresQuery = z.infer<typeof closuresQuerySchema>;

export const timeOffQuerySchema = closuresQuerySchema.extend({
  staffId: idSchema.optional().describe('Omit for every member.'),
});
export type TimeOffQuery = z.infer<typeof timeOffQuerySchema>;

export const timeOffSchema = z
  .object({
    id: idOutput,
    staffId: idOutput.nullable().describe('Null for a closure of the whole business.'),
    label: z.string().describe('Can be empty.'),
    start: instantOutput,
    end: instantOutput.describe('Exclusive.'),
    startDate: localDateOutput,
    endDate: localDateOutput.describe('The last day that it covers, in whole or in part.'),
    isAllDay: z.boolean(),
  })
  .meta({ id: 'TimeOff' });
export type TimeOff = z.infer<typeof timeOffSchema>;

export const timeOffPageSchema = createPageSchema(timeOffSchema);

export const timeOffResultSchema = timeOffSchema
  .extend({ affectedBookings: affectedBookingsSchema })
  .meta({ id: 'TimeOffResult' });
export type TimeOffResult = z.infer<typeof timeOffResultSchema>;
