// Checks the identity, privacy declarations and asset references of the iOS project.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parsePlist, type PlistObject } from 'plist';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { AUDIO_DIRECTORY, FONT_DIRECTORY, PROJECT_DIRECTORY } from '../../tools/paths';
import { readPostScriptName } from './postScriptName';
import { readProjectFile } from './projectFiles';

const project = readProjectFile('ios/Zilu.xcodeproj/project.pbxproj');
const info = parsePlist(readProjectFile('ios/Zilu/Info.plist')) as PlistObject;
const fontFileNames = readdirSync(FONT_DIRECTORY).sort();

/** Xcode writes each PBXBuildFile and PBXFileReference object on a single line. */
function getObjectField(objectId: string, fieldName: string) {
  const pattern = new RegExp(`^\\t\\t${objectId} .* ${fieldName} = "?([^"; ]+)`, 'm');
  const match = pattern.exec(project);
  if (!match) throw new Error(`Object ${objectId} has no field ${fieldName}`);
  return match[1];
}

/** Returns the absolute paths in assets/ that the Resources build phase copies. */
function listBundledAssets() {
  const buildFileIds = Array.from(
    project.matchAll(/(\w+) \/\*.* in Resources \*\/,/g),
    match => match[1],
  );
  const bundledIds = buildFileIds.map(id => getObjectField(id, 'fileRef'));
  const assetIds = Array.from(
    project.matchAll(/(\w+) .* path = "?\.\.\/assets/g),
    match => match[1],
  );
  return assetIds
    .filter(id => bundledIds.includes(id))
    .map(id => path.resolve(PROJECT_DIRECTORY, 'ios', getObjectField(id, 'path')));
}

test('MARKETING_VERSION equals the version in package.json in both configurations', () => {
  const versions = Array.from(project.matchAll(/MARKETING_VERSION = (.+);/g), match => match[1]);
  expect(versions).toEqual([version, version]);
});

test('AppDelegate starts the component that index.js registers', () => {
  expect(readProjectFile('ios/Zilu/AppDelegate.swift')).toContain(`withModuleName: "${appName}"`);
});

describe('privacy', () => {
  test('the only usage description is for the Photos framework, which libraries link', () => {
    const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
    expect(usageKeys).toEqual(['NSPhotoLibraryUsageDescription']);
  });

  test('the privacy manifest declares no tracking and no data collection', () => {
    expect(parsePlist(readProjectFile('ios/Zilu/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('backup', () => {
  test("MMKV's default directory is Documents/mmkv, which the app excludes", () => {
    const source = readProjectFile(
      'node_modules/react-native-mmkv/ios/HybridMMKVPlatformContext.swift',
    );
    expect(source).toContain('return .documentDirectory');
    expect(source).toContain('appendingPathComponent("mmkv"');
  });

  test('no app group moves MMKV out of its default directory', () => {
    expect(info).not.toHaveProperty('AppGroupIdentifier');
  });
});

describe('assets', () => {
  test('the bundle takes only the audio directory and the fonts from assets/', () => {
    const fontPaths = fontFileNames.map(fileName => path.join(FONT_DIRECTORY, fileName));
    expect(listBundledAssets().sort()).toEqual([AUDIO_DIRECTORY, ...fontPaths]);
  });

  test('UIAppFonts lists every font', () => {
    expect(info.UIAppFonts).toEqual(fontFileNames);
  });

  test.each(fontFileNames)('the PostScript name of %s equals its file name', fileName => {
    const font = readFileSync(path.join(FONT_DIRECTORY, fileName));
    expect(readPostScriptName(font)).toBe(path.parse(fileName).name);
  });
});
