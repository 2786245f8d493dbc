import { readFileSync } from 'node:fs';
import { runWithClient } from '../src/database/migrate-database.js';
import { encodePhoto, GALLERY_DIMENSIONS } from '../src/photos/encode-photo.js';
import { drawGalleryPictures } from './demo/gallery-pictures.js';

/** Loads 1,000 businesses with cover photos. One has 12 members, a full agenda and 10,000 clients. */
export async function loadAppBenchmarkData(databaseUrl: string): Promise<void> {
  const [picture] = await drawGalleryPictures(['#221C6B', '#3B32A8', '#8F87F0', '#F7C548'], 0);
  if (!picture) throw new Error('drawGalleryPictures must return at least one picture');
  const { thumbnail } = await encodePhoto(picture, GALLERY_DIMENSIONS);

  await runWithClient(databaseUrl, async (client) => {
    await client.query('CREATE TEMPORARY TABLE cover AS SELECT $1::bytea AS thumbnail', [
      thumbnail,
    ]);
    await client.query(readFileSync('dev/app-benchmark-data.sql', 'utf8'));
  });
}
