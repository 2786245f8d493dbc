import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const SIZE = 1024;
const STAMP_COUNT = 10;
const GOLD = '#F7C548';

/** The mark: ten stamps in a ring around the reward, a four-pointed star. */
function drawMark(scale: number, starColor: string): string {
  const stamps = Array.from(
    { length: STAMP_COUNT },
    (_, index) =>
      `<circle cy="-296" r="56" fill="#FFFFFF" transform="rotate(${(index * 360) / STAMP_COUNT})"/>`,
  );
  const star = `<path d="M0-168Q26-26 168 0Q26 26 0 168Q-26 26-168 0Q-26-26 0-168Z" fill="${starColor}" stroke="${starColor}" stroke-width="20" stroke-linejoin="round"/>`;
  return `<g transform="translate(${SIZE / 2} ${SIZE / 2}) scale(${scale})">${stamps.join('')}${star}</g>`;
}

const BACKGROUND = `<linearGradient id="brand" x2="1" y2="1"><stop stop-color="#4A40C4"/><stop offset="1" stop-color="#221C6B"/></linearGradient>
  <rect width="${SIZE}" height="${SIZE}" fill="url(#brand)"/>`;

// Android masks adaptive and splash icons to about the inner two thirds, but not a notification icon.
const IMAGES = {
  'icon.png': BACKGROUND + drawMark(1, GOLD),
  'adaptive-icon.png': drawMark(0.74, GOLD),
  'monochrome-icon.png': drawMark(0.74, '#FFFFFF'),
  'splash-icon.png': drawMark(0.9, GOLD),
  'notification-icon.png': drawMark(1.35, '#FFFFFF'),
};

for (const [fileName, content] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${content}</svg>`;
  writeFileSync(`assets/images/${fileName}`, new Resvg(svg).render().asPng());
}
