// Adapts a platform's way of reading a JSON asset to the typed, caching AssetLoader.
import type { AssetLoader, Assets } from './assets';

export function createAssetLoader(parseAsset: (name: string) => unknown): AssetLoader {
  const assetsByName = new Map<string, unknown>();
  return <Name extends keyof Assets>(name: Name): Assets[Name] => {
    if (!assetsByName.has(name)) assetsByName.set(name, parseAsset(name));
    return assetsByName.get(name) as Assets[Name];
  };
}
