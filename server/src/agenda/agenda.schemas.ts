import { z } from 'zod';
import { bookingClientSchema, bookingCoreSchema } from '../bookings/bookings.schemas.js';
import { hoursIntervalSchema } from '../businesses/hours.js';
import { idSchema, localDateSchema } from '../http/input-schemas.js';
import { idOutput, instantOutput, localDateOutput } from '../http/output-schemas.js';
import { timeOffSchema } from '../schedules/schedules.schemas.js';

export const agendaQuerySchema = z.object({
  startDate: localDateSchema.optional().describe("Defaults to the business's today."),
  endDate: localDateSchema
    .optional()
    .describe('Inclusive, for at most 31 days. Defaults to `startDate`.'),
  staffId: idSchema.optional().describe('Limits `bookings` to one member, for the week view.'),
});
export type AgendaQuery = z.infer<typeof agendaQuerySchema>;

const minuteRangeSchema = z
  .object({ startMinute: z.int(), endMinute: z.int() })
  .describe("Wall-clock minutes since the day's midnight, from 0 to 1440.")
  .meta({ id: 'AgendaRange' });
export type AgendaRange = z.infer<typeof minuteRangeSchema>;

const agendaDaySchema = z
  .object({
    date: localDateOutput,
    isClosed: z.boolean().describe('`openRanges` is empty.'),
    openRanges: z.array(minuteRangeSchema).describe('Opening hours without closures.'),
    staff: z
      .array(z.object({ staffId: idOutput, workingRanges: z.array(minuteRangeSchema) }))
      .describe(
        "In the order of the agenda's `staff`. Each member's hours inside `openRanges`, without time off.",
      ),
  })
  .meta({ id: 'AgendaDay' });
export type AgendaDay = z.infer<typeof agendaDaySchema>;

const agendaMemberSchema = z
  .object({
    id: idOutput,
    displayName: z.string(),
    photoUrl: z.string().nullable(),
    active: z.boolean(),
    acceptsBookings: z.boolean(),
  })
  .meta({ id: 'AgendaMember' });

export const agendaSchema = z
  .object({
    timeZone: z.string(),
    now: instantOutput.describe("With the business's offset, for the now line."),
    today: localDateOutput,
    hours: z
      .array(hoursIntervalSchema)
      .describe('Weekly opening hours, to mark closed days outside `days`.'),
    staff: z
      .array(agendaMemberSchema)
      .describe(
        'In team order: active members, and deactivated ones who have a booking in the range.',
      ),
    days: z.array(agendaDaySchema),
    bookings: z
      .array(
        bookingCoreSchema
          .extend({ client: bookingClientSchema, isPaid: z.boolean() })
          .meta({ id: 'AgendaBooking' }),
      )
      .describe(
        'Every booking that overlaps the range, by start, except cancelled ones. One that runs past midnight belongs to both days. A no-show can overlap another booking.',
      ),
    timeOff: z
      .array(timeOffSchema)
      .describe("Members' time off and blocked time that overlaps the range."),
    closures: z.array(timeOffSchema),
  })
  .meta({ id: 'Agenda' });
export type Agenda = z.infer<typeof agendaSchema>;
