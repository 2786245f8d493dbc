import { and, eq, sql } from 'drizzle-orm';
import { businessLabelColumns } from '../businesses/businesses.repository.js';
import type { StoredCard } from '../cards/card-mappers.js';
import { storedCardColumns } from '../cards/cards.repository.js';
import { businesses, type BusinessRow } from '../database/tables/businesses.js';
import { cards } from '../database/tables/loyalty.js';
import { timeOff } from '../database/tables/time-off.js';
import { aggregateRanges } from '../slots/calendar.repository.js';
import type { OpeningSchedule } from './open-status.js';

export interface SummaryRow
  extends
    OpeningSchedule,
    Pick<
      BusinessRow,
      'id' | 'name' | 'category' | 'address' | 'lat' | 'lng' | 'ratingAvg' | 'ratingCount'
    > {
  coverPhotoId: string | null;
  isFavourite: boolean;
  cardState: StoredCard['state'] | null;
  cardRewards: StoredCard['rewards'];
}

const customerId = sql.placeholder('customerId');

export const isCallersCard = and(
  eq(cards.businessId, businesses.id),
  eq(cards.customerId, customerId),
);

/**
 * Selects a `SummaryRow` from `businesses` left-joined with `cards` on `isCallersCard`, for the
 * `customerId` and `now` placeholders.
 */
export const summaryColumns = {
  ...businessLabelColumns,
  address: businesses.address,
  lat: businesses.lat,
  lng: businesses.lng,
  timeZone: businesses.timeZone,
  hours: businesses.hours,
  ratingAvg: businesses.ratingAvg,
  ratingCount: businesses.ratingCount,
  closures: sql<SummaryRow['closures']>`(
    SELECT coalesce(${aggregateRanges(timeOff)}, '[]') FROM time_off
    WHERE time_off.business_id = businesses.id AND time_off.staff_id IS NULL
      AND time_off.end_at > ${sql.placeholder('now')})`,
  coverPhotoId: sql<string | null>`(
    SELECT photo_id FROM business_photos
    WHERE business_photos.business_id = businesses.id ORDER BY business_photos.position LIMIT 1)`,
  isFavourite: sql<boolean>`EXISTS (
    SELECT FROM favourites
    WHERE favourites.customer_id = ${customerId} AND favourites.business_id = businesses.id)`,
  cardState: storedCardColumns.state,
  cardRewards: storedCardColumns.rewards,
};
