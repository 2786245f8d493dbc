import { z } from 'zod';
import { serviceSchema } from '../businesses/businesses.schemas.js';
import { cardSchema, payOutcomeSchema } from '../cards/cards.schemas.js';
import { idSchema, searchTextSchema } from '../http/input-schemas.js';
import { idOutput, instantOutput, personSchema } from '../http/output-schemas.js';
import { createPageQuerySchema, createPageSchema, instantKeySchema } from '../http/pagination.js';

const clientKindSchema = z
  .enum(['customer', 'contact'])
  .meta({ id: 'ClientKind', description: 'A customer uses the app; a contact has no account.' });
export type ClientKind = z.infer<typeof clientKindSchema>;

const nameKeySchema = z.tuple([z.string().refine((text) => !text.includes('\0')), idSchema]);
export type NameKey = z.infer<typeof nameKeySchema>;

export const clientsQuerySchema = createPageQuerySchema(nameKeySchema).extend({
  searchText: searchTextSchema.optional().describe('Part of a name; ignores case and accents.'),
  kind: z.enum(clientKindSchema.options).optional(),
});
export type ClientsQuery = z.infer<typeof clientsQuerySchema>;

export const clientNameSchema = personSchema
  .extend({ kind: clientKindSchema })
  .meta({ id: 'ClientName' });
export type ClientName = z.infer<typeof clientNameSchema>;

export const clientNamePageSchema = createPageSchema(clientNameSchema);

const clientSummarySchema = clientNameSchema
  .extend({ lastVisitAt: instantOutput.nullable().describe('The latest paid charge.') })
  .meta({ id: 'ClientSummary' });
export type ClientSummary = z.infer<typeof clientSummarySchema>;

export const clientSummaryPageSchema = createPageSchema(clientSummarySchema);

const clientBookingSchema = z
  .object({
    id: idOutput,
    start: instantOutput,
    end: instantOutput,
    services: z.array(serviceSchema),
    staffId: idOutput,
    staffName: z.string(),
  })
  .meta({ id: 'ClientBooking' });

export const clientDetailSchema = clientSummarySchema
  .extend({
    firstVisitAt: instantOutput.nullable(),
    visitCount: z.int().describe('Paid charges, whether or not they counted on the card.'),
    noShowCount: z.int(),
    totalSpentCents: z.int().nullable().describe('Null without the sales permission.'),
    card: cardSchema.nullable().describe('Null for a contact, and before the first visit.'),
    upcomingBookings: z.array(clientBookingSchema).describe('Soonest first, at most 100.'),
  })
  .meta({ id: 'ClientDetail' });
export type ClientDetail = z.infer<typeof clientDetailSchema>;

export const clientVisitsQuerySchema = createPageQuerySchema(instantKeySchema);
export type ClientVisitsQuery = z.infer<typeof clientVisitsQuerySchema>;

const clientVisitSchema = z
  .object({
    chargeId: idOutput,
    paidAt: instantOutput,
    serviceNames: z.array(z.string()),
    staffName: z.string(),
    outcome: payOutcomeSchema.nullable().describe('Null for a contact, who has no card.'),
    usedReward: z.boolean(),
    amountCents: z.int().nullable().describe('Null without the sales permission.'),
  })
  .meta({ id: 'ClientVisit' });
export type ClientVisit = z.infer<typeof clientVisitSchema>;

export const clientVisitPageSchema = createPageSchema(clientVisitSchema);
