import { sql } from 'drizzle-orm';
import { businessLabelColumns } from '../businesses/businesses.repository.js';
import { storedCardColumns } from '../cards/cards.repository.js';
import type { CardSnapshot } from '../cards/loyalty-rules.js';
import { buildJsonObject, toEpochMs } from '../database/query-helpers.js';
import { businesses, type BusinessRow } from '../database/tables/businesses.js';
import { timeOff } from '../database/tables/time-off.js';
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
  card: CardSnapshot | null;
}

const customerId = sql.placeholder('customerId');

const cardJson = buildJsonObject<CardSnapshot>({
  ...storedCardColumns.state,
  rewards: storedCardColumns.rewards,
});

/** Selects a `SummaryRow` from `businesses`, for the `customerId` and `now` placeholders. */
export const summaryColumns = {
  ...businessLabelColumns,
  address: businesses.address,
  lat: businesses.lat,
  lng: businesses.lng,
  timeZone: businesses.timeZone,
  hours: businesses.hours,
  ratingAvg: businesses.ratingAvg,
  ratingCount: businesses.ratingCount,
  closures: sql<SummaryRow['closures']>`to_json(ARRAY(
    SELECT ARRAY[${toEpochMs(timeOff.start)}, ${toEpochMs(timeOff.end)}] FROM time_off
    WHERE time_off.business_id = businesses.id AND time_off.staff_id IS NULL
      AND time_off.end_at > ${sql.placeholder('now')}))`,
  coverPhotoId: sql<string | null>`(
    SELECT photo_id FROM business_photos
    WHERE business_photos.business_id = businesses.id ORDER BY business_photos.position LIMIT 1)`,
  isFavourite: sql<boolean>`EXISTS (
    SELECT FROM favourites
    WHERE favourites.customer_id = ${customerId} AND favourites.business_id = businesses.id)`,
  card: sql<CardSnapshot | null>`(
    SELECT ${cardJson} FROM cards
    WHERE cards.customer_id = ${customerId} AND cards.business_id = businesses.id)`,
};
