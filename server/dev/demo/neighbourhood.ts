import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Invite } from '../../src/invites/invites.schemas.js';
import { requireBody } from '../api-client.js';
import { type DevAccount, signInWithoutCode } from '../dev-accounts.js';
import {
  BUSINESS_CATALOG,
  type BusinessDefinition,
  type BusinessName,
} from './business-catalog.js';
import { DemoBusiness } from './demo-business.js';
import { drawGalleryPictures } from './gallery-pictures.js';
import { getPersonName, toEmailAddress } from './people.js';
import { getCyclicItem, SeededRandom } from './seeded-random.js';
import type { Timeline } from './timeline.js';

export const CUSTOMER_COUNT = 90;

export type DemoBusinesses = Record<BusinessName, DemoBusiness>;

async function createBusinessWithPictures(
  app: NestFastifyApplication,
  definition: BusinessDefinition,
  variantIndex: number,
): Promise<DemoBusiness> {
  const business = await DemoBusiness.createBusiness(app, definition);
  const { palette } = definition;
  for (const picture of palette ? await drawGalleryPictures(palette, variantIndex) : []) {
    await requireBody(business.owner.api.uploadFile('POST', `${business.url}/photos`, picture));
  }
  return business;
}

export async function createBusinesses(app: NestFastifyApplication): Promise<DemoBusinesses> {
  const entries = await Promise.all(
    BUSINESS_CATALOG.map(async (definition, index) => [
      definition.name,
      await createBusinessWithPictures(app, definition, index),
    ]),
  );
  return Object.fromEntries(entries) as DemoBusinesses;
}

/** The businesses take turns to invite a customer. */
export async function createCustomers(
  app: NestFastifyApplication,
  businesses: DemoBusiness[],
): Promise<DevAccount[]> {
  const customers = [];
  for (let index = 0; index < CUSTOMER_COUNT; index++) {
    const { code } = await getCyclicItem(businesses, index).postResource<Invite>('invites');
    const name = getPersonName(index);
    const target = toEmailAddress(name);
    customers.push(
      await signInWithoutCode(app, { target, name, role: 'customer', inviteCode: code }),
    );
  }
  return customers;
}

/** Gives each review its own customer, because a customer has one review per category. */
export function addReviewedVisits(
  timeline: Timeline,
  businesses: DemoBusiness[],
  reviewers: DevAccount[],
): void {
  const random = new SeededRandom('reviews');
  const reviews = businesses.flatMap((business) =>
    business.definition.reviews.map((review) => ({ business, review })),
  );
  for (const [index, { business, review }] of reviews.entries()) {
    const customer = getCyclicItem(reviewers, index);
    const [serviceName] = random.drawItem(business.definition.services);
    const visitTime = timeline.getLocalTime(
      random.drawInteger(-80, -2),
      random.drawInteger(11, 17),
    );
    timeline.addEvent(visitTime, () => business.chargeCustomer(customer, [serviceName]));
    timeline.addEvent(visitTime.plus({ hours: 3 }), () => business.saveReview(customer, review));
  }
}
