import { useCountUnreadNotificationsQuery } from '@/api/generated';

/** The unread notifications at one business or, without `businessId`, on the customer side. */
export function useUnreadCount(businessId?: string): number {
  const { currentData } = useCountUnreadNotificationsQuery({ businessId });
  return currentData?.unreadCount ?? 0;
}
