import type { ReactElement } from 'react';
import { AppTabs, type TabDefinition } from '@/components/navigation/AppTabs';
import { useMembership } from '@/hooks/useAccount';
import { useUnreadCount } from '@/hooks/useUnreadCount';

export function BusinessTabsLayout(): ReactElement {
  const { businessId, permissions } = useMembership();
  const unreadCount = useUnreadCount(businessId);
  const tabs: TabDefinition[] = [
    {
      routeName: 'agenda',
      label: 'Agenda',
      icon: 'calendar-month-outline',
      selectedIcon: 'calendar-month',
    },
    {
      routeName: 'clients',
      label: 'Clients',
      icon: 'account-group-outline',
      selectedIcon: 'account-group',
      isAllowed: permissions.includes('clients'),
    },
    {
      routeName: 'charge',
      label: 'Charge',
      icon: 'qrcode',
      selectedIcon: 'qrcode',
      isPrimary: true,
      isAllowed: permissions.includes('charge'),
    },
    {
      routeName: 'sales',
      label: 'Sales',
      icon: 'chart-box-outline',
      selectedIcon: 'chart-box',
      isAllowed: permissions.includes('sales'),
    },
    {
      routeName: 'more',
      label: 'More',
      icon: 'view-grid-outline',
      selectedIcon: 'view-grid',
      hasBadge: unreadCount > 0,
    },
  ];
  return <AppTabs tabs={tabs} />;
}
