import { z } from 'zod';
import { businessLabelSchema, serviceSchema } from '../businesses/businesses.schemas.js';
import { chargeStatusSchema } from '../charges/charges.schemas.js';
import { bookingStatus } from '../database/tables/bookings.js';
import { idSchema, localDateSchema } from '../http/input-schemas.js';
import { idOutput, instantOutput, personSchema } from '../http/output-schemas.js';
import { createPageQuerySchema, createPageSchema, instantKeySchema } from '../http/pagination.js';
import { bookedServiceIdsSchema } from '../slots/slots.schemas.js';

const startSchema = z.iso
  .datetime({ offset: true, local: true })
  .refine(
    (start) => localDateSchema.safeParse(start.slice(0, 10)).success,
    'must have a supported date',
  )
  .describe(
    "A slot's `start`, or a wall-clock time at the business without an offset: `2027-03-15T10:00:00`.",
  );

const allowOutsideHoursSchema = z
  .boolean()
  .optional()
  .describe(
    'Staff only: repeats a request refused with `outside_hours`, ignoring hours, time off and closures.',
  );

export const createBookingSchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    serviceIds: bookedServiceIdsSchema,
    start: startSchema,
    staffId: idSchema.nullish().describe('Omitted or null means anyone.'),
    contactId: idSchema.optional().describe('Staff only: books this contact.'),
    customerId: idSchema.optional().describe('Staff only: books this existing client.'),
    allowOutsideHours: allowOutsideHoursSchema,
  })
  .refine(
    ({ contactId, customerId }) => !(contactId && customerId),
    'at most one of contactId and customerId is allowed',
  );
export type CreateBookingRequest = z.infer<typeof createBookingSchema>;

export const moveBookingSchema = z.object({
  start: startSchema,
  staffId: idSchema.nullish().describe('Null means anyone. Omitted keeps the current member.'),
  allowOutsideHours: allowOutsideHoursSchema,
});
export type MoveBookingRequest = z.infer<typeof moveBookingSchema>;

export const setBookingStatusSchema = z.object({
  status: z.enum(['done', 'no_show', 'booked']).describe('`booked` undoes `done` or `no_show`.'),
});
export type SetBookingStatusRequest = z.infer<typeof setBookingStatusSchema>;

export const bookingPageQuerySchema = createPageQuerySchema(instantKeySchema);
export type BookingPageQuery = z.infer<typeof bookingPageQuerySchema>;

export const myBookingsQuerySchema = bookingPageQuerySchema.extend({
  period: z
    .enum(['upcoming', 'past'])
    .default('upcoming')
    .describe(
      '`upcoming`: booked and not yet ended, soonest first. `past`: all others, latest first.',
    ),
});
export type MyBookingsQuery = z.infer<typeof myBookingsQuerySchema>;

export const bookingClientSchema = personSchema
  .extend({ kind: z.enum(['customer', 'contact']) })
  .meta({ id: 'BookingClient' });
export type BookingClient = z.infer<typeof bookingClientSchema>;

/** The fields that the agenda and a full booking share. */
export const bookingCoreSchema = z.object({
  id: idOutput,
  staffId: idOutput,
  start: instantOutput,
  end: instantOutput,
  status: z.enum(bookingStatus.enumValues).meta({ id: 'BookingStatus' }),
  services: z.array(serviceSchema).describe('As they were when the booking was made.'),
  totalCents: z.int(),
  totalMinutes: z.int(),
});
export type BookingCore = z.infer<typeof bookingCoreSchema>;

const bookingDetailsSchema = z
  .object({
    client: bookingClientSchema,
    isClientDeleted: z.boolean().describe('If true, `getClient` gives 404 for the client.'),
    charge: z
      .object({ id: idOutput, status: chargeStatusSchema })
      .nullable()
      .describe('Its pending, expired or paid charge.'),
    canCharge: z.boolean(),
    settableStatuses: z
      .array(setBookingStatusSchema.shape.status)
      .describe('What the caller can pass to `setBookingStatus` now.'),
  })
  .meta({ id: 'BookingDetails' });

export const bookingSchema = bookingCoreSchema
  .extend({
    businessId: idOutput,
    business: businessLabelSchema
      .extend({
        address: z.string(),
        lat: z.number(),
        lng: z.number(),
        timeZone: z.string(),
        isClosed: z.boolean().describe('The business has left Tenora and cannot be booked again.'),
      })
      .meta({ id: 'BookingBusiness' }),
    staff: personSchema.describe('`id` is the staffId.'),
    serviceIds: z.array(idOutput),
    customerId: idOutput.nullable(),
    contactId: idOutput.nullable(),
    createdAt: instantOutput,
    canChange: z.boolean().describe('The caller can move or cancel it now.'),
    details: bookingDetailsSchema.nullable().describe('Only for members of the business.'),
  })
  .meta({ id: 'Booking' });
export type Booking = z.infer<typeof bookingSchema>;

export const bookingPageSchema = createPageSchema(bookingSchema);
