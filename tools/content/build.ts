// `npm run content`: rebuilds assets/generated and assets/fonts if an input has changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  CONTENT_DIRECTORY,
  FONT_DIRECTORY,
  GENERATED_DIRECTORY,
  PROJECT_DIRECTORY,
} from '../paths';
import { compileContent } from './compile';
import { copyFonts } from './fonts';
import { writeAssets } from './generated';
import { collectLicenses } from './licenses';
import { ContentError } from './problems';
import { loadSources } from './sources';
import { readTables } from './tables';

const INPUT_PATHS = [
  'content',
  'tools/content',
  'src/data',
  'src/lib/pinyin',
  'src/lib/reading/cues.ts',
  'src/lib/collections.ts',
  'src/lib/content.ts',
  'src/lib/ids.ts',
  'src/lib/limits.ts',
  'src/lib/text.ts',
  'package-lock.json',
];
const HASH_PATH = path.join(GENERATED_DIRECTORY, 'inputs.sha256');

function listFiles(inputPath: string): string[] {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath)
    .sort()
    .flatMap(name => listFiles(path.join(inputPath, name)));
}

function hashInputs(): string {
  const hash = createHash('sha256');
  const files = INPUT_PATHS.flatMap(input => listFiles(path.join(PROJECT_DIRECTORY, input)));
  for (const file of files) hash.update(path.basename(file)).update(readFileSync(file));
  return hash.digest('hex');
}

function buildIfStale(): void {
  const inputHash = hashInputs();
  const builtHash = existsSync(HASH_PATH) ? readFileSync(HASH_PATH, 'utf8') : undefined;
  if (inputHash === builtHash && existsSync(FONT_DIRECTORY)) return;
  // `npm run -s inspect` runs this first and reserves both output streams for its own result.
  if (process.env.npm_config_loglevel !== 'silent') console.log('Building the content...');
  const content = compileContent(readTables(CONTENT_DIRECTORY), loadSources());
  writeAssets({ ...content, licenses: collectLicenses() });
  copyFonts();
  writeFileSync(HASH_PATH, inputHash);
}

try {
  buildIfStale();
} catch (error) {
  if (!(error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
