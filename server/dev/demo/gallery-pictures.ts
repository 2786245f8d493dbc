import sharp from 'sharp';

/** `#RRGGBB` colours, from dark to light. */
export type Palette = [string, string, string, string];

/** Returns the distance from a point to the shape's edge, negative inside. The picture is 1.5 by 1. */
type Shape = (x: number, y: number) => number;
type Layer = [shape: Shape, colorIndex: 0 | 1 | 2 | 3, opacity: number];

const WIDTH_PIXELS = 1200;
const HEIGHT_PIXELS = 800;
const CHANNEL_COUNT = 3;

const coverPicture: Shape = () => -1;

function createCircle(centerX: number, centerY: number, radius: number): Shape {
  return (x, y) => Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2) - radius;
}

function createArch(centerX: number, centerY: number, radius: number): Shape {
  const circle = createCircle(centerX, centerY, radius);
  return (x, y) => circle(x, Math.min(y, centerY));
}

function createWave(baseY: number, amplitude: number, phase: number): Shape {
  return (x, y) => baseY + amplitude * Math.sin(x * 3.6 + phase) - y;
}

const COMPOSITIONS: Layer[][] = [
  [
    [coverPicture, 0, 1],
    [createArch(0.3, 0.52, 0.17), 1, 1],
    [createArch(0.75, 0.42, 0.22), 2, 0.9],
    [createArch(1.2, 0.52, 0.17), 1, 1],
    [createCircle(0.75, 0.44, 0.1), 3, 1],
    [createWave(0.86, 0, 0), 0, 0.55],
  ],
  [
    [coverPicture, 2, 1],
    [createCircle(1.05, 0.36, 0.17), 3, 1],
    [createWave(0.52, 0.06, 0.4), 1, 0.55],
    [createWave(0.67, 0.05, 2.4), 1, 1],
    [createWave(0.83, 0.04, 4.6), 0, 1],
  ],
  [
    [coverPicture, 1, 1],
    [createCircle(0.25, 0.95, 0.62), 0, 0.8],
    [createCircle(1.2, 0.2, 0.5), 2, 0.55],
    [createCircle(0.78, 0.52, 0.2), 3, 0.95],
    [createCircle(1.22, 0.8, 0.06), 2, 1],
  ],
];

function blendLayer(
  pixels: Uint8ClampedArray,
  [shape, colorIndex, opacity]: Layer,
  palette: Palette,
): void {
  const color = Buffer.from(palette[colorIndex].slice(1), 'hex');
  for (let row = 0; row < HEIGHT_PIXELS; row++) {
    for (let column = 0; column < WIDTH_PIXELS; column++) {
      const distancePixels = shape(column / HEIGHT_PIXELS, row / HEIGHT_PIXELS) * HEIGHT_PIXELS;
      const alpha = opacity * Math.min(0.5 - distancePixels, 1);
      if (alpha <= 0) continue;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const index = (row * WIDTH_PIXELS + column) * CHANNEL_COUNT + channel;
        pixels[index] = (pixels[index] ?? 0) * (1 - alpha) + (color[channel] ?? 0) * alpha;
      }
    }
  }
}

/**
 * Draws abstract PNG pictures, starting with a different composition for each `variantIndex`. They
 * are raw pixels because `encode-photo.ts` disables sharp's SVG decoder in this process.
 */
export function drawGalleryPictures(palette: Palette, variantIndex: number): Promise<Buffer[]> {
  const firstIndex = variantIndex % COMPOSITIONS.length;
  const compositions = [...COMPOSITIONS.slice(firstIndex), ...COMPOSITIONS.slice(0, firstIndex)];
  return Promise.all(
    compositions.map((layers) => {
      const pixels = new Uint8ClampedArray(WIDTH_PIXELS * HEIGHT_PIXELS * CHANNEL_COUNT);
      for (const layer of layers) blendLayer(pixels, layer, palette);
      const raw = { width: WIDTH_PIXELS, height: HEIGHT_PIXELS, channels: CHANNEL_COUNT } as const;
      return sharp(pixels, { raw }).png().toBuffer();
    }),
  );
}
