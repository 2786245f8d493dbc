export const NOTIFICATION_TYPES = [
  'booking_created',
  'booking_moved',
  'booking_cancelled',
  'charge_voided',
  'booking_reminder',
  'card_expiry',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];
