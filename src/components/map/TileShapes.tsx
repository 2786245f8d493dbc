import type { ReactElement } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '@/design-system';
import type { Size } from './mapLabels';
import { type MapTile, type Point, TILE_BUFFER, TILE_SIZE } from './tileGrid';

const [TILE_MIN, TILE_MAX] = [-2 * TILE_BUFFER, TILE_SIZE + 2 * TILE_BUFFER];
/** With the even-odd rule, this outline and the land's together enclose the sea. */
const TILE_OUTLINE = `M${TILE_MIN} ${TILE_MIN}H${TILE_MAX}V${TILE_MAX}H${TILE_MIN}z`;
/** A built-up area fades out over this multiple of its radius. */
const TOWN_FADE_RATIO = 1.4;

interface TileShapesProps {
  tile: MapTile;
  center: Point;
  view: Size;
}

/** Draws water over the built-up areas, which keeps them on land. The parent is the land's colour. */
export function TileShapes({ tile, center, view }: TileShapesProps): ReactElement {
  const { colors } = useTheme();
  const visibleTowns = tile.towns.filter(
    ([x, y, radius]) =>
      Math.abs(x - center.x) < view.width / 2 + radius * TOWN_FADE_RATIO &&
      Math.abs(y - center.y) < view.height / 2 + radius * TOWN_FADE_RATIO,
  );
  const viewBox = [center.x - view.width / 2, center.y - view.height / 2, view.width, view.height];

  return (
    <Svg {...view} viewBox={viewBox.join(' ')}>
      <Defs>
        <RadialGradient id="town">
          <Stop offset={0.55} stopColor={colors.mapTown} stopOpacity={0.9} />
          <Stop offset={1} stopColor={colors.mapTown} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {visibleTowns.map(([x, y, radius], index) => (
        <Circle key={index} cx={x} cy={y} r={radius * TOWN_FADE_RATIO} fill="url(#town)" />
      ))}
      <Path
        d={tile.rivers}
        fill="none"
        stroke={colors.mapWater}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Path d={TILE_OUTLINE + tile.land} fillRule="evenodd" fill={colors.mapWater} />
      <Path d={tile.lakes} fillRule="evenodd" fill={colors.mapWater} />
    </Svg>
  );
}
