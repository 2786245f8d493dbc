export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METERS = 6_371_009;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const INCOMPLETE_COORDINATES_ISSUE = {
  path: ['lat'],
  message: 'lat and lng must be given together',
};

export function hasCompleteCoordinates({ lat, lng }: Partial<Coordinates>): boolean {
  return (lat === undefined) === (lng === undefined);
}

export function findCoordinates({ lat, lng }: Partial<Coordinates>): Coordinates | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

function calculateHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** The great-circle distance, rounded to whole meters. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const longitudeScale =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine =
    calculateHaversine(to.lat - from.lat) + longitudeScale * calculateHaversine(to.lng - from.lng);
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1))));
}
