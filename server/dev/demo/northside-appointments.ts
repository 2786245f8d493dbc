import type { DevAccount } from '../dev-accounts.js';
import type { DemoBusiness } from './demo-business.js';
import type { NorthsideClients } from './northside-clients.js';
import { listWorkingStaffNames, type StaffInterval } from './northside-team.js';
import { getCyclicItem, SeededRandom } from './seeded-random.js';
import type { Timeline } from './timeline.js';

const HISTORY_DAY_COUNT = 91;
const FUTURE_DAY_COUNT = 7;
const OPENING_HOUR = 9;
const CLOSING_HOUR = 19;
const TODAYS_APPOINTMENT_COUNT = 28;
/** From Sunday to Saturday. */
const WEEKDAY_FACTORS = [0.8, 0.7, 0.8, 0.9, 1, 1.25, 1.5];

/** Repeats make a choice more likely. */
const SERVICE_CHOICES = [
  ['Classic cut'],
  ['Classic cut'],
  ['Classic cut'],
  ['Skin fade'],
  ['Skin fade'],
  ['Skin fade'],
  ['Classic cut', 'Beard trim'],
  ['Classic cut', 'Beard trim'],
  ['Skin fade', 'Beard trim'],
  ['Classic cut', 'Hot towel shave'],
  ['Hot towel shave'],
  ['Kids cut'],
  ['Buzz cut', 'Beard trim'],
  ['Long hair cut'],
];

/** Without a customer or a contact, it is a walk-in. */
export interface Appointment extends StaffInterval {
  serviceNames: string[];
  customer?: DevAccount;
  contactId?: string;
}

interface PlanInputs {
  timeline: Timeline;
  shop: DemoBusiness;
  clients: NorthsideClients;
  reservedIntervals: StaffInterval[];
}

/** The count grows towards today, and the days ahead are less booked the further away they are. */
function getAppointmentCount(timeline: Timeline, dayOffset: number): number {
  if (dayOffset === 0) return TODAYS_APPOINTMENT_COUNT;
  const trendCount = dayOffset < 0 ? 19 + dayOffset / 7 : 23 - dayOffset;
  const weekday = timeline.getLocalTime(dayOffset).weekday;
  return Math.round(trendCount * getCyclicItem(WEEKDAY_FACTORS, weekday));
}

function drawClient(
  random: SeededRandom,
  { regulars, occasionalCustomers, contactIds }: NorthsideClients,
  dayOffset: number,
): Pick<Appointment, 'customer' | 'contactId'> {
  if (dayOffset < 0 && random.drawBoolean(28)) return {};
  if (random.drawBoolean(30)) return { contactId: random.drawItem(contactIds) };
  return { customer: random.drawItem(random.drawBoolean(40) ? regulars : occasionalCustomers) };
}

function isOverlapping(first: StaffInterval, second: StaffInterval): boolean {
  return (
    first.staffName === second.staffName &&
    first.dayOffset === second.dayOffset &&
    first.startHour < second.endHour &&
    second.startHour < first.endHour
  );
}

function getClientId({ customer, contactId }: Appointment): string | undefined {
  return customer?.id ?? contactId;
}

function planDay(
  { timeline, shop, clients, reservedIntervals }: PlanInputs,
  dayOffset: number,
): Appointment[] {
  const random = new SeededRandom(`day ${dayOffset}`);
  const staffNames = listWorkingStaffNames(timeline, dayOffset);
  const appointmentCount = getAppointmentCount(timeline, dayOffset);
  const appointments: Appointment[] = [];
  while (appointments.length < appointmentCount) {
    const serviceNames = random.drawItem(SERVICE_CHOICES);
    const durationHours = shop
      .getServices(serviceNames)
      .reduce((sum, { minutes }) => sum + minutes / 60, 0);
    const startHour = random.drawInteger(OPENING_HOUR * 4, (CLOSING_HOUR - durationHours) * 4) / 4;
    const candidate: Appointment = {
      staffName: random.drawItem(staffNames),
      dayOffset,
      startHour,
      endHour: startHour + durationHours,
      serviceNames,
      ...drawClient(random, clients, dayOffset),
    };
    const clientId = getClientId(candidate);
    const isRepeatClient =
      clientId && appointments.some((other) => getClientId(other) === clientId);
    const isTaken = [...reservedIntervals, ...appointments].some((other) =>
      isOverlapping(candidate, other),
    );
    if (!isRepeatClient && !isTaken) appointments.push(candidate);
  }
  return appointments;
}

/** Plans each member's appointments, from three months ago to next week. */
export function planAppointments(inputs: PlanInputs): Appointment[] {
  return Array.from({ length: HISTORY_DAY_COUNT + 1 + FUTURE_DAY_COUNT }, (_value, dayIndex) =>
    planDay(inputs, dayIndex - HISTORY_DAY_COUNT),
  ).flat();
}
