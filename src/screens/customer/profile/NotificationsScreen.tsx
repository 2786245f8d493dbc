import type { ReactElement } from 'react';
import { Inbox } from '@/components/notifications/Inbox';

export function NotificationsScreen(): ReactElement {
  return (
    <Inbox
      emptyMessage="Reminders and changes to your bookings will show up here."
      getTargetHref={({ kind, id }) => (kind === 'card' ? `/cards/${id}` : `/bookings/${id}`)}
    />
  );
}
