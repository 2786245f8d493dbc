import sharp, { type Sharp } from 'sharp';
import { LIMITS } from '../http/limits.js';
import { ProblemError } from '../http/problem.js';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The length of the longest edge in pixels, for each size. */
type PhotoDimensions = Record<PhotoSize, number>;
export const AVATAR_DIMENSIONS: PhotoDimensions = { full: 512, thumbnail: 192 };
export const GALLERY_DIMENSIONS: PhotoDimensions = { full: 1600, thumbnail: 720 };

/** On a scale of 0 to 6. Higher efforts take much longer for slightly smaller files. */
const WEBP_EFFORT = 2;

// Uploads are untrusted, so only the decoders of photo formats are enabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

// No upload is read twice, so libvips's operation cache would only retain its buffers.
sharp.cache(false);
// sharp otherwise uses a thread per core when MALLOC_ARENA_MAX is set, each with its own buffers.
sharp.concurrency(1);

let latestEncoding: Promise<unknown> = Promise.resolve();

function resizeToWebp(image: Sharp, edgePixels: number): Promise<Buffer> {
  return image
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .webp({ effort: WEBP_EFFORT })
    .toBuffer();
}

async function encodeSizes(
  upload: Buffer,
  dimensions: PhotoDimensions,
): Promise<Record<PhotoSize, Buffer>> {
  try {
    const full = await resizeToWebp(
      sharp(upload, { limitInputPixels: LIMITS.photoPixels, autoOrient: true }),
      dimensions.full,
    );
    return { full, thumbnail: await resizeToWebp(sharp(full), dimensions.thumbnail) };
  } catch {
    throw new ProblemError(
      'photo_invalid',
      `file must be a JPEG, PNG or WebP image of at most ${LIMITS.photoPixels} pixels`,
    );
  }
}

/**
 * Re-encodes an upload upright and without metadata. Uploads wait for each other, so that peak
 * memory is that of one photo however many arrive at once.
 */
export function encodePhoto(
  upload: Buffer,
  dimensions: PhotoDimensions,
): Promise<Record<PhotoSize, Buffer>> {
  const encoding = latestEncoding.then(() => encodeSizes(upload, dimensions));
  latestEncoding = encoding.then(
    () => undefined,
    () => undefined,
  );
  return encoding;
}
