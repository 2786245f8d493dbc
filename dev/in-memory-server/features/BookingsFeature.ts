import type { Availability, Booking, DayAvailability, Person, Service } from '@/api/generated';
import { addDays } from '@/utils/dates';
import { type Handlers, ProblemResponse, requireRecord, toPage } from '../operations';
import { BEARD_TRIM, BUSINESS, CUT, MEMBER_STAFF, OWNER_STAFF, TIME_ZONE } from './BusinessFeature';

const TODAY = '2027-01-14';
const AVAILABILITY_DAY_COUNT = 14;

function toPerson({ id, displayName, photoUrl }: typeof OWNER_STAFF): Person {
  return { id, name: displayName, photoUrl };
}

export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    staffId: OWNER_STAFF.id,
    start: '2027-01-16T15:00:00-05:00',
    end: '2027-01-16T15:30:00-05:00',
    status: 'booked',
    services: [CUT],
    serviceIds: [CUT.id],
    totalCents: CUT.priceCents,
    totalMinutes: CUT.minutes,
    businessId: BUSINESS.id,
    business: {
      ...BUSINESS,
      address: '12 Bedford Ave, Brooklyn',
      lat: 40.72,
      lng: -73.95,
      timeZone: TIME_ZONE,
      isClosed: false,
    },
    staff: toPerson(OWNER_STAFF),
    customerId: '00000000-0000-4000-8000-000000000001',
    contactId: null,
    createdAt: '2027-01-10T12:00:00-05:00',
    canChange: true,
    details: null,
    ...overrides,
  };
}

export class BookingsFeature {
  /** `listMyBookings` lists those with `canChange` as upcoming. */
  bookings: Booking[] = [];
  freeStarts = [
    '2027-01-14T11:00:00-05:00',
    '2027-01-14T14:30:00-05:00',
    '2027-01-14T17:15:00-05:00',
    '2027-01-16T09:00:00-05:00',
  ];
  /** Other days without a free start are full. */
  closedDates = ['2027-01-17'];
  bookableStaff = [OWNER_STAFF, MEMBER_STAFF].map(toPerson);
  bookableServices: Service[] = [CUT, BEARD_TRIM];

  readonly handlers: Handlers = {
    listMyBookings: (query) =>
      toPage(
        this.bookings.filter(({ canChange }) => canChange === (query.period !== 'past')),
        query,
      ),
    listMemberBookings: (query) =>
      toPage(
        this.bookings.filter(({ staffId, canChange }) => canChange && staffId === query.staffId),
        query,
      ),
    getBooking: ({ bookingId }) => this.getBooking(bookingId),
    getAvailability: () => this.getAvailability(),
    listSlots: ({ date, staffId = OWNER_STAFF.id }) => {
      const items = this.listFreeStarts(date).map((start) => ({ start, staffId }));
      return { items, nextAvailableDate: items.length > 0 ? null : this.findFreeDate(date) };
    },
    createBooking: ({ body: { id, start, serviceIds } }) => {
      const existingBooking = this.bookings.find((booking) => booking.id === id);
      if (existingBooking?.start === start) return existingBooking;
      if (existingBooking) throw new ProblemResponse('id_conflict');
      this.takeStart(start);
      const services = this.bookableServices.filter((service) => serviceIds.includes(service.id));
      const booking = buildBooking({ id, start, end: start, services, serviceIds });
      this.bookings.push(booking);
      return booking;
    },
    moveBooking: ({ bookingId, body: { start } }) => {
      this.takeStart(start);
      return this.updateBooking(bookingId, { start, end: start, status: 'rescheduled' });
    },
    setBookingStatus: ({ bookingId, body: { status } }) =>
      this.updateBooking(bookingId, { status, canChange: status === 'booked' }),
    cancelBooking: ({ bookingId }) =>
      this.updateBooking(bookingId, { status: 'cancelled', canChange: false }),
  };

  getBooking(bookingId: string): Booking {
    return requireRecord(this.bookings.find(({ id }) => id === bookingId));
  }

  updateBooking(bookingId: string, changes: Partial<Booking>): Booking {
    return Object.assign(this.getBooking(bookingId), changes);
  }

  takeStart(start: string): void {
    if (!this.freeStarts.includes(start)) throw new ProblemResponse('slot_taken');
    this.freeStarts = this.freeStarts.filter((freeStart) => freeStart !== start);
  }

  private listFreeStarts(date: string): string[] {
    return this.freeStarts.filter((start) => start.startsWith(date));
  }

  private findFreeDate(startDate: string): string | null {
    return this.freeStarts.find((start) => start >= startDate)?.slice(0, TODAY.length) ?? null;
  }

  private getDay(date: string): DayAvailability {
    if (this.listFreeStarts(date).length > 0)
      return { date, isAvailable: true, status: 'available' };
    return {
      date,
      isAvailable: false,
      status: this.closedDates.includes(date) ? 'closed' : 'full',
    };
  }

  private getAvailability(): Availability {
    return {
      items: Array.from({ length: AVAILABILITY_DAY_COUNT }, (_, index) =>
        this.getDay(addDays(TODAY, index)),
      ),
      nextAvailableDate: this.findFreeDate(TODAY),
      today: TODAY,
      lastBookableDate: addDays(TODAY, AVAILABILITY_DAY_COUNT - 1),
      staff: this.bookableStaff,
    };
  }
}
