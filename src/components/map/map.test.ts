import { readFileSync } from 'node:fs';
import { layOutLabels } from './mapLabels';
import { locatePin, type TileFile, type Town } from './tileGrid';

const VIEW = { width: 354, height: 180 };
const ORIGIN = { x: 0, y: 0 };

function listLabelNames(lat: number, lng: number) {
  const { fileName, tileKey, center } = locatePin({ lat, lng });
  const tiles: TileFile = JSON.parse(readFileSync(`assets/map/tiles/${fileName}.tiles`, 'utf8'));
  return layOutLabels(tiles[tileKey]?.towns ?? [], center, VIEW).map(({ name }) => name);
}

it.each([
  ['Madrid', 40.4168, -3.7038],
  ['Tokyo', 35.6595, 139.7005],
  ['Suva', -18.1416, 178.4419],
])('labels %s first in the bundled tiles', (expectedName, lat, lng) => {
  expect(listLabelNames(lat, lng)[0]).toBe(expectedName);
});

it('uses one tile for both sides of the antimeridian', () => {
  expect(locatePin({ lat: -16.8, lng: 180 })).toEqual(locatePin({ lat: -16.8, lng: -180 }));
});

it('keeps a pole inside the tile grid', () => {
  expect(locatePin({ lat: -90, lng: 0 }).tileKey).toBe('16/31');
});

it('drops the label of the smaller of two colliding towns', () => {
  const towns: Town[] = [
    [100, 20, 9, 'Larger'],
    [110, 25, 2, 'Smaller'],
  ];

  expect(layOutLabels(towns, ORIGIN, VIEW).map(({ name }) => name)).toEqual(['Larger']);
});

it('moves a label that the pin would hide below it', () => {
  expect(layOutLabels([[3, -5, 9, 'Madrid']], ORIGIN, VIEW)).toMatchObject([{ x: 3, y: 17 }]);
});
