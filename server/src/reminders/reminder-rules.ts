import type { CustomerNotificationInput } from '../notifications/notifications.service.js';
import { toZonedDateTime } from '../time/zoned-time.js';
import type { DueBooking, DueCard, ReminderWindow } from './reminders.repository.js';

const FIRST_SENDING_HOUR = 9;
const LAST_SENDING_HOUR = 20;
const BOOKING_NOTICE_DAYS = 1;
const CARD_NOTICE_DAYS = 14;
const LOCALE = { locale: 'en-US' };

export type Reminder = CustomerNotificationInput & { subjectId: string; dueDate: string };

export function isSendingTime(now: Date, timeZone: string): boolean {
  const { hour } = toZonedDateTime(now, timeZone);
  return hour >= FIRST_SENDING_HOUR && hour <= LAST_SENDING_HOUR;
}

function getDayWindow(now: Date, timeZone: string, daysAhead: number): ReminderWindow {
  const day = toZonedDateTime(now, timeZone).plus({ days: daysAhead });
  return {
    timeZone,
    dueDate: day.toISODate(),
    start: day.startOf('day').toJSDate(),
    end: day.endOf('day').toJSDate(),
  };
}

export function getBookingWindow(now: Date, timeZone: string): ReminderWindow {
  return getDayWindow(now, timeZone, BOOKING_NOTICE_DAYS);
}

/** Every day up to the notice period, so that a day of downtime delays a reminder and loses none. */
export function getCardWindows(now: Date, timeZone: string): ReminderWindow[] {
  return Array.from({ length: CARD_NOTICE_DAYS + 1 }, (_, daysAhead) =>
    getDayWindow(now, timeZone, daysAhead),
  );
}

export function toBookingReminder(booking: DueBooking, window: ReminderWindow): Reminder {
  const start = toZonedDateTime(booking.start, window.timeZone);
  const serviceNames = booking.services.map(({ name }) => name).join(', ');
  return {
    type: 'booking_reminder',
    customerId: booking.customerId,
    businessId: booking.businessId,
    bookingId: booking.id,
    subjectId: booking.id,
    dueDate: window.dueDate,
    title: `Your booking at ${booking.businessName}`,
    body: `${serviceNames} on ${start.toFormat("cccc, LLLL d 'at' h:mm a", LOCALE)}.`,
  };
}

function describeCardContents({ count, rewardCount }: DueCard): string {
  const rewards = rewardCount === 1 ? 'your Treat' : `your ${rewardCount} Treats`;
  const visits = count === 1 ? 'your visit' : `your ${count} visits`;
  if (rewardCount === 0) return visits;
  return count === 0 ? rewards : `${rewards} and ${visits}`;
}

export function toCardReminder(card: DueCard, window: ReminderWindow): Reminder {
  const lastDay = toZonedDateTime(window.start, window.timeZone).toFormat('LLLL d', LOCALE);
  return {
    type: 'card_expiry',
    customerId: card.customerId,
    businessId: card.businessId,
    subjectId: card.businessId,
    dueDate: window.dueDate,
    title: `Your ${card.businessName} card expires soon`,
    body: `Visit by ${lastDay} to keep ${describeCardContents(card)}.`,
  };
}
