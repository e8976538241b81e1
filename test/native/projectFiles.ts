// Reads the files of the native projects and of the libraries that autolinking adds to them.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import { PROJECT_DIRECTORY } from '../../tools/paths';

type Attributes = Record<string, string>;

interface AutolinkingConfig {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android: { sourceDir: string } | null } }>;
}

export function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Returns the attributes of each element named `tagName`, at any depth. */
export function findXmlElements(filePath: string, tagName: string): Attributes[] {
  const elements: Attributes[] = [];
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    updateTag(name, _path, attributes) {
      if (name === tagName) elements.push({ ...attributes });
      return name;
    },
  });
  parser.parse(readProjectFile(filePath));
  return elements;
}

/** Returns the absolute paths of the library manifests that a release build can merge. */
export function listLibraryManifests(): string[] {
  const cliPath = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js');
  const output = execFileSync(process.execPath, [cliPath, 'config'], { cwd: PROJECT_DIRECTORY });
  const { reactNativePath, dependencies } = JSON.parse(output.toString()) as AutolinkingConfig;
  const libraryDirectories = [
    path.join(reactNativePath, 'ReactAndroid'),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
  return libraryDirectories.flatMap(directory =>
    readdirSync(path.join(directory, 'src'), { recursive: true, encoding: 'utf8' })
      .filter(filePath => /AndroidManifest\w*\.xml$/.test(filePath))
      .filter(filePath => !/^(debug|test|androidTest)/.test(filePath))
      .map(filePath => path.join(directory, 'src', filePath)),
  );
}
