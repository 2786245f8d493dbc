import { useEffect, useState } from 'react';
import { useDevice } from '@/config/dependencies';
import type { MapTile, TileAddress, TileFile } from './tileGrid';

const OPEN_SEA: MapTile = { land: '', lakes: '', rivers: '', towns: [] };

/** Undefined while the tile loads, and if its file cannot be read. */
export function useMapTile({ fileName, tileKey }: TileAddress): MapTile | undefined {
  const { readMapFile } = useDevice();
  const [loaded, setLoaded] = useState<{ tileKey: string; tile: MapTile }>();

  useEffect(() => {
    let isCurrent = true;
    readMapFile(fileName)
      .then((text) => {
        const tiles: TileFile = text === null ? {} : JSON.parse(text);
        if (isCurrent) setLoaded({ tileKey, tile: tiles[tileKey] ?? OPEN_SEA });
      })
      .catch((error: unknown) => console.warn(`Map file ${fileName} is unreadable`, error));
    return () => {
      isCurrent = false;
    };
  }, [readMapFile, fileName, tileKey]);

  return loaded?.tileKey === tileKey ? loaded.tile : undefined;
}
