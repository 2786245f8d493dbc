import { readFileSync } from 'node:fs';
import createTileIndex from 'geojson-vt';
import { feature } from 'topojson-client';
import { TILE_BUFFER, TILE_SIZE, TILE_ZOOM } from '@/components/map/tileGrid';

type Position = [number, number];

interface LayerSource {
  modulePath: string;
  objectName: string;
  isPolygon: boolean;
  /** Rounds the corners of data that is coarser than the map's scale. */
  smoothingPassCount: number;
}

const TOLERANCE_UNITS = 0.4;

function readRings({ modulePath, objectName }: LayerSource): Position[][] {
  const topology = JSON.parse(readFileSync(require.resolve(modulePath), 'utf8'));
  return feature(topology, objectName).features.flatMap(({ geometry }) => {
    if (!geometry) return [];
    if (geometry.type === 'LineString') return [geometry.coordinates];
    return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : geometry.coordinates;
  });
}

/** Lets longitudes run past ±180°, so that no segment crosses the whole map. */
function unwrapRing(ring: Position[]): Position[] {
  let previousLng = ring[0]?.[0] ?? 0;
  return ring.map(([lng, lat]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
}

/** Antarctica's unwrapped ring ends 360° from its start, and is closed through the pole. */
function closeRing(ring: Position[]): Position[] {
  const [first, last] = [ring[0], ring.at(-1)];
  if (!first || !last || Math.abs(first[0] - last[0]) < 180) return ring;
  return [...ring, [last[0], -90], [first[0], -90], first];
}

/** One pass of Chaikin's corner cutting, which keeps both ends in place. */
function smoothRing(ring: Position[]): Position[] {
  const cutPoints = ring.flatMap(([x, y], index): Position[] => {
    const next = ring[index + 1];
    if (!next) return [[x, y]];
    return [0.25, 0.75].map((ratio) => [x + (next[0] - x) * ratio, y + (next[1] - y) * ratio]);
  });
  return [...ring.slice(0, 1), ...cutPoints];
}

/** Relative commands take about half the bytes of absolute ones. */
function formatPath(ring: Position[], isPolygon: boolean): string {
  const offsets = ring
    .flatMap(([x, y], index) => {
      const [previousX, previousY] = ring[index - 1] ?? [x, y];
      return x === previousX && y === previousY ? [] : [x - previousX, y - previousY];
    })
    .join(' ');
  if (offsets === '') return '';
  return `M${ring[0]?.join(' ')}l${offsets}${isPolygon ? 'z' : ''}`.replaceAll(' -', '-');
}

/** Returns the function that gives a tile's SVG path. Holes rely on the even-odd fill rule. */
export function createLayer(source: LayerSource): (column: number, row: number) => string {
  const features = readRings(source).map((sourceRing) => {
    let ring = unwrapRing(sourceRing);
    for (let pass = 0; pass < source.smoothingPassCount; pass++) ring = smoothRing(ring);
    const geometry = source.isPolygon
      ? { type: 'Polygon', coordinates: [closeRing(ring)] }
      : { type: 'LineString', coordinates: ring };
    return { type: 'Feature', geometry };
  });
  const tileIndex = createTileIndex(
    { type: 'FeatureCollection', features },
    { maxZoom: TILE_ZOOM + 1, extent: TILE_SIZE, buffer: TILE_BUFFER, tolerance: TOLERANCE_UNITS },
  );

  return (column, row) =>
    (tileIndex.getTile(TILE_ZOOM, column, row)?.features ?? [])
      .flatMap(({ geometry }) => geometry)
      .map((ring) => formatPath(ring, source.isPolygon))
      .join('');
}
