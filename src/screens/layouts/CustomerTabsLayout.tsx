import type { ReactElement } from 'react';
import { AppTabs, type TabDefinition } from '@/components/navigation/AppTabs';

const TABS: TabDefinition[] = [
  { routeName: 'discover', label: 'Discover', icon: 'compass-outline', selectedIcon: 'compass' },
  {
    routeName: 'bookings',
    label: 'Bookings',
    icon: 'calendar-month-outline',
    selectedIcon: 'calendar-month',
  },
  {
    routeName: 'scan',
    label: 'Scan',
    icon: 'qrcode-scan',
    selectedIcon: 'qrcode-scan',
    isPrimary: true,
  },
  { routeName: 'cards', label: 'Cards', icon: 'wallet-outline', selectedIcon: 'wallet' },
  { routeName: 'profile', label: 'Profile', icon: 'account-outline', selectedIcon: 'account' },
];

export function CustomerTabsLayout(): ReactElement {
  return <AppTabs tabs={TABS} />;
}
