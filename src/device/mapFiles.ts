import { Asset } from 'expo-asset';
import { MAP_ASSETS } from './mapAssets';

/**
 * Returns the local URI of a bundled file of map tiles. In a release build `downloadAsync` uses no
 * network: iOS returns the file in the app, and Android copies the raw resource to the cache.
 */
export async function resolveMapFileUri(fileName: string): Promise<string | null> {
  const moduleId = MAP_ASSETS[fileName];
  if (moduleId === undefined) return null;
  return (await Asset.fromModule(moduleId).downloadAsync()).localUri;
}
