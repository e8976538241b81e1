// Copies the fonts from their pinned npm packages to assets/fonts.
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { FONT_DIRECTORY, PROJECT_DIRECTORY } from '../paths';

/** Android finds a font by file name and iOS by PostScript name, so the two are equal. */
const FONT_SOURCES = {
  'Pretendard-Regular.otf': 'pretendard/dist/public/static/Pretendard-Regular.otf',
  'Pretendard-SemiBold.otf': 'pretendard/dist/public/static/Pretendard-SemiBold.otf',
  'Pretendard-Bold.otf': 'pretendard/dist/public/static/Pretendard-Bold.otf',
  'NotoSansSC-Regular.ttf': '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
};

export function copyFonts(): void {
  mkdirSync(FONT_DIRECTORY, { recursive: true });
  for (const [fileName, source] of Object.entries(FONT_SOURCES)) {
    const sourcePath = path.join(PROJECT_DIRECTORY, 'node_modules', source);
    copyFileSync(sourcePath, path.join(FONT_DIRECTORY, fileName));
  }
}
