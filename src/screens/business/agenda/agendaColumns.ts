import type {
  Agenda,
  AgendaBooking,
  AgendaDay,
  AgendaMember,
  AgendaRange,
  TimeOff,
} from '@/api/generated';
import { MINUTES_PER_DAY } from '@/utils/dates';
import { assignLanes, clipToDay, getVisibleRange, type Lane } from './gridLayout';

export type BookingEntry = AgendaRange & Lane & { booking: AgendaBooking };
export type TimeOffEntry = AgendaRange & { timeOff: TimeOff };

/** One member's day. The day view has one for each member, and the week view one for each day. */
export interface AgendaColumn {
  key: string;
  date: string;
  member: AgendaMember;
  colorIndex: number;
  openRanges: AgendaRange[];
  workingRanges: AgendaRange[];
  bookings: BookingEntry[];
  /** The member's time off and the business's closures. */
  timeOff: TimeOffEntry[];
}

function buildColumn(agenda: Agenda, day: AgendaDay, member: AgendaMember): AgendaColumn {
  const bookings = agenda.bookings
    .filter(({ staffId }) => staffId === member.id)
    .flatMap((booking) => {
      const range = clipToDay(booking, day.date);
      return range ? [{ ...range, booking }] : [];
    });
  const memberTimeOff = agenda.timeOff.filter(({ staffId }) => staffId === member.id);
  const activeMembers = agenda.staff.filter(({ active }) => active);
  return {
    key: `${member.id}:${day.date}`,
    date: day.date,
    member,
    colorIndex: member.active ? activeMembers.indexOf(member) : activeMembers.length,
    openRanges: day.openRanges,
    workingRanges: day.staff.find(({ staffId }) => staffId === member.id)?.workingRanges ?? [],
    bookings: assignLanes(bookings),
    timeOff: [...memberTimeOff, ...agenda.closures].flatMap((timeOff) => {
      const range = clipToDay(timeOff, day.date);
      return range ? [{ ...range, timeOff }] : [];
    }),
  };
}

/**
 * With `staffId`, returns that member's days. Otherwise returns the members who take bookings or
 * still have some, or every member when that leaves none.
 */
export function buildColumns(agenda: Agenda, staffId?: string): AgendaColumn[] {
  const members = agenda.staff.filter(({ id }) => staffId === undefined || id === staffId);
  const columns = agenda.days.flatMap((day) =>
    members.map((member) => buildColumn(agenda, day, member)),
  );
  if (staffId) return columns;
  const bookableColumns = columns.filter(
    ({ member, bookings }) => member.acceptsBookings || bookings.length > 0,
  );
  return bookableColumns.length > 0 ? bookableColumns : columns;
}

/** Time off that touches midnight continues from or into another day, so it does not widen the grid. */
export function getColumnsRange(columns: AgendaColumn[]): AgendaRange {
  return getVisibleRange(
    columns.flatMap(({ openRanges, bookings, timeOff }) => [
      ...openRanges,
      ...bookings,
      ...timeOff.filter((entry) => entry.startMinute > 0 && entry.endMinute < MINUTES_PER_DAY),
    ]),
  );
}
