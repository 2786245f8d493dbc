import { z } from 'zod';
import {
  businessFieldsSchema,
  businessPhotoSchema,
  createBusinessSchema,
  serviceInputSchema,
  serviceSchema,
  timeZoneSchema,
} from '../businesses/businesses.schemas.js';
import { hasCompleteCoordinates, INCOMPLETE_COORDINATES_ISSUE } from '../businesses/coordinates.js';
import { createIdListSchema, idSchema } from '../http/input-schemas.js';
import { LIMITS } from '../http/limits.js';
import { EMPTY_BODY_MESSAGE, hasAnyField } from '../http/partial-body.js';

export const businessSettingsSchema = businessFieldsSchema
  .extend({
    isCategoryLocked: z.boolean().describe('True after the first visit.'),
    services: z
      .array(serviceSchema.extend({ active: z.boolean() }).meta({ id: 'SettingsService' }))
      .describe('Active and inactive services, in menu order.'),
    photos: z.array(businessPhotoSchema).describe('The first photo is the cover.'),
  })
  .meta({ id: 'BusinessSettings' });
export type BusinessSettings = z.infer<typeof businessSettingsSchema>;

export const updateBusinessSchema = createBusinessSchema
  .omit({ id: true, services: true })
  .extend({
    timeZone: timeZoneSchema.describe('Derived from the pin when omitted and the pin moves.'),
  })
  .partial()
  .refine(hasAnyField, EMPTY_BODY_MESSAGE)
  .refine(hasCompleteCoordinates, INCOMPLETE_COORDINATES_ISSUE);
export type UpdateBusinessRequest = z.infer<typeof updateBusinessSchema>;

export const createServiceSchema = serviceInputSchema.extend({ id: idSchema });
export type CreateServiceRequest = z.infer<typeof createServiceSchema>;

export const updateServiceSchema = serviceInputSchema
  .extend({ active: z.boolean().describe('An inactive service is hidden and cannot be booked.') })
  .partial()
  .refine(hasAnyField, EMPTY_BODY_MESSAGE);
export type UpdateServiceRequest = z.infer<typeof updateServiceSchema>;

const ORDER_DESCRIPTION = 'The new order. Omitted ids follow in their current order.';

export const reorderServicesSchema = z.object({
  serviceIds: createIdListSchema(LIMITS.servicesPerBusiness).describe(ORDER_DESCRIPTION),
});
export type ReorderServicesRequest = z.infer<typeof reorderServicesSchema>;

export const reorderPhotosSchema = z.object({
  photoIds: createIdListSchema(LIMITS.photosPerBusiness).describe(ORDER_DESCRIPTION),
});
export type ReorderPhotosRequest = z.infer<typeof reorderPhotosSchema>;
