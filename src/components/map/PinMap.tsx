import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { createStyles, radius, spacing, Text, useTheme } from '@/design-system';
import type { Coordinates } from '@/device/device';
import { formatCoordinates } from '@/utils/coordinates';
import { layOutLabels, PIN_SIZE } from './mapLabels';
import { locatePin, TILE_BUFFER } from './tileGrid';
import { TileShapes } from './TileShapes';
import { useMapTile } from './useMapTile';

const MAP_HEIGHT = 180;
const MAX_VIEW_SIZE = 2 * TILE_BUFFER;
const HALO_SIZE = 28;
const PIN_PATH = 'M16 41C12 34 2 26 2 16a14 14 0 0 1 28 0c0 10-10 18-14 25z';

interface PinMapProps extends Coordinates {
  height?: number;
}

/** A view-only, town-level map with a pin at its centre. It uses bundled tiles and no network. */
export const PinMap = memo(function PinMap({
  lat,
  lng,
  height = MAP_HEIGHT,
}: PinMapProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(MAX_VIEW_SIZE);
  const { center, ...tileAddress } = locatePin({ lat, lng });
  const tile = useMapTile(tileAddress);

  const scale = Math.max(1, width / MAX_VIEW_SIZE, height / MAX_VIEW_SIZE);
  const view = { width: width / scale, height: height / scale };
  const labels = layOutLabels(tile?.towns ?? [], center, view);

  return (
    <View
      accessible
      role="img"
      aria-label={labels[0] ? `Map with a pin near ${labels[0].name}` : 'Map with a pin'}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || MAX_VIEW_SIZE)}
      style={[styles.map, { height }]}
    >
      <View style={[styles.view, view, { transform: [{ scale }] }]}>
        {tile && <TileShapes tile={tile} center={center} view={view} />}
        <View style={styles.origin}>
          <View style={styles.halo} />
          {labels.map(({ name, x, y, ...size }, index) => (
            <Text
              key={index}
              variant={index === 0 ? 'labelStrong' : 'caption'}
              color={index === 0 ? 'text' : 'mapLabel'}
              align="center"
              allowFontScaling={false}
              numberOfLines={1}
              style={[
                styles.label,
                { left: x - size.width, top: y - size.height / 2, width: 2 * size.width },
              ]}
            >
              {name}
            </Text>
          ))}
          <Svg {...PIN_SIZE} style={styles.pin}>
            <Path
              d={PIN_PATH}
              fill={colors.accent}
              stroke={colors.surface}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <Circle cx={16} cy={16} r={5.5} fill={colors.onAccent} />
          </Svg>
        </View>
      </View>
      {tile && labels.length === 0 && (
        <Text variant="caption" color="mapLabel" allowFontScaling={false} style={styles.position}>
          {formatCoordinates({ lat, lng })}
        </Text>
      )}
      <Text variant="caption" color="mapLabel" allowFontScaling={false} style={styles.credit}>
        Natural Earth · © GeoNames, CC BY
      </Text>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  map: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mapLand,
  },
  view: { position: 'absolute' },
  origin: { position: 'absolute', left: '50%', top: '50%' },
  label: { position: 'absolute', maxWidth: MAX_VIEW_SIZE },
  halo: {
    position: 'absolute',
    left: -HALO_SIZE / 2,
    top: -HALO_SIZE / 2,
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    opacity: 0.2,
    transform: [{ scaleY: 0.5 }],
  },
  pin: { position: 'absolute', left: -PIN_SIZE.width / 2, top: -PIN_SIZE.height },
  position: { position: 'absolute', left: spacing.md, top: spacing.sm },
  credit: { position: 'absolute', right: spacing.md, bottom: spacing.xs, fontSize: 10 },
}));
