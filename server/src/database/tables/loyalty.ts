import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgSequence,
  pgTable,
  primaryKey,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { CARD_STATUSES, type CardSnapshot, PAY_OUTCOMES } from '../../cards/loyalty-rules.js';
import { createdAtColumn, INSTANT, requestHashColumn } from '../columns.js';
import { bookings, bookingStatus } from './bookings.js';
import { businessIdColumn, type ServiceSnapshot } from './businesses.js';
import { contacts, customerIdColumn } from './clients.js';
import { staffMembers } from './staff.js';
import { users } from './users.js';

/** `expired` is not stored: a pending charge is expired once `expiresAt` has passed. */
export const chargeStatus = pgEnum('charge_status', ['pending', 'paid', 'cancelled', 'voided']);
export const payOutcome = pgEnum('pay_outcome', PAY_OUTCOMES);
export const cardStatus = pgEnum('card_status', CARD_STATUSES);
export const rewardStatus = pgEnum('reward_status', ['available', 'redeemed', 'expired', 'voided']);

export const paymentNumbers = pgSequence('payment_numbers');

export const charges = pgTable(
  'charges',
  {
    id: uuid().primaryKey(),
    ...businessIdColumn,
    /** The member who served. */
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    enteredByStaffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    services: jsonb().$type<ServiceSnapshot[]>().notNull(),
    /** A fixed-size stand-in for `services`, which can be too long for an index entry. */
    servicesHash: uuid()
      .notNull()
      .generatedAlwaysAs(sql`md5(services::text)::uuid`),
    subtotalCents: integer().notNull(),
    discountCents: integer().notNull(),
    amountCents: integer().notNull(),
    rewardId: uuid().references((): AnyPgColumn => rewards.id),
    bookingId: uuid().references(() => bookings.id),
    /** The booking's status before payment, which voiding restores. */
    bookingStatusBefore: bookingStatus(),
    status: chargeStatus().notNull(),
    /** The payer. While pending, the only customer who may pay, or null for anyone. */
    customerId: uuid().references(() => users.id),
    contactId: uuid().references(() => contacts.id),
    outcome: payOutcome(),
    /** The payer's card before payment, which voiding restores. */
    cardBefore: jsonb().$type<CardSnapshot>(),
    /** The payer's card after payment, which a repeated payment returns. */
    cardAfter: jsonb().$type<CardSnapshot>(),
    ...requestHashColumn,
    ...createdAtColumn,
    expiresAt: timestamp(INSTANT).notNull(),
    paidAt: timestamp(INSTANT),
    /** Orders a customer's payments that have the same `paidAt`. */
    paymentNumber: bigint({ mode: 'number' }),
    voidedAt: timestamp(INSTANT),
    voidedByStaffId: uuid().references(() => staffMembers.id),
  },
  (table) => [
    check(
      'charges_amount',
      sql`amount_cents = subtotal_cents - discount_cents AND amount_cents >= 0`,
    ),
    // The trailing columns let sales totals use an index-only scan.
    index('charges_sales_index')
      .on(
        table.businessId,
        table.paidAt,
        table.status,
        table.staffId,
        table.servicesHash,
        table.amountCents,
        table.discountCents,
      )
      .where(sql`paid_at IS NOT NULL`),
    index()
      .on(table.businessId, table.createdAt)
      .where(sql`status = 'pending'`),
    index().on(table.customerId, table.businessId, table.paidAt),
    index()
      .on(table.contactId, table.paidAt)
      .where(sql`contact_id IS NOT NULL`),
    uniqueIndex()
      .on(table.bookingId)
      .where(sql`booking_id IS NOT NULL AND status IN ('pending', 'paid')`),
    uniqueIndex()
      .on(table.rewardId)
      .where(sql`reward_id IS NOT NULL AND status IN ('pending', 'paid')`),
  ],
);

export const visits = pgTable(
  'visits',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...businessIdColumn,
    ...customerIdColumn,
    chargeId: uuid()
      .notNull()
      .references(() => charges.id),
    amountCents: integer().notNull(),
    localDate: date().notNull(),
    counted: boolean().notNull(),
    ...createdAtColumn,
  },
  (table) => [
    uniqueIndex().on(table.chargeId),
    uniqueIndex()
      .on(table.businessId, table.customerId, table.localDate)
      .where(sql`counted`),
  ],
);

export const cards = pgTable(
  'cards',
  {
    ...businessIdColumn,
    ...customerIdColumn,
    count: integer().notNull(),
    countedTotalCents: integer().notNull(),
    lastVisitAt: timestamp(INSTANT).notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
    status: cardStatus().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.customerId, table.businessId] }),
    check('cards_count', sql`count BETWEEN 0 AND 9`),
    index().on(table.businessId),
    index()
      .on(table.expiresAt)
      .where(sql`status = 'active'`),
  ],
);

export const rewards = pgTable(
  'rewards',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...businessIdColumn,
    ...customerIdColumn,
    capCents: integer().notNull(),
    status: rewardStatus().notNull(),
    earnedByChargeId: uuid()
      .notNull()
      .references(() => charges.id),
    earnedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    uniqueIndex().on(table.earnedByChargeId),
    index().on(table.customerId, table.businessId),
    index()
      .on(table.businessId, table.earnedAt, table.id)
      .where(sql`status = 'available'`),
  ],
);

export type ChargeRow = typeof charges.$inferSelect;
export type RewardRow = typeof rewards.$inferSelect;
