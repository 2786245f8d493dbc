import { JobScheduler } from '../../src/jobs/job-scheduler.js';
import { requireBody } from '../api-client.js';
import type { DevServer } from '../create-dev-server.js';
import type { DevAccount } from '../dev-accounts.js';
import type { DemoBusiness } from './demo-business.js';
import {
  createFeaturedCustomer,
  FEATURED_CUSTOMER_INTERVALS,
  FeaturedCustomerHistory,
} from './featured-customer.js';
import { addReviewedVisits, createBusinesses, createCustomers } from './neighbourhood.js';
import { planAppointments } from './northside-appointments.js';
import { createNorthsideClients, REGULAR_COUNT } from './northside-clients.js';
import { NorthsideHistory } from './northside-history.js';
import { BREAKS, createNorthsideTeam, createNorthsideTimeOff } from './northside-team.js';
import { Timeline } from './timeline.js';

const BUSINESS_SIGN_UP_DAY_OFFSET = -200;
/** Every session is used on this day, so none reaches its 180-day idle timeout during the load. */
const CUSTOMER_SIGN_UP_DAY_OFFSET = -100;

async function addNorthsideEvents(
  timeline: Timeline,
  shop: DemoBusiness,
  customers: DevAccount[],
): Promise<void> {
  const clients = await createNorthsideClients(shop, customers);
  const reservedIntervals = [...BREAKS, ...FEATURED_CUSTOMER_INTERVALS];
  const history = new NorthsideHistory(timeline, shop, clients.regulars);
  for (const appointment of planAppointments({ timeline, shop, clients, reservedIntervals })) {
    history.addAppointment(appointment);
  }
  history.addCounterEvents();
  timeline.addEvent(timeline.getLocalTime(-14), () => createNorthsideTimeOff(timeline, shop));
  timeline.addEvent(timeline.getLocalTime(-2), () => shop.postResource('invites'));
  timeline.addEvent(timeline.now.minus({ hours: 10 }), () =>
    requireBody(shop.owner.api.post('/notifications/read', { businessId: shop.id })),
  );
}

/** Creates everything relative to the clock's current time, at which it also leaves the clock. */
export async function createDemoData({ app, clock }: DevServer): Promise<void> {
  const timeline = new Timeline(clock);

  timeline.setClock(timeline.getLocalTime(BUSINESS_SIGN_UP_DAY_OFFSET));
  const businesses = await createBusinesses(app);
  const { 'Northside Barbers': shop, ...otherBusinesses } = businesses;
  await createNorthsideTeam(app, shop);
  const featuredCustomer = await createFeaturedCustomer(app, shop);

  timeline.setClock(timeline.getLocalTime(CUSTOMER_SIGN_UP_DAY_OFFSET));
  const customers = await createCustomers(app, Object.values(businesses));
  await addNorthsideEvents(timeline, shop, customers);
  addReviewedVisits(timeline, Object.values(otherBusinesses), customers.slice(REGULAR_COUNT));
  new FeaturedCustomerHistory(timeline, businesses, featuredCustomer).addEvents();
  for (const jobName of ['expire_cards', 'send_reminders']) {
    timeline.addEvent(timeline.now, () => app.get(JobScheduler).runJob(jobName));
  }

  await timeline.runEvents();
}
