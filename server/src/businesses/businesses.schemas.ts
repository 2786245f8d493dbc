import { IANAZone } from 'luxon';
import { z } from 'zod';
import {
  createQueryNumberSchema,
  createSingleLineSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from '../http/input-schemas.js';
import { LIMITS } from '../http/limits.js';
import { idOutput } from '../http/output-schemas.js';
import { categorySchema } from './category.js';
import { hoursInputSchema, hoursIntervalSchema } from './hours.js';

export const timeZoneSchema = z
  .string()
  .max(LIMITS.nameLength)
  .refine((timeZone) => IANAZone.isValidZone(timeZone), 'must be an IANA time zone');

export const serviceInputSchema = z.object({
  name: nameSchema,
  priceCents: z.int().min(0).max(LIMITS.chargeSubtotalCents),
  minutes: z.int().min(1).max(LIMITS.serviceMinutes),
});

export const createBusinessSchema = z.object({
  id: idSchema,
  name: nameSchema,
  category: categorySchema,
  address: createSingleLineSchema(LIMITS.addressLength).min(1),
  lat: latitudeSchema,
  lng: longitudeSchema,
  timeZone: timeZoneSchema.optional().describe('Derived from the pin when omitted.'),
  hours: hoursInputSchema,
  services: z.array(serviceInputSchema).max(LIMITS.servicesPerBusiness),
});
export type CreateBusinessRequest = z.infer<typeof createBusinessSchema>;

export const serviceSchema = z
  .object({ id: idOutput, name: z.string(), priceCents: z.int(), minutes: z.int() })
  .meta({ id: 'Service' });

/** Enough to name a business and draw it in its category's colours. */
export const businessLabelSchema = z
  .object({ id: idOutput, name: z.string(), category: categorySchema })
  .meta({ id: 'BusinessLabel' });
export type BusinessLabel = z.infer<typeof businessLabelSchema>;

/** The details that the owner edits. */
export const businessFieldsSchema = businessLabelSchema.extend({
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  hours: z.array(hoursIntervalSchema),
});

export const businessPhotoSchema = z
  .object({ id: idOutput, thumbnailUrl: z.string(), fullUrl: z.string() })
  .meta({ id: 'BusinessPhoto' });

export const businessProfileSchema = businessFieldsSchema
  .extend({
    services: z.array(serviceSchema).describe('Active services, in menu order.'),
    staff: z
      .array(
        z
          .object({
            id: idOutput,
            displayName: z.string(),
            photoUrl: z.string().nullable(),
            acceptsBookings: z.boolean(),
          })
          .meta({ id: 'ProfileStaffMember' }),
      )
      .describe('Active members, in team order.'),
  })
  .meta({ id: 'BusinessProfile' });
export type BusinessProfile = z.infer<typeof businessProfileSchema>;

export const timeZoneQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});
export type TimeZoneQuery = z.infer<typeof timeZoneQuerySchema>;

export const timeZoneOptionsSchema = z.object({
  timeZoneAtPin: z.string(),
  timeZones: z.array(z.string()),
});
export type TimeZoneOptions = z.infer<typeof timeZoneOptionsSchema>;
