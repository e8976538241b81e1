// The 50-entry dictionary and the small tables of test/fixtures, compiled by the real content build.
import path from 'node:path';

import { createAssetLoader } from '../../src/data/assetLoader';
import { compileContent } from '../../tools/content/compile';
import { readTables } from '../../tools/content/tables';
import entries from '../fixtures/dictionary.json';

export const FIXTURE_CONTENT_DIRECTORY = path.join(__dirname, '../fixtures/content');

export const FIXTURE_SOURCES = {
  entries,
  statistics: new Map(),
  readingCounts: new Map(),
  radicals: { '\u2f42': '文' },
};

const assets = {
  ...compileContent(readTables(FIXTURE_CONTENT_DIRECTORY), FIXTURE_SOURCES),
  licenses: { fonts: [], libraries: [] },
};

export const loadFixtureAsset = createAssetLoader(name => assets[name]);
