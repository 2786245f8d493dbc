import { randomUUID } from 'node:crypto';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Permission } from '../../src/access/permissions.js';
import type { TeamMember } from '../../src/team/team.schemas.js';
import { requireBody } from '../api-client.js';
import { signInWithoutCode } from '../dev-accounts.js';
import { buildHours, EVERY_DAY } from './business-catalog.js';
import type { DemoBusiness } from './demo-business.js';
import { DEMO_LOGINS } from './demo-logins.js';
import type { Timeline } from './timeline.js';

interface MemberDefinition {
  displayName: string;
  login?: { target: string; name: string };
  permissions?: Permission[];
  /** 0 is Sunday. */
  weekdayOff?: number;
}

/** A part of one member's day. An hour of 13.5 is 13:30. */
export interface StaffInterval {
  staffName: string;
  dayOffset: number;
  startHour: number;
  endHour: number;
}

const EMPLOYEES: MemberDefinition[] = [
  {
    displayName: 'Dana',
    login: DEMO_LOGINS.manager,
    permissions: ['charge', 'agenda', 'clients', 'notes'],
  },
  { displayName: 'Theo', login: DEMO_LOGINS.cashier, permissions: ['charge'] },
  { displayName: 'Luis', weekdayOff: 1 },
  { displayName: 'Kenji', weekdayOff: 2 },
];

const BREAK_DAY_OFFSETS = [-2, -1, 0, 1, 2, 3, 4, 5, 6, 7];
export const BREAKS: StaffInterval[] = BREAK_DAY_OFFSETS.flatMap((dayOffset) => [
  { staffName: 'Dana', dayOffset, startHour: 12, endHour: 13 },
  { staffName: 'Marco', dayOffset, startHour: 14, endHour: 15 },
]);
const VACATION = { staffName: 'Theo', firstDayOffset: 4, lastDayOffset: 6 };
const CLOSURE_DAY_OFFSET = 24;

export async function createNorthsideTeam(
  app: NestFastifyApplication,
  shop: DemoBusiness,
): Promise<void> {
  for (const { displayName, login, permissions, weekdayOff } of EMPLOYEES) {
    const { id, pendingInvite } = await shop.postResource<TeamMember>('staff', {
      displayName,
      withInvite: login !== undefined,
    });
    const staffUrl = `${shop.url}/staff/${id}`;
    if (login) {
      await signInWithoutCode(app, {
        ...login,
        role: 'staff',
        inviteCode: pendingInvite?.code ?? undefined,
      });
      await requireBody(shop.owner.api.patch(staffUrl, { permissions }));
    }
    if (weekdayOff !== undefined) {
      const weekdays = EVERY_DAY.filter((weekday) => weekday !== weekdayOff);
      const hours = buildHours(weekdays, '09:00', '19:00');
      await requireBody(shop.owner.api.patch(`${staffUrl}/schedule`, { hours }));
    }
  }
  await shop.reloadProfile();
}

export async function createNorthsideTimeOff(
  timeline: Timeline,
  shop: DemoBusiness,
): Promise<void> {
  const getDates = (firstDayOffset: number, lastDayOffset = firstDayOffset): object => ({
    startDate: timeline.getLocalTime(firstDayOffset).toISODate(),
    endDate: timeline.getLocalTime(lastDayOffset).toISODate(),
  });
  for (const { staffName, dayOffset, startHour, endHour } of BREAKS) {
    await shop.postResource('time-off', {
      id: randomUUID(),
      staffId: shop.getStaffId(staffName),
      label: 'Break',
      ...getDates(dayOffset),
      startTime: timeline.getLocalTime(dayOffset, startHour).toFormat('HH:mm'),
      endTime: timeline.getLocalTime(dayOffset, endHour).toFormat('HH:mm'),
    });
  }
  await shop.postResource('time-off', {
    id: randomUUID(),
    staffId: shop.getStaffId(VACATION.staffName),
    label: 'Vacation',
    ...getDates(VACATION.firstDayOffset, VACATION.lastDayOffset),
  });
  await shop.postResource('closures', {
    id: randomUUID(),
    label: 'New floors',
    ...getDates(CLOSURE_DAY_OFFSET),
  });
}

export function listWorkingStaffNames(timeline: Timeline, dayOffset: number): string[] {
  const weekday = timeline.getLocalTime(dayOffset).weekday % 7;
  const isVacation = VACATION.firstDayOffset <= dayOffset && dayOffset <= VACATION.lastDayOffset;
  const employeeNames = EMPLOYEES.filter(({ weekdayOff }) => weekdayOff !== weekday)
    .map(({ displayName }) => displayName)
    .filter((staffName) => !isVacation || staffName !== VACATION.staffName);
  return ['Marco', ...employeeNames];
}
