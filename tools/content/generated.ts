// Writes the assets to assets/generated, and reads them back in Node.
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { AssetLoader, Assets } from '../../src/data/assets';
import { createAssetLoader } from '../../src/data/assetLoader';
import { GENERATED_DIRECTORY } from '../paths';

/** Metro needs a literal path in each require. Each asset is evaluated on its first use. */
function createIndexModule(assetNames: readonly string[]): string {
  const loaders = assetNames.map(name => `  '${name}': () => require('./${name}.json'),\n`);
  return `module.exports = {\n${loaders.join('')}};\n`;
}

export function writeAssets(assets: Assets): void {
  const files = new Map(
    Object.entries(assets).map(([name, asset]) => [`${name}.json`, JSON.stringify(asset)]),
  );
  files.set('index.js', createIndexModule(Object.keys(assets)));
  files.set('names.json', JSON.stringify(Object.keys(assets)));
  mkdirSync(GENERATED_DIRECTORY, { recursive: true });
  for (const fileName of readdirSync(GENERATED_DIRECTORY)) {
    if (fileName.endsWith('.json') && !files.has(fileName)) {
      rmSync(path.join(GENERATED_DIRECTORY, fileName));
    }
  }
  for (const [fileName, text] of files) {
    // A running dev server or test must never read a half-written file.
    const temporaryPath = path.join(GENERATED_DIRECTORY, `${process.pid}.tmp`);
    writeFileSync(temporaryPath, text);
    renameSync(temporaryPath, path.join(GENERATED_DIRECTORY, fileName));
  }
}

export function createGeneratedAssetLoader(): AssetLoader {
  return createAssetLoader(name =>
    JSON.parse(readFileSync(path.join(GENERATED_DIRECTORY, `${name}.json`), 'utf8')),
  );
}
