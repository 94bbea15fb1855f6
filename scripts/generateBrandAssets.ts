/** Writes the app icons and splash logos of both platforms from src/theme. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { COLORS } from '@/theme/colors';

import {
  buildSvg,
  buildVectorDrawable,
  drawIconBackground,
  drawIconLeaf,
  drawSolidLeaf,
} from './brand/artwork';

type FileContents = Record<string, string | Buffer>;

const ICON_LEAF_SCALE = 0.7;
const APP_STORE_ICON_SIZE_PX = 1024;
const PLAY_STORE_ICON_SIZE_PX = 512;
const SPLASH_LOGO_SIZE_DP = 96;

const XXXHDPI_PX_PER_DP = 4;
const ADAPTIVE_ICON_SIZE_DP = 108;
/** Keeps the leaf inside the 66 dp circle that every launcher mask leaves visible. */
const ADAPTIVE_LEAF_SCALE = 0.43;
const LEGACY_ICON_SIZE_DP = 48;
const LEGACY_ICON_CORNER_RADIUS = 5;
const NOTIFICATION_ICON_SIZE_DP = 24;
const SPLASH_CANVAS_SIZE_DP = 288;

function createImage(content: string, sizePx: number): ReturnType<typeof sharp> {
  return sharp(Buffer.from(buildSvg(content, sizePx))).png();
}

function drawIcon(cornerRadius?: number): string {
  return drawIconBackground(cornerRadius) + drawIconLeaf(ICON_LEAF_SCALE);
}

async function buildIosAssets(): Promise<FileContents> {
  const { light, dark } = COLORS;
  // The App Store rejects an icon with an alpha channel.
  const icon = createImage(drawIcon(), APP_STORE_ICON_SIZE_PX).removeAlpha();
  return {
    'AppIcon.appiconset/icon.png': await icon.toBuffer(),
    'BootSplashLogo.imageset/leaf-light.svg': buildSvg(
      drawSolidLeaf(light.accent),
      SPLASH_LOGO_SIZE_DP,
    ),
    'BootSplashLogo.imageset/leaf-dark.svg': buildSvg(
      drawSolidLeaf(dark.accent),
      SPLASH_LOGO_SIZE_DP,
    ),
  };
}

function renderMipmap(content: string, sizeDp: number): Promise<Buffer> {
  return createImage(content, sizeDp * XXXHDPI_PX_PER_DP).toBuffer();
}

async function buildAndroidAssets(): Promise<FileContents> {
  const white = '#ffffff';
  return {
    'mipmap-xxxhdpi/ic_launcher.png': await renderMipmap(
      drawIcon(LEGACY_ICON_CORNER_RADIUS),
      LEGACY_ICON_SIZE_DP,
    ),
    'mipmap-xxxhdpi/ic_launcher_background.png': await renderMipmap(
      drawIconBackground(),
      ADAPTIVE_ICON_SIZE_DP,
    ),
    'mipmap-xxxhdpi/ic_launcher_foreground.png': await renderMipmap(
      drawIconLeaf(ADAPTIVE_LEAF_SCALE),
      ADAPTIVE_ICON_SIZE_DP,
    ),
    'drawable/ic_launcher_monochrome.xml': buildVectorDrawable(
      white,
      ADAPTIVE_ICON_SIZE_DP,
      ADAPTIVE_LEAF_SCALE,
    ),
    'drawable/ic_notification.xml': buildVectorDrawable(white, NOTIFICATION_ICON_SIZE_DP, 1),
    'drawable/bootsplash_logo.xml': buildVectorDrawable(
      '@color/accent',
      SPLASH_CANVAS_SIZE_DP,
      SPLASH_LOGO_SIZE_DP / SPLASH_CANVAS_SIZE_DP,
    ),
  };
}

async function writeFiles(directory: string, files: FileContents): Promise<void> {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.resolve(__dirname, '..', directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}

async function generateBrandAssets(): Promise<void> {
  await writeFiles('ios/Lastleaf/Images.xcassets', await buildIosAssets());
  await writeFiles('android/app/src/main/res', await buildAndroidAssets());
  await writeFiles('assets/brand', {
    'play-store-icon.png': await createImage(drawIcon(), PLAY_STORE_ICON_SIZE_PX).toBuffer(),
  });
}

void generateBrandAssets();
