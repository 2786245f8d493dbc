import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/shared/IconButton';
import { useUnreadCount } from '@/hooks/useUnreadCount';

/** The bell of one business or, without `businessId`, of the customer side. */
export function NotificationsButton({ businessId }: { businessId?: string }): ReactElement {
  const unreadCount = useUnreadCount(businessId);
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => router.push(businessId ? '/business/notifications' : '/notifications')}
    />
  );
}
