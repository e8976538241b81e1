// The built content in a browser. AssetLoader is synchronous, so every file is fetched first.
// As on the phone, a file is parsed on its first use.
import { createAssetLoader } from '../../src/data/assetLoader';
import type { AssetLoader } from '../../src/data/assets';

async function fetchFile(fileName: string): Promise<Response> {
  const response = await fetch(`/generated/${fileName}`);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  return response;
}

export async function fetchAssets(): Promise<AssetLoader> {
  const names = (await (await fetchFile('names.json')).json()) as string[];
  const files = await Promise.all(
    names.map(async name => [name, await (await fetchFile(`${name}.json`)).arrayBuffer()] as const),
  );
  const bytesByName = new Map(files);
  return createAssetLoader(name => JSON.parse(new TextDecoder().decode(bytesByName.get(name))));
}
