import sharp from 'sharp';

export function createJpegImage(width = 16, height = 16) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg({
    optimiseCoding: false,
  });
}

export const PHOTO = await createJpegImage().toBuffer();
