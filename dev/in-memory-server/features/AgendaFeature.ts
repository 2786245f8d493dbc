import type {
  AgendaBooking,
  AgendaDay,
  AgendaMember,
  Booking,
  BookingClient,
  CreateClosureApiArg,
  TimeOff,
  TimeOffResult,
} from '@/api/generated';
import { addDays, toWallClock } from '@/utils/dates';
import { type Handlers, requireRecord, toPage } from '../operations';
import { CUT, MEMBER_STAFF, OWNER_STAFF, TIME_ZONE } from './BusinessFeature';

const TODAY = '2027-01-14';

export const CLIENT: BookingClient = {
  id: 'customer-ava',
  name: 'Ava Brooks',
  photoUrl: null,
  kind: 'customer',
};

export function buildAgendaBooking(overrides: Partial<AgendaBooking> = {}): AgendaBooking {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    staffId: OWNER_STAFF.id,
    start: '2027-01-14T10:00:00-05:00',
    end: '2027-01-14T10:30:00-05:00',
    status: 'booked',
    services: [CUT],
    totalCents: CUT.priceCents,
    totalMinutes: CUT.minutes,
    client: CLIENT,
    isPaid: false,
    ...overrides,
  };
}

export function buildTimeOff(overrides: Partial<TimeOff> = {}): TimeOff {
  return {
    id: 'time-off-break',
    staffId: MEMBER_STAFF.id,
    label: 'Break',
    start: '2027-01-14T12:00:00-05:00',
    end: '2027-01-14T13:00:00-05:00',
    startDate: TODAY,
    endDate: TODAY,
    isAllDay: false,
    ...overrides,
  };
}

export class AgendaFeature {
  staff: AgendaMember[] = [OWNER_STAFF, MEMBER_STAFF].map((member) => ({
    ...member,
    active: true,
  }));
  bookings: AgendaBooking[] = [];
  /** Members' time off, and closures, which have no `staffId`. */
  timeOff: TimeOff[] = [];
  /** Other days are open from 09:00 to 18:00. */
  closedDates = ['2027-01-17'];
  /** Returned with every new time off or closure. */
  affectedBookings: Booking[] = [];

  readonly handlers: Handlers = {
    getAgenda: ({ startDate = TODAY, endDate = startDate, staffId }) => {
      const dayCount = toWallClock(endDate).diff(toWallClock(startDate), 'day') + 1;
      const isInRange = ({ start, end }: { start: string; end: string }): boolean =>
        start < addDays(endDate, 1) && end > startDate;
      return {
        timeZone: TIME_ZONE,
        now: `${TODAY}T10:30:00-05:00`,
        today: TODAY,
        hours: [],
        staff: this.staff,
        days: Array.from({ length: dayCount }, (_, index) =>
          this.getDay(addDays(startDate, index)),
        ),
        bookings: this.bookings
          .filter(isInRange)
          .filter((booking) => booking.staffId === (staffId ?? booking.staffId)),
        timeOff: this.listMemberTimeOff().filter(isInRange),
        closures: this.listClosures().filter(isInRange),
      };
    },
    listTimeOff: (query) => toPage(this.listMemberTimeOff(query.staffId), query),
    listClosures: (query) => toPage(this.listClosures(), query),
    createTimeOff: ({ body }) => this.addTimeOff(body, body.staffId),
    createClosure: ({ body }) => this.addTimeOff(body, null),
    deleteTimeOff: ({ timeOffId }) => this.deleteTimeOff(timeOffId),
    deleteClosure: ({ closureId }) => this.deleteTimeOff(closureId),
  };

  private getDay(date: string): AgendaDay {
    const isClosed = this.closedDates.includes(date);
    const openRanges = isClosed ? [] : [{ startMinute: 540, endMinute: 1080 }];
    const staff = this.staff.map(({ id }) => ({ staffId: id, workingRanges: openRanges }));
    return { date, isClosed, openRanges, staff };
  }

  private listMemberTimeOff(staffId?: string): TimeOff[] {
    return this.timeOff.filter(
      (entry) => entry.staffId !== null && entry.staffId === (staffId ?? entry.staffId),
    );
  }

  private listClosures(): TimeOff[] {
    return this.timeOff.filter(({ staffId }) => staffId === null);
  }

  private addTimeOff(body: CreateClosureApiArg['body'], staffId: string | null): TimeOffResult {
    const { id, label = '', startDate, endDate, startTime, endTime } = body;
    const entry: TimeOff = {
      id,
      staffId,
      label,
      startDate,
      endDate,
      start: `${startDate}T${startTime ?? '00:00'}:00-05:00`,
      end: `${endTime ? endDate : addDays(endDate, 1)}T${endTime ?? '00:00'}:00-05:00`,
      isAllDay: !startTime,
    };
    this.timeOff = [...this.timeOff.filter((other) => other.id !== id), entry];
    return { ...entry, affectedBookings: this.affectedBookings };
  }

  private deleteTimeOff(id: string): Record<string, never> {
    const entry = requireRecord(this.timeOff.find((other) => other.id === id));
    this.timeOff = this.timeOff.filter((other) => other !== entry);
    return {};
  }
}
