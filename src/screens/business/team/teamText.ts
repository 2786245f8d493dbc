import type { MemberSchedule, Permission, TeamMember } from '@/api/generated';
import type { IconName, Tone } from '@/design-system';
import { formatCount, joinDetails } from '@/utils/text';

export const PERMISSION_TEXTS: Record<
  Permission,
  { label: string; description: string; icon: IconName }
> = {
  charge: { label: 'Charge', description: 'Take payments and redeem Treats', icon: 'qrcode' },
  agenda: {
    label: 'Agenda',
    description: 'Add, move and cancel bookings and time off',
    icon: 'calendar-edit',
  },
  clients: {
    label: 'Clients',
    description: 'See clients and their history, and edit contacts',
    icon: 'account-box-outline',
  },
  notes: {
    label: 'Notes',
    description: 'Read and write private notes on clients',
    icon: 'note-text-outline',
  },
  sales: {
    label: 'Sales',
    description: 'See totals and past amounts. With Charge, void a sale',
    icon: 'chart-box-outline',
  },
  team: {
    label: 'Team',
    description: 'Add and edit members, up to their own access',
    icon: 'account-group-outline',
  },
};

export const PERMISSIONS = Object.keys(PERMISSION_TEXTS) as Permission[];

export function getAppStatus({ active, hasApp, pendingInvite }: TeamMember): {
  label: string;
  tone: Tone;
} {
  if (!active) return { label: 'Inactive', tone: 'neutral' };
  if (hasApp) return { label: 'Has app', tone: 'success' };
  return pendingInvite
    ? { label: 'Invited', tone: 'accent' }
    : { label: 'No app', tone: 'neutral' };
}

function describeAccess({ isOwner, permissions }: TeamMember): string {
  if (isOwner) return 'Owner';
  if (permissions.length === PERMISSIONS.length) return 'All permissions';
  if (permissions.length === 0) return 'Sees the agenda';
  return permissions.map((permission) => PERMISSION_TEXTS[permission].label).join(', ');
}

/** "Charge, Agenda · No new bookings" */
export function describeMember(member: TeamMember): string | undefined {
  if (!member.active) return undefined;
  if (!member.hasApp) return member.acceptsBookings ? 'Takes bookings' : 'No new bookings';
  return joinDetails(describeAccess(member), !member.acceptsBookings && 'No new bookings');
}

export function describeHours({ hours }: MemberSchedule): string {
  if (hours === null) return 'Same as the business';
  return `${formatCount(new Set(hours.map(({ weekday }) => weekday)).size, 'day')} a week`;
}

export function describeServices({ serviceIds, services }: MemberSchedule): string {
  if (serviceIds === null) return 'All services';
  const performedCount = services.filter(({ id }) => serviceIds.includes(id)).length;
  return `${performedCount} of ${formatCount(services.length, 'service')}`;
}
