import { Injectable } from '@nestjs/common';
import {
  and,
  between,
  eq,
  gt,
  isNull,
  notExists,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { isScheduledBooking } from '../bookings/booking-conditions.js';
import { Database } from '../database/database.js';
import { type BookingRow, bookings } from '../database/tables/bookings.js';
import { businesses } from '../database/tables/businesses.js';
import { cards } from '../database/tables/loyalty.js';
import { sentReminders } from '../database/tables/notifications.js';
import { users } from '../database/tables/users.js';

/** One local day of the businesses in one time zone. Both ends are inclusive. */
export interface ReminderWindow {
  timeZone: string;
  dueDate: string;
  start: Date;
  end: Date;
}

interface Recipient {
  customerId: string;
  businessId: string;
  businessName: string;
}

export type DueBooking = Recipient & Pick<BookingRow, 'id' | 'start' | 'services'>;
export type DueCard = Recipient & { count: number; rewardCount: number };
type SentReminder = typeof sentReminders.$inferSelect;

const recipientColumns = {
  customerId: users.id,
  businessId: businesses.id,
  businessName: businesses.name,
};

const rewardCount = sql<number>`(SELECT count(*)::integer FROM rewards
  WHERE rewards.customer_id = cards.customer_id AND rewards.business_id = cards.business_id
    AND rewards.status = 'available')`;

/**
 * The row locks of the `lockDue` methods exclude a concurrent cancellation, payment or account
 * deletion. They skip rows that are locked already, which the next run picks up.
 */
@Injectable()
export class RemindersRepository {
  constructor(private readonly database: Database) {}

  async listTimeZones(): Promise<string[]> {
    const rows = await this.database
      .selectDistinct({ timeZone: businesses.timeZone })
      .from(businesses)
      .where(isNull(businesses.closedAt));
    return rows.map(({ timeZone }) => timeZone);
  }

  lockDueBookings(window: ReminderWindow, batchSize: number): Promise<DueBooking[]> {
    return this.database
      .select({
        ...recipientColumns,
        id: bookings.id,
        start: bookings.start,
        services: bookings.services,
      })
      .from(bookings)
      .innerJoin(businesses, eq(businesses.id, bookings.businessId))
      .innerJoin(users, eq(users.id, bookings.customerId))
      .where(
        and(
          between(bookings.start, window.start, window.end),
          isScheduledBooking,
          this.needsReminder(bookings.id, window),
        ),
      )
      .limit(batchSize)
      .for('no key update', { of: [users, bookings], skipLocked: true });
  }

  lockDueCards(window: ReminderWindow, batchSize: number): Promise<DueCard[]> {
    return this.database
      .select({ ...recipientColumns, count: cards.count, rewardCount })
      .from(cards)
      .innerJoin(businesses, eq(businesses.id, cards.businessId))
      .innerJoin(users, eq(users.id, cards.customerId))
      .where(
        and(
          between(cards.expiresAt, window.start, window.end),
          eq(cards.status, 'active'),
          or(gt(cards.count, 0), gt(rewardCount, 0)),
          this.needsReminder(cards.businessId, window),
        ),
      )
      .limit(batchSize)
      .for('no key update', { of: [users, cards], skipLocked: true });
  }

  /** Records the reminders as sent, and returns those that no other run has recorded. */
  async claimReminders<Reminder extends SentReminder>(reminders: Reminder[]): Promise<Reminder[]> {
    if (reminders.length === 0) return [];
    const claimedRows = await this.database
      .insert(sentReminders)
      .values(
        reminders.map(({ customerId, subjectId, dueDate }) => ({ customerId, subjectId, dueDate })),
      )
      .onConflictDoNothing()
      .returning();
    return reminders.filter(({ customerId, subjectId }) =>
      claimedRows.some((row) => row.customerId === customerId && row.subjectId === subjectId),
    );
  }

  private needsReminder(subjectId: SQLWrapper, window: ReminderWindow): SQL | undefined {
    const sentReminder = this.database
      .select({ subjectId: sentReminders.subjectId })
      .from(sentReminders)
      .where(
        and(
          eq(sentReminders.customerId, users.id),
          eq(sentReminders.subjectId, subjectId),
          eq(sentReminders.dueDate, window.dueDate),
        ),
      );
    return and(
      eq(businesses.timeZone, window.timeZone),
      isNull(businesses.closedAt),
      eq(users.remindersEnabled, true),
      isNull(users.deletedAt),
      notExists(sentReminder),
    );
  }
}
