// Builds a platform's release bundle with Metro and compiles it with the app's own hermesc.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { getHermesBinary } from '../hermesBinary';
import { BUILD_DIRECTORY, PROJECT_DIRECTORY } from '../paths';

/** Returns the command's standard output. */
export function runReactNativeCli(cliArguments: string[]): string {
  const cliPath = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
}

/** Returns the path of the bytecode file. */
export function buildBytecode(platform: 'android' | 'ios'): string {
  const bundlePath = path.join(BUILD_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(BUILD_DIRECTORY, `${platform}.hbc`);
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  // As in the Gradle and Xcode builds, Metro does not minify, because hermesc optimizes.
  const options = [
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
  ];
  runReactNativeCli(['bundle', ...options, `--bundle-output=${bundlePath}`]);
  execFileSync(getHermesBinary('hermes-compiler/hermesc', 'hermesc'), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}
