// Checks the identity, backup rules and asset references of the Android project.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { AUDIO_DIRECTORY, FONT_DIRECTORY, PROJECT_DIRECTORY } from '../../tools/paths';
import { findXmlElements, readProjectFile } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const buildScript = readProjectFile('android/app/build.gradle');

test('versionName equals the version in package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('MainActivity starts the component that index.js registers', () => {
  const source = readProjectFile(`${MAIN_DIRECTORY}/java/app/zilu/MainActivity.kt`);
  expect(source).toContain(`getMainComponentName(): String = "${appName}"`);
});

describe('backup', () => {
  test('the manifest disables backup and references the extraction rules', () => {
    const [application] = findXmlElements(`${MAIN_DIRECTORY}/AndroidManifest.xml`, 'application');
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all app storage', section => {
    const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
    const xml = readProjectFile(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(parser.parse(xml)['data-extraction-rules'][section]).toEqual({
      exclude: expect.arrayContaining(domains.map(domain => ({ domain, path: '.' }))),
    });
  });
});

describe('assets', () => {
  const [, sourcePath] = /assets\.srcDir "(.+)"/.exec(buildScript) ?? [];
  const assetDirectory = path.resolve(PROJECT_DIRECTORY, 'android/app', sourcePath);
  const ignoredNames = Array.from(buildScript.matchAll(/!<dir>([\w-]+)/g), match => match[1]);

  test.each([
    ['fonts', FONT_DIRECTORY],
    ['audio', AUDIO_DIRECTORY],
  ])('%s/ is packaged from the directory that the tools write', (name, expectedDirectory) => {
    expect(path.join(assetDirectory, name)).toBe(expectedDirectory);
    expect(ignoredNames).not.toContain(name);
  });

  test('every other entry of the asset directory is ignored', () => {
    const otherNames = readdirSync(assetDirectory).filter(
      name => !name.startsWith('.') && name !== 'fonts' && name !== 'audio',
    );
    expect(ignoredNames).toEqual(expect.arrayContaining(otherNames));
  });

  test('clips are stored uncompressed', () => {
    expect(buildScript).toMatch(/noCompress.*"mp3"/);
  });
});
