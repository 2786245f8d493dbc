import { sql } from 'drizzle-orm';

/** Selects the photo ids of each row of `businesses`, cover first. */
export const photoIdsColumn = sql<string[]>`ARRAY(
  SELECT photo_id FROM business_photos
  WHERE business_photos.business_id = businesses.id ORDER BY business_photos.position)`;
