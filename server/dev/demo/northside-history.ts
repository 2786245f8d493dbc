import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import type { Card } from '../../src/cards/cards.schemas.js';
import { requireBody } from '../api-client.js';
import type { DevAccount } from '../dev-accounts.js';
import type { DemoBusiness } from './demo-business.js';
import type { Appointment } from './northside-appointments.js';
import { createNote, getNoteText } from './northside-clients.js';
import { SeededRandom } from './seeded-random.js';
import type { Timeline } from './timeline.js';

/** Older appointments are sales without a booking, which keeps the load short. */
const FIRST_BOOKED_DAY_OFFSET = -7;
/** Redemptions are recent, so that the current week's and month's sales show some. */
const FIRST_REDEMPTION_DAY_OFFSET = -8;
const VISIT_COUNT_AT_NOTE = 2;
const VISIT_COUNT_AT_REVIEW = 7;

/** Turns planned appointments into bookings, payments, no-shows, notes and reviews. */
export class NorthsideHistory {
  private readonly random = new SeededRandom('history');
  private readonly cardsByCustomerId = new Map<string, Card>();
  private readonly visitCountsByCustomerId = new Map<string, number>();

  constructor(
    private readonly timeline: Timeline,
    private readonly shop: DemoBusiness,
    private readonly regulars: DevAccount[],
  ) {}

  addAppointment(appointment: Appointment): void {
    const { dayOffset, endHour, customer, contactId } = appointment;
    const end = this.timeline.getLocalTime(dayOffset, endHour);
    if (dayOffset < FIRST_BOOKED_DAY_OFFSET || !(customer ?? contactId)) {
      this.timeline.addEvent(end, () => this.checkOut(appointment));
      return;
    }

    const bookingId = randomUUID();
    const bookedAt = this.addBooking(appointment, bookingId);
    const { api } = this.shop.owner;
    if (customer && dayOffset !== 0 && this.random.drawBoolean(4)) {
      this.timeline.addEvent(bookedAt.plus({ minutes: 40 }), () =>
        requireBody(customer.api.post(`/bookings/${bookingId}/cancel`)),
      );
    } else if (this.random.drawBoolean(6)) {
      this.timeline.addEvent(end, () =>
        requireBody(api.put(`/bookings/${bookingId}/status`, { status: 'no_show' })),
      );
    } else {
      this.timeline.addEvent(end, () => this.checkOut(appointment, bookingId));
    }
  }

  /** A mistyped sale with its correction, a code that nobody scanned, and one that is still valid. */
  addCounterEvents(): void {
    const { timeline, shop } = this;
    const staffId = shop.getStaffId('Theo');
    const mistypedId = randomUUID();
    timeline.addEvent(timeline.getLocalTime(-1, 16), () =>
      shop.createCharge(['Classic cut'], {
        id: mistypedId,
        staffId,
        isWalkIn: true,
        subtotalCents: 28_000,
      }),
    );
    timeline.addEvent(timeline.getLocalTime(-1, 16.25), async () => {
      await requireBody(shop.owner.api.post(`/charges/${mistypedId}/void`));
      await shop.createCharge(['Classic cut'], { staffId, isWalkIn: true });
    });
    timeline.addEvent(timeline.getLocalTime(-1, 18), () =>
      shop.createCharge(['Buzz cut'], { staffId }),
    );
    timeline.addEvent(timeline.now.minus({ minutes: 1 }), () =>
      shop.createCharge(['Skin fade', 'Beard trim'], { staffId: shop.getStaffId('Dana') }),
    );
  }

  /** Returns when the booking is made. */
  private addBooking(appointment: Appointment, id: string): DateTime<true> {
    const { dayOffset, startHour, staffName, serviceNames, customer, contactId } = appointment;
    const start = this.timeline.getLocalTime(dayOffset, startHour);
    const bookedAt = DateTime.min(start, this.timeline.now).minus({
      minutes: this.random.drawInteger(60, 5 * 24 * 60),
    });
    this.timeline.addEvent(bookedAt, () =>
      this.shop.createBooking(customer ?? this.shop.owner, serviceNames, {
        id,
        start: start.toISO(),
        staffId: this.shop.getStaffId(staffName),
        contactId,
      }),
    );
    return bookedAt;
  }

  private async checkOut(appointment: Appointment, bookingId?: string): Promise<void> {
    const { dayOffset, serviceNames, staffName, customer, contactId } = appointment;
    const fields = { bookingId, staffId: this.shop.getStaffId(staffName) };
    if (!customer) {
      await this.shop.createCharge(serviceNames, { ...fields, contactId, isWalkIn: !contactId });
      return;
    }

    const regularIndex = this.regulars.indexOf(customer);
    // Every other regular keeps their rewards, so that staff always have some to redeem.
    const isRedeeming = regularIndex % 2 === 0 && dayOffset >= FIRST_REDEMPTION_DAY_OFFSET;
    const reward = isRedeeming ? this.cardsByCustomerId.get(customer.id)?.rewards[0] : undefined;
    const { card } = await this.shop.chargeCustomer(customer, serviceNames, {
      ...fields,
      rewardId: reward?.id,
    });
    this.cardsByCustomerId.set(customer.id, card);
    if (regularIndex >= 0) await this.followUpRegularVisit(customer, regularIndex);
  }

  private async followUpRegularVisit(customer: DevAccount, regularIndex: number): Promise<void> {
    const visitCount = (this.visitCountsByCustomerId.get(customer.id) ?? 0) + 1;
    this.visitCountsByCustomerId.set(customer.id, visitCount);
    const review = this.shop.definition.reviews[regularIndex];
    if (visitCount === VISIT_COUNT_AT_NOTE)
      await createNote(this.shop, customer.id, getNoteText(regularIndex));
    if (visitCount === VISIT_COUNT_AT_REVIEW && review)
      await this.shop.saveReview(customer, review);
  }
}
