import { randomUUID } from 'node:crypto';
import type { ApiResponse } from '../../dev/api-client.js';
import { SeededRandom } from '../../dev/demo/seeded-random.js';
import { addMilliseconds, DAY_MS } from '../../src/time/durations.js';
import type { BusinessAndCustomer } from '../support/fixtures.js';
import type { RetryingClient } from './retrying-client.js';

const CONCURRENT_CLIENT_COUNT = 12;

/** Refusals that follow from two clients competing for one slot, reward or card. */
const EXPECTED_REFUSAL_CODES = new Set([
  'slot_taken',
  'reward_unavailable',
  'charge_cancelled',
  'charge_not_latest',
]);

interface AcknowledgedBooking {
  status: string;
  startMs: number;
  staffId: string;
}

interface AcknowledgedCharge {
  status: 'paid' | 'unpaid' | 'voided';
  businessId: string;
  amountCents: number;
  customerId: string | null;
  outcome: string | null;
}

/** Sends payments and bookings, and records the state that the server acknowledged for each. */
export class Workload {
  readonly bookings = new Map<string, AcknowledgedBooking>();
  readonly charges = new Map<string, AcknowledgedCharge>();
  readonly counts = { payment: 0, booking: 0, move: 0, cancellation: 0, void: 0, refusal: 0 };

  constructor(
    private readonly client: RetryingClient,
    private readonly fixtures: BusinessAndCustomer[],
  ) {}

  getWriteCount() {
    return this.counts.payment + this.counts.booking;
  }

  /** Runs `operationCount` operations concurrently. Their bookings are for the day after `now`. */
  async runDay(now: Date, operationCount: number) {
    const bookingDate = addMilliseconds(now, DAY_MS).toISOString().slice(0, 10);
    const seeds = Array.from(
      { length: operationCount },
      (_value, index) => `${bookingDate}:${index}`,
    ).values();
    await Promise.all(
      Array.from({ length: CONCURRENT_CLIENT_COUNT }, async () => {
        for (const seed of seeds) await this.runOperation(new SeededRandom(seed), bookingDate);
      }),
    );
  }

  private async runOperation(random: SeededRandom, bookingDate: string) {
    const fixture = random.drawItem(this.fixtures);
    if (random.drawBoolean(40)) return this.runBooking(random, fixture, bookingDate);

    const rewardId = random.drawBoolean(30) ? await this.findRewardId(fixture) : undefined;
    return this.runPayment(random, fixture, { rewardId });
  }

  private async findRewardId({ business, customer }: BusinessAndCustomer) {
    const { body } = await this.client.send(customer, 'GET', '/cards');
    return body.items.find((card) => card.businessId === business.id)?.rewards[0]?.id;
  }

  private async runPayment(
    random: SeededRandom,
    { business, customer }: BusinessAndCustomer,
    fields: { rewardId?: string; bookingId?: string },
  ) {
    const id = randomUUID();
    const businessId = business.id;
    const subtotalCents = random.drawInteger(100, 6000);
    const charge = await this.write(business.owner, 'POST', '/charges', {
      id,
      businessId,
      subtotalCents,
      ...fields,
    });
    if (!charge) return;
    const sale = { businessId, amountCents: charge.amountCents };
    this.charges.set(id, { ...sale, status: 'unpaid', customerId: null, outcome: null });

    const payment = await this.write(customer, 'POST', `/charges/${id}/pay`);
    if (!payment) return;
    this.counts.payment++;
    const paidSale = { ...sale, customerId: customer.id, outcome: payment.outcome };
    const isVoided =
      !fields.bookingId &&
      random.drawBoolean(5) &&
      (await this.write(business.owner, 'POST', `/charges/${id}/void`));
    if (isVoided) this.counts.void++;
    this.charges.set(id, { ...paidSale, status: isVoided ? 'voided' : 'paid' });
  }

  private async runBooking(random: SeededRandom, fixture: BusinessAndCustomer, date: string) {
    const { business, customer } = fixture;
    const id = randomUUID();
    const url = `/bookings/${id}`;
    const drawStart = () =>
      `${date}T${random.drawInteger(10, 16)}:${random.drawItem(['00', '15', '30', '45'])}:00`;
    const serviceIds = [random.drawItem(Object.values(business.serviceIds))];
    const booking = await this.write(customer, 'POST', '/bookings', {
      id,
      businessId: business.id,
      serviceIds,
      start: drawStart(),
    });
    if (!this.recordBooking('booking', booking)) return;

    if (random.drawBoolean(25))
      this.recordBooking('move', await this.write(customer, 'PATCH', url, { start: drawStart() }));
    if (random.drawBoolean(15)) {
      this.recordBooking('cancellation', await this.write(customer, 'POST', `${url}/cancel`));
    } else if (random.drawBoolean(25)) {
      await this.runPayment(random, fixture, { bookingId: id });
      this.bookings.set(id, { ...(this.bookings.get(id) as AcknowledgedBooking), status: 'done' });
    }
  }

  /** Returns whether the write was acknowledged. */
  private recordBooking(countName: keyof Workload['counts'], booking: ApiResponse['body']) {
    if (!booking) return false;
    this.counts[countName]++;
    this.bookings.set(booking.id, {
      status: booking.status,
      startMs: Date.parse(booking.start),
      staffId: booking.staff.id,
    });
    return true;
  }

  /** Returns the body of an acknowledged write, or undefined for an expected refusal. */
  private async write(...request: Parameters<RetryingClient['send']>) {
    const { status, body } = await this.client.send(...request);
    if (status === 200) return body;
    if (!EXPECTED_REFUSAL_CODES.has(body.code))
      throw new Error(`${request[2]} answered ${JSON.stringify(body)}`);
    this.counts.refusal++;
    return undefined;
  }
}
