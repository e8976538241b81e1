// Renders the icons and launch screen logos of both native projects from the SVG files beside it.
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_CATALOG_DIRECTORY = 'ios/Zilu/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

const BRAND = '#08786A';
const BRAND_ON_DARK = '#45C4B0';
const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** Lengths are in density-independent pixels. */
interface Design {
  size: number;
  markSize: number;
  markColor: string;
  markFileName?: string;
  backgroundColor?: string;
  cornerRadius?: number;
}

const APP_ICON: Design = { size: 1024, markSize: 680, markColor: WHITE, backgroundColor: BRAND };
const DARK_APP_ICON: Design = { ...APP_ICON, markColor: BRAND_ON_DARK, backgroundColor: undefined };
const TINTED_APP_ICON: Design = { ...APP_ICON, backgroundColor: BLACK };
const LEGACY_LAUNCHER_ICON: Design = { ...APP_ICON, size: 48, markSize: 32, cornerRadius: 10 };
/** The mark must fit in the safe zone of an adaptive icon, a circle with a diameter of 66. */
const ADAPTIVE_FOREGROUND: Design = { size: 108, markSize: 48, markColor: WHITE };
const NOTIFICATION_ICON: Design = {
  size: 24,
  markSize: 22,
  markColor: WHITE,
  markFileName: 'notification.svg',
};
const LAUNCH_LOGO: Design = { size: 120, markSize: 120, markColor: BRAND };
const DARK_LAUNCH_LOGO: Design = { ...LAUNCH_LOGO, markColor: BRAND_ON_DARK };
/** Android scales the launch screen logo to this size. */
const ANDROID_LAUNCH_LOGO_SIZE = 288;

async function renderMark(design: Design, scale: number): Promise<Buffer> {
  const width = Math.round(design.markSize * scale);
  const svgPath = path.join(__dirname, design.markFileName ?? 'mark.svg');
  const alphaMask = await sharp(svgPath).resize(width).png().toBuffer();
  return sharp({ create: { width, height: width, channels: 4, background: design.markColor } })
    .composite([{ input: alphaMask, blend: 'dest-in' }])
    .png()
    .toBuffer();
}

async function writeImage(relativePath: string, design: Design, scale = 1): Promise<void> {
  const { size, backgroundColor, cornerRadius = 0 } = design;
  const background = `<svg width="${size * scale}" height="${size * scale}">
    <rect width="100%" height="100%" rx="${cornerRadius * scale}" fill="${backgroundColor ?? 'none'}"/>
  </svg>`;
  const mark = await renderMark(design, scale);
  const image = sharp(Buffer.from(background)).composite([{ input: mark }]);
  // The App Store rejects a primary icon that has an alpha channel.
  if (backgroundColor && cornerRadius === 0) image.removeAlpha();

  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeAndroidImages(): Promise<void> {
  const size = ANDROID_LAUNCH_LOGO_SIZE;
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const designs: Record<string, Design> = {
      [`mipmap-${density}/ic_launcher.png`]: LEGACY_LAUNCHER_ICON,
      [`mipmap-${density}/ic_launcher_foreground.png`]: ADAPTIVE_FOREGROUND,
      [`drawable-${density}/ic_notification.png`]: NOTIFICATION_ICON,
      [`drawable-${density}/bootsplash_logo.png`]: { ...LAUNCH_LOGO, size },
      [`drawable-night-${density}/bootsplash_logo.png`]: { ...DARK_LAUNCH_LOGO, size },
    };
    for (const [resourcePath, design] of Object.entries(designs)) {
      await writeImage(`${ANDROID_RESOURCE_DIRECTORY}/${resourcePath}`, design, scale);
    }
  }
  await writeImage('assets/icon/play-store.png', APP_ICON, 0.5);
}

async function writeIosImages(): Promise<void> {
  const iconDirectory = `${IOS_CATALOG_DIRECTORY}/AppIcon.appiconset`;
  await writeImage(`${iconDirectory}/light.png`, APP_ICON);
  await writeImage(`${iconDirectory}/dark.png`, DARK_APP_ICON);
  await writeImage(`${iconDirectory}/tinted.png`, TINTED_APP_ICON);

  const logoDirectory = `${IOS_CATALOG_DIRECTORY}/BootSplashLogo.imageset`;
  for (const scale of IOS_SCALES) {
    await writeImage(`${logoDirectory}/light@${scale}x.png`, LAUNCH_LOGO, scale);
    await writeImage(`${logoDirectory}/dark@${scale}x.png`, DARK_LAUNCH_LOGO, scale);
  }
}

Promise.all([writeAndroidImages(), writeIosImages()]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
