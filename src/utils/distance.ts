import type { Coordinates } from '@/device/device';
import { formatNumber } from './numbers';

const METERS_PER_DEGREE = 111_195;
const DISTANCE_UNITS = { km: 1000, mi: 1609.344 };
const MIN_DISPLAYED_DISTANCE = 0.1;

export type DistanceUnit = keyof typeof DISTANCE_UNITS;

/** An equirectangular approximation, which is accurate only for nearby points. */
export function estimateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale) * METERS_PER_DEGREE;
}

/** "0.2 mi", "12 km" or "< 0.1 mi" */
export function formatDistance(distanceMeters: number, unit: DistanceUnit): string {
  const distance = distanceMeters / DISTANCE_UNITS[unit];
  if (distance < MIN_DISPLAYED_DISTANCE) return `< ${MIN_DISPLAYED_DISTANCE} ${unit}`;
  const tenthCount = Math.round(distance * 10);
  if (tenthCount < 100) return `${(tenthCount / 10).toFixed(1)} ${unit}`;
  return `${formatNumber(Math.round(distance))} ${unit}`;
}
