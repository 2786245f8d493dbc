import type { ReactElement } from 'react';
import type { Notification, NotificationType } from '@/api/generated';
import { TintedIcon } from '@/components/shared/TintedIcon';
import {
  Column,
  createStyles,
  type IconName,
  radius,
  Row,
  spacing,
  Text,
  type Tone,
  Touchable,
} from '@/design-system';
import { formatAge } from '@/utils/dates';

const TYPE_ICONS: Record<NotificationType, { name: IconName; tone: Tone }> = {
  booking_created: { name: 'calendar-plus', tone: 'success' },
  booking_moved: { name: 'calendar-sync', tone: 'accent' },
  booking_cancelled: { name: 'calendar-remove', tone: 'danger' },
  booking_reminder: { name: 'bell-ring-outline', tone: 'accent' },
  charge_voided: { name: 'receipt-text-remove-outline', tone: 'danger' },
  card_expiry: { name: 'timer-sand', tone: 'reward' },
};

interface NotificationItemProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationItem({ notification, onPress }: NotificationItemProps): ReactElement {
  const styles = useStyles();
  const { type, title, body, isRead, createdAt } = notification;
  const age = formatAge(createdAt);

  return (
    <Touchable
      role="button"
      aria-label={`${isRead ? '' : 'Unread. '}${title}. ${body} ${age}`}
      onPress={onPress}
      style={styles.row}
    >
      <TintedIcon {...TYPE_ICONS[type]} />
      <Column flex={1} gap="xxs">
        <Row gap="sm" justify="space-between">
          <Text variant={isRead ? 'body' : 'bodyStrong'}>{title}</Text>
          {!isRead && <Column style={styles.unreadMark} />}
        </Row>
        <Text variant="label" color={isRead ? 'textSecondary' : 'text'}>
          {body}
        </Text>
        <Text variant="caption" color={isRead ? 'textSecondary' : 'accent'}>
          {age}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  unreadMark: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.accent },
}));
