import { z } from 'zod';
import {
  businessFieldsSchema,
  businessLabelSchema,
  businessPhotoSchema,
  serviceSchema,
} from '../businesses/businesses.schemas.js';
import { categorySchema } from '../businesses/category.js';
import { hasCompleteCoordinates, INCOMPLETE_COORDINATES_ISSUE } from '../businesses/coordinates.js';
import { cardSchema } from '../cards/cards.schemas.js';
import {
  createQueryNumberSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  searchTextSchema,
} from '../http/input-schemas.js';
import { LIMITS } from '../http/limits.js';
import { idOutput, instantOutput } from '../http/output-schemas.js';
import { createPageQuerySchema, createPageSchema } from '../http/pagination.js';
import { reviewOptionsSchema, reviewSchema } from '../reviews/reviews.schemas.js';

/** The caller's location, from which `distanceMeters` is measured. */
export const originQuerySchema = z
  .object({
    lat: createQueryNumberSchema(latitudeSchema).optional(),
    lng: createQueryNumberSchema(longitudeSchema).optional(),
  })
  .refine(hasCompleteCoordinates, INCOMPLETE_COORDINATES_ISSUE);
export type OriginQuery = z.infer<typeof originQuerySchema>;

/** The last row's distance or search name, its id, and the number of rows returned so far. */
const discoverKeySchema = z.tuple([
  z.union([z.number(), z.string().refine((searchName) => !searchName.includes('\0'))]),
  idSchema,
  z
    .int()
    .min(1)
    .max(LIMITS.discoverDepth - 1),
]);

export const discoverQuerySchema = originQuerySchema
  .safeExtend({
    category: categorySchema.optional(),
    searchText: searchTextSchema.optional().describe('Part of a business or service name.'),
    ...createPageQuerySchema(discoverKeySchema).shape,
  })
  .refine(({ cursor, lat }) => !cursor || (typeof cursor[0] === 'number') === (lat !== undefined), {
    path: ['cursor'],
    message: 'must come from a request with the same lat and lng',
  });
export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;

const openStatusSchema = z
  .object({
    isOpen: z.boolean(),
    closesAt: instantOutput.nullable().describe('Null when closed, or open around the clock.'),
    opensAt: instantOutput.nullable().describe('Null when open, or closed for the next year.'),
  })
  .meta({ id: 'OpenStatus' });
export type OpenStatus = z.infer<typeof openStatusSchema>;

export const businessSummarySchema = businessLabelSchema
  .extend({
    address: z.string(),
    ratingAvg: z.number().describe('0 when `ratingCount` is 0.'),
    ratingCount: z.int(),
    distanceMeters: z.int().nullable().describe('Null when the request has no `lat` and `lng`.'),
    openStatus: openStatusSchema,
    coverUrl: z.string().nullable().describe('The thumbnail of the first photo.'),
    card: cardSchema.nullable().describe("The caller's card. Null before the first visit."),
    isFavourite: z.boolean(),
  })
  .meta({ id: 'BusinessSummary' });
export type BusinessSummary = z.infer<typeof businessSummarySchema>;

export const businessSummaryPageSchema = createPageSchema(businessSummarySchema);

const teamMemberSchema = z
  .object({
    id: idOutput,
    displayName: z.string(),
    photoUrl: z.string().nullable(),
    acceptsBookings: z.boolean(),
    serviceIds: z.array(idOutput).describe('The active services that this member performs.'),
  })
  .meta({ id: 'BusinessStaffMember' });

export const businessDetailSchema = businessSummarySchema
  .extend({
    ...businessFieldsSchema.shape,
    ...reviewOptionsSchema.shape,
    photos: z.array(businessPhotoSchema),
    services: z.array(serviceSchema).describe('Active services, in menu order.'),
    staff: z.array(teamMemberSchema).describe('Active members, in team order.'),
    starCounts: z.array(z.int()).describe('The number of reviews with 1, 2, 3, 4 and 5 stars.'),
    reviews: z.array(reviewSchema).describe('The newest few. `listReviews` has all of them.'),
  })
  .meta({ id: 'BusinessDetail' });
export type BusinessDetail = z.infer<typeof businessDetailSchema>;
