import { randomUUID } from 'node:crypto';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { Database } from '../../src/database/database.js';
import { inviteCodes } from '../../src/database/tables/invites.js';
import { Clock } from '../../src/time/clock.js';
import { requireBody } from '../api-client.js';
import { type DevAccount, signInWithoutCode } from '../dev-accounts.js';
import type { DemoBusiness } from './demo-business.js';
import { DEMO_LOGINS, USED_INVITE_CODE } from './demo-logins.js';
import type { DemoBusinesses } from './neighbourhood.js';
import { createNote } from './northside-clients.js';
import type { StaffInterval } from './northside-team.js';
import type { Timeline } from './timeline.js';

const NORTHSIDE_VISIT_DAY_OFFSETS = [-88, -78, -68, -58, -48, -38, -28, -18, -8];
const SALON_VISIT_DAY_OFFSETS = [-170, -156, -142, -128, -114, -100, -86, -72, -58, -44, -30, -16];
const SPA_VISIT_DAY_OFFSETS = [-75, -47, -21];
/** More than the six months after which a nail studio's card expires. */
const NAILS_VISIT_DAY_OFFSET = -195;
const NORTHSIDE_BOOKING_DAY_OFFSET = 1;
const NORTHSIDE_SERVICE_NAMES = ['Classic cut', 'Beard trim'];
const VISIT_HOUR = 17;

/** The times at Northside that the other appointments must leave free. */
export const FEATURED_CUSTOMER_INTERVALS: StaffInterval[] = [
  ...NORTHSIDE_VISIT_DAY_OFFSETS,
  NORTHSIDE_BOOKING_DAY_OFFSET,
].map((dayOffset) => ({
  staffName: 'Marco',
  dayOffset,
  startHour: VISIT_HOUR,
  endHour: VISIT_HOUR + 1,
}));

export async function createFeaturedCustomer(
  app: NestFastifyApplication,
  inviter: DemoBusiness,
): Promise<DevAccount> {
  // The API issues only random codes.
  await app
    .get(Database)
    .insert(inviteCodes)
    .values({
      code: USED_INVITE_CODE,
      issuerBusinessId: inviter.id,
      createdAt: app.get(Clock).getNow(),
    });
  return signInWithoutCode(app, {
    ...DEMO_LOGINS.customer,
    role: 'customer',
    inviteCode: USED_INVITE_CODE,
  });
}

/** The customer of `DEMO_LOGINS`: cards at 9/10 and 3/10, a reward, an expired card and bookings. */
export class FeaturedCustomerHistory {
  constructor(
    private readonly timeline: Timeline,
    private readonly businesses: DemoBusinesses,
    private readonly customer: DevAccount,
  ) {}

  addEvents(): void {
    this.addNorthsideEvents();
    this.addSalonEvents();
    this.addSpaEvents();
    this.addVisit(this.businesses['Ember Nail Studio'], NAILS_VISIT_DAY_OFFSET, [
      'Classic manicure',
    ]);
    this.addVisit(this.businesses['Greenpoint Dental'], -120, ['Check-up and cleaning']);
    for (const name of ['Northside Barbers', 'Stillwater Spa', 'Fine Line Tattoo'] as const) {
      this.addEventOnDay(-20, () =>
        requireBody(this.customer.api.put(`/favourites/${this.businesses[name].id}`)),
      );
    }
    this.addEventOnDay(-3, () => requireBody(this.customer.api.post('/notifications/read', {})));
  }

  private addNorthsideEvents(): void {
    const shop = this.businesses['Northside Barbers'];
    const staffId = shop.getStaffId('Marco');
    for (const dayOffset of NORTHSIDE_VISIT_DAY_OFFSETS) {
      const bookingId = this.addBooking(shop, dayOffset, NORTHSIDE_SERVICE_NAMES, staffId);
      this.addVisit(shop, dayOffset, NORTHSIDE_SERVICE_NAMES, bookingId);
    }
    this.addBooking(shop, NORTHSIDE_BOOKING_DAY_OFFSET, NORTHSIDE_SERVICE_NAMES, staffId);
    this.addEventOnDay(-57, () =>
      createNote(shop, this.customer.id, 'Low taper, natural neckline. Likes the matte clay.'),
    );
  }

  private addSalonEvents(): void {
    const salon = this.businesses['Maison Lumi'];
    for (const [index, dayOffset] of SALON_VISIT_DAY_OFFSETS.entries()) {
      this.addVisit(salon, dayOffset, [index % 3 === 1 ? 'Gloss' : 'Blowout']);
    }
    const bookingId = this.addBooking(salon, 5, ['Gloss'], salon.getStaffId('Noor'));
    const start = this.timeline.getLocalTime(6, 11.5).toISO();
    this.addEventOnDay(-1, () =>
      requireBody(salon.owner.api.patch(`/bookings/${bookingId}`, { start })),
    );
  }

  private addSpaEvents(): void {
    const spa = this.businesses['Stillwater Spa'];
    const serviceNames = ['Swedish massage'];
    for (const dayOffset of SPA_VISIT_DAY_OFFSETS) {
      this.addVisit(spa, dayOffset, serviceNames, this.addBooking(spa, dayOffset, serviceNames));
    }
    this.addEventOnDay(-20, () =>
      spa.saveReview(this.customer, [5, 'Walked in with a stiff neck and floated home.']),
    );
    const cancelledBookingId = this.addBooking(spa, -4, ['Sauna session']);
    this.addEventOnDay(-5, () =>
      requireBody(spa.owner.api.post(`/bookings/${cancelledBookingId}/cancel`)),
    );
    const start = this.timeline.getLocalTime(12, 15).toISO();
    this.addEventOnDay(-2, () =>
      spa.createBooking(spa.owner, ['Hot stone ritual'], { start, customerId: this.customer.id }),
    );
  }

  /** Returns the booking's id. */
  private addBooking(
    business: DemoBusiness,
    dayOffset: number,
    serviceNames: string[],
    staffId?: string,
  ): string {
    const id = randomUUID();
    const start = this.timeline.getLocalTime(dayOffset, VISIT_HOUR).toISO();
    this.addEventOnDay(Math.min(dayOffset, 0) - 4, () =>
      business.createBooking(this.customer, serviceNames, { id, start, staffId }),
    );
    return id;
  }

  private addVisit(
    business: DemoBusiness,
    dayOffset: number,
    serviceNames: string[],
    bookingId?: string,
  ): void {
    this.timeline.addEvent(this.timeline.getLocalTime(dayOffset, VISIT_HOUR + 0.75), () =>
      business.chargeCustomer(this.customer, serviceNames, { bookingId }),
    );
  }

  private addEventOnDay(dayOffset: number, run: () => Promise<unknown>): void {
    this.timeline.addEvent(this.timeline.getLocalTime(dayOffset), run);
  }
}
