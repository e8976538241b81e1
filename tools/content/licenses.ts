// Collects the licence notices of the fonts and of the app's dependencies from their packages.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import type { Assets, LicenseNotice } from '../../src/data/assets';
import { PROJECT_DIRECTORY } from '../paths';

const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');

/** Joins hard-wrapped lines, which would wrap badly on a phone. */
function readLicenseText(...segments: string[]): string {
  const text = readFileSync(path.join(MODULES_DIRECTORY, ...segments), 'utf8');
  const paragraphs = text.replace(/[-=]{4,}/g, '').split(/\n\s*\n/);
  return paragraphs
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

function readPackageNotice(name: string): LicenseNotice {
  const directory = path.join(MODULES_DIRECTORY, name);
  const manifest = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as {
    license: string;
  };
  const fileName = readdirSync(directory).find(candidate => /^licen[cs]e/i.test(candidate));
  return { name, license: manifest.license, text: fileName && readLicenseText(name, fileName) };
}

export function collectLicenses(): Assets['licenses'] {
  return {
    fonts: [
      {
        name: 'Pretendard',
        license: 'OFL-1.1',
        text: readLicenseText('pretendard/dist/LICENSE.txt'),
      },
      {
        name: 'Noto Sans SC',
        license: 'OFL-1.1',
        text: readLicenseText('@expo-google-fonts/noto-sans-sc/LICENSE_FONT'),
      },
    ],
    libraries: Object.keys(dependencies).map(readPackageNotice),
  };
}
