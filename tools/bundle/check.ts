// `npm run check:native`: the checks of the phone builds that need no Apple or Android SDK.
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { PROJECT_DIRECTORY } from '../paths';
import { buildBytecode, runReactNativeCli } from './buildBytecode';

const PLATFORMS = ['android', 'ios'] as const;

type PerPlatform = Record<(typeof PLATFORMS)[number], object | null | undefined>;

function hasNativeCode(packageName: string): boolean {
  const fileNames = readdirSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName));
  return fileNames.some(fileName => fileName.endsWith('.podspec'));
}

function checkAutolinking(): void {
  const config = JSON.parse(runReactNativeCli(['config'])) as {
    project: PerPlatform;
    dependencies: Record<string, { platforms: PerPlatform } | undefined>;
  };
  const packageNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const platform of PLATFORMS) {
    if (!config.project[platform]) throw new Error(`Autolinking found no ${platform} project`);
    const unlinked = packageNames.filter(name => !config.dependencies[name]?.platforms[platform]);
    if (unlinked.length > 0) throw new Error(`Not linked on ${platform}: ${unlinked.join(', ')}`);
  }
  console.log(`Autolinking: ${packageNames.length} native libraries on both platforms`);
}

checkAutolinking();
for (const platform of PLATFORMS) {
  const megabytes = statSync(buildBytecode(platform)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of bytecode`);
}
