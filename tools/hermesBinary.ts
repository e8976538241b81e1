// Locates a Hermes executable for this operating system inside an npm package.
import path from 'node:path';

import { PROJECT_DIRECTORY } from './paths';

const PLATFORM_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

export function getHermesBinary(packagePath: string, executableName: string): string {
  const platformDirectory = PLATFORM_DIRECTORIES[process.platform] ?? 'linux64-bin';
  return path.join(
    PROJECT_DIRECTORY,
    'node_modules',
    packagePath,
    platformDirectory,
    executableName,
  );
}
