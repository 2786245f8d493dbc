import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  type Notification,
  useListNotificationsPagesInfiniteQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from '@/api/generated';
import { Screen } from '@/components/navigation/Screen';
import { Button, type ButtonProps } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { QueryList } from '@/components/shared/QueryList';
import { useToast } from '@/hooks/useToast';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import { joinDetails } from '@/utils/text';
import { NotificationItem } from './NotificationItem';

interface InboxProps {
  /** Omitted on the customer side. */
  businessId?: string;
  businessName?: string;
  emptyMessage: string;
  emptyAction: ButtonProps;
  getTargetHref: (target: Notification['target']) => Href;
}

/** The notifications screen of either side. */
export function Inbox({
  businessId,
  businessName,
  emptyMessage,
  emptyAction,
  getTargetHref,
}: InboxProps): ReactElement {
  const toast = useToast();
  const notificationsQuery = useListNotificationsPagesInfiniteQuery({ businessId });
  const unreadCount = useUnreadCount(businessId);
  const [markRead] = useMarkNotificationReadMutation();
  const [markAllRead, { isLoading }] = useMarkAllNotificationsReadMutation();

  function openNotification({ id, isRead, target }: Notification): void {
    if (!isRead) void markRead({ notificationId: id });
    router.push(getTargetHref(target));
  }

  async function markInboxRead(): Promise<void> {
    const { error } = await markAllRead({ body: { businessId } });
    if (error) toast.showError(error);
  }

  return (
    <Screen
      title="Notifications"
      subtitle={joinDetails(unreadCount > 0 && `${unreadCount} unread`, businessName) || undefined}
      isScrollable={false}
      isFooterBar
      footer={
        unreadCount > 0 && (
          <Button
            label="Mark all as read"
            icon="check-all"
            variant="tinted"
            isLoading={isLoading}
            onPress={markInboxRead}
          />
        )
      }
    >
      <QueryList
        query={notificationsQuery}
        getKey={({ id }) => id}
        renderItem={(notification) => (
          <NotificationItem
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <MessageView
            icon="bell-outline"
            title="No notifications yet"
            message={emptyMessage}
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}
