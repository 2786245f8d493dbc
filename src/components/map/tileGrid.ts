import type { Coordinates } from '@/device/device';
import { clampNumber } from '@/utils/numbers';

/**
 * The map has one scale, that of zoom 9 on web maps, and one unit is one point on the screen.
 * Run `npm run map:generate` after changing a constant in this file.
 */
export const TILE_ZOOM = 5;
export const TILE_SIZE = 4096;
/** Tiles overlap by half of the largest view, so that one tile covers the view around any pin. */
export const TILE_BUFFER = 256;
export const TILES_PER_AXIS = 2 ** TILE_ZOOM;
export const WORLD_SIZE = TILES_PER_AXIS * TILE_SIZE;

const TILES_PER_FILE_AXIS = 4;
const MAX_LATITUDE = 85;
const EQUATOR_METERS = 40_075_017;

export interface Point {
  x: number;
  y: number;
}

/** `radius` is that of the built-up area. A town that is too near a larger one has no `name`. */
export type Town = [x: number, y: number, radius: number, name?: string];

/** Shapes are SVG paths. Coordinates are relative to the tile's top left corner. */
export interface MapTile {
  land: string;
  lakes: string;
  rivers: string;
  /** The most populous first. */
  towns: Town[];
}

/** The tiles of one asset, by `tileKey`. A tile of open sea is omitted. */
export type TileFile = Record<string, MapTile>;

export interface TileAddress {
  fileName: string;
  tileKey: string;
}

/** Web Mercator. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const radians = (clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return {
    x: (((lng + 180) / 360) % 1) * WORLD_SIZE,
    y: (0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)) * WORLD_SIZE,
  };
}

export function getMetersPerUnit(lat: number): number {
  const radians = (Math.min(MAX_LATITUDE, Math.abs(lat)) * Math.PI) / 180;
  return (EQUATOR_METERS * Math.cos(radians)) / WORLD_SIZE;
}

export function getTileAddress(column: number, row: number): TileAddress {
  return {
    fileName: [column, row].map((index) => Math.floor(index / TILES_PER_FILE_AXIS)).join('_'),
    tileKey: `${column}/${row}`,
  };
}

/** Returns the tile that contains `coordinates`, and their position in it. */
export function locatePin(coordinates: Coordinates): TileAddress & { center: Point } {
  const { x, y } = projectCoordinates(coordinates);
  return {
    ...getTileAddress(Math.floor(x / TILE_SIZE), Math.floor(y / TILE_SIZE)),
    center: { x: x % TILE_SIZE, y: y % TILE_SIZE },
  };
}
