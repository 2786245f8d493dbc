import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Inbox } from '@/components/notifications/Inbox';

export function NotificationsScreen(): ReactElement {
  return (
    <Inbox
      emptyMessage="Reminders and changes to your bookings will show up here."
      emptyAction={{ label: 'Find a business', onPress: () => router.dismissTo('/discover') }}
      getTargetHref={({ kind, id }) => (kind === 'card' ? `/cards/${id}` : `/bookings/${id}`)}
    />
  );
}
