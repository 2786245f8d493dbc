import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Inbox } from '@/components/notifications/Inbox';
import { useMembership } from '@/hooks/useAccount';

export function BusinessNotificationsScreen(): ReactElement {
  const { businessId, businessName } = useMembership();
  return (
    <Inbox
      businessId={businessId}
      businessName={businessName}
      emptyMessage="New, moved and cancelled bookings will show up here."
      emptyAction={{ label: 'Open agenda', onPress: () => router.dismissTo('/business/agenda') }}
      getTargetHref={({ id }) => `/business/bookings/${id}`}
    />
  );
}
