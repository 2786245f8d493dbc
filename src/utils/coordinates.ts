import type { Coordinates } from '@/device/device';

export type CoordinatesProblem =
  | 'empty'
  | 'unreadable'
  | 'link_without_coordinates'
  | 'single_number'
  | 'ambiguous'
  | 'latitude_out_of_range'
  | 'longitude_out_of_range';

type ParsedCoordinates =
  | { coordinates: Coordinates; problem?: undefined }
  | { coordinates?: undefined; problem: CoordinatesProblem };

interface Angle {
  degrees: number;
  axis?: keyof Coordinates;
}

const MAX_TEXT_LENGTH = 80;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
/** Decimal degrees, or degrees, minutes and seconds, with an optional hemisphere on either side. */
const ANGLE = new RegExp(
  `^([NSEW])? ?([+-])? ?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)? ?([NSEW])?$`,
);
const LINK_NUMBER = String.raw`(-?\d+\.\d+)`;
/** In order of precision: a place's own position comes before the centre of the view. */
const LINK_PATTERNS = [
  `!3d${LINK_NUMBER}!4d${LINK_NUMBER}`,
  `mlat=${LINK_NUMBER}&mlon=${LINK_NUMBER}`,
  `(?:[?&](?:q|query|ll|coordinate)=|^geo:)${LINK_NUMBER}(?:,|%2C)[+ ]?${LINK_NUMBER}`,
  `@${LINK_NUMBER},${LINK_NUMBER}`,
  `map=\\d+/${LINK_NUMBER}/${LINK_NUMBER}`,
].map((source) => new RegExp(source, 'i'));

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/\b(?:LAT(?:ITUDE)?|LNG|LON(?:G(?:ITUDE)?)?)\b\s*[:=]?|[()[\]]/g, ' ')
    .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseAngle(text: string): Angle | undefined {
  const [match, prefix, sign, degrees, minutes, seconds, suffix] = ANGLE.exec(text.trim()) ?? [];
  if (!match || (prefix && suffix)) return undefined;
  if (parseDecimal(minutes) >= 60 || parseDecimal(seconds) >= 60) return undefined;

  const hemisphere = prefix ?? suffix;
  const magnitude =
    parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return {
    degrees: isNegative ? -magnitude : magnitude,
    axis: hemisphere ? ('NS'.includes(hemisphere) ? 'lat' : 'lng') : undefined,
  };
}

/** A comma can be a decimal mark or the separator, so every separator is tried as the split. */
function listReadings(text: string): Coordinates[] {
  const readings = new Map<string, Coordinates>();
  for (const { index } of text.matchAll(/[,;/ ]/g)) {
    const first = parseAngle(text.slice(0, index));
    const second = parseAngle(text.slice(index + 1));
    if (!first || !second || (first.axis && first.axis === second.axis)) continue;
    const [lat, lng] =
      first.axis === 'lng' || second.axis === 'lat'
        ? [second.degrees, first.degrees]
        : [first.degrees, second.degrees];
    readings.set(`${lat} ${lng}`, { lat, lng });
  }
  return [...readings.values()];
}

function validateRange(coordinates: Coordinates): ParsedCoordinates {
  if (Math.abs(coordinates.lat) > 90) return { problem: 'latitude_out_of_range' };
  if (Math.abs(coordinates.lng) > 180) return { problem: 'longitude_out_of_range' };
  return { coordinates };
}

function parseLink(link: string): ParsedCoordinates {
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
  if (!match) return { problem: 'link_without_coordinates' };
  return validateRange({ lat: Number(match[1]), lng: Number(match[2]) });
}

/** Reads a latitude and longitude as people type them, or as map apps copy and link to them. */
export function parseCoordinates(input: string): ParsedCoordinates {
  if (/https?:\/\/|^\s*geo:/i.test(input)) return parseLink(input.trim());
  const text = normalizeText(input);
  if (text === '') return { problem: 'empty' };
  if (text.length > MAX_TEXT_LENGTH) return { problem: 'unreadable' };
  if (parseAngle(text)) return { problem: 'single_number' };

  const [reading, otherReading] = listReadings(text);
  if (!reading) return { problem: 'unreadable' };
  return otherReading ? { problem: 'ambiguous' } : validateRange(reading);
}

/** "40.7178, -73.9535", to about one metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(5))).join(', ');
}
