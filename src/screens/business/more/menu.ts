import type { Href } from 'expo-router';
import type { Membership, Permission } from '@/api/generated';
import type { IconName } from '@/design-system';

export interface MenuEntry {
  label: string;
  icon: IconName;
  href: Href;
  /** An index into the theme's `personColors`. */
  colorIndex: number;
  access: Permission | 'owner' | 'member';
  hasUnreadBadge?: boolean;
}

const MENU: MenuEntry[] = [
  {
    label: 'Notifications',
    icon: 'bell-outline',
    href: '/business/notifications',
    colorIndex: 1,
    access: 'member',
    hasUnreadBadge: true,
  },
  {
    label: 'Team',
    icon: 'account-group-outline',
    href: '/business/team',
    colorIndex: 3,
    access: 'team',
  },
  {
    label: 'Invites',
    icon: 'ticket-confirmation-outline',
    href: '/business/invites',
    colorIndex: 0,
    access: 'member',
  },
  {
    label: 'Services',
    icon: 'format-list-checks',
    href: '/business/settings/services',
    colorIndex: 4,
    access: 'owner',
  },
  {
    label: 'Details',
    icon: 'storefront-outline',
    href: '/business/settings/details',
    colorIndex: 2,
    access: 'owner',
  },
  {
    label: 'Photos',
    icon: 'image-multiple-outline',
    href: '/business/settings/photos',
    colorIndex: 5,
    access: 'owner',
  },
  {
    label: 'Hours',
    icon: 'clock-outline',
    href: '/business/settings/hours',
    colorIndex: 0,
    access: 'owner',
  },
  { label: 'Time off', icon: 'beach', href: '/business/time-off', colorIndex: 4, access: 'agenda' },
  {
    label: 'Closures',
    icon: 'store-off-outline',
    href: '/business/closures',
    colorIndex: 1,
    access: 'owner',
  },
];

export function listMenuEntries({ isOwner, permissions }: Membership): MenuEntry[] {
  return MENU.filter(({ access }) => {
    if (access === 'owner') return isOwner;
    return access === 'member' || permissions.includes(access);
  });
}
