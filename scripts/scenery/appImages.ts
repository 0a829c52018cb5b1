import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { rasterizeSvg } from './rasterizeSvg';
import { SVG_DIRECTORY } from './svgSources';

export const APP_IMAGE_DIRECTORY = 'assets/images/app';

const BEETLE_FILE = 'assets/images/large/trypoxylus-dichotomus.webp';
const SIZE = 1024;
const FAVICON_SIZE = 96;
const TRANSPARENT = '#0000';

/** The width of the beetle without its shadow, and the position of its center, in the icon's pixels. */
const BEETLE_WIDTH = 856;
const BEETLE_CENTER = { x: 504, y: 528 };

/** Separates the beetle from its translucent shadow. */
const BEETLE_MIN_ALPHA = 160;

/** An Android launcher shows the central 72 dp of a 108 dp layer. */
const ADAPTIVE_BACKGROUND_SCALE = 72 / 108;

/** Keeps the horn and the legs inside the 66 dp circle that no launcher mask clips. */
const ADAPTIVE_FOREGROUND_SCALE = 0.57;

/** Android 12 clips a splash image to a 192 dp circle, and the app shows this image 200 dp wide. */
const SPLASH_WORDMARK_WIDTH = 800;

function rasterizeBrandSvg(name: string, scale: number): Sharp {
  return rasterizeSvg(readFileSync(path.join(SVG_DIRECTORY, 'brand', `${name}.svg`), 'utf8'), scale);
}

async function createBeetleMask(image: Buffer): Promise<Buffer> {
  const alpha = await sharp(image).extractChannel('alpha').png().toBuffer();
  return sharp(alpha).threshold(BEETLE_MIN_ALPHA).toColourspace('b-w').png().toBuffer();
}

async function createBeetleLayer(): Promise<Buffer> {
  const beetle = readFileSync(BEETLE_FILE);
  const { width, height } = await sharp(beetle).metadata();
  const { info: bounds } = await sharp(await createBeetleMask(beetle))
    .trim()
    .toBuffer({ resolveWithObject: true });
  const scale = BEETLE_WIDTH / bounds.width;
  const x = BEETLE_CENTER.x - (bounds.width / 2 - (bounds.trimOffsetLeft ?? 0)) * scale;
  const y = BEETLE_CENTER.y - (bounds.height / 2 - (bounds.trimOffsetTop ?? 0)) * scale;
  const png = await sharp(beetle)
    .resize(Math.round(width * scale), Math.round(height * scale))
    .png()
    .toBuffer();
  // Unlike composite(), an SVG can position an image that is larger than the canvas.
  return rasterizeSvg(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIZE} ${SIZE}">
      <image x="${Math.round(x)}" y="${Math.round(y)}" href="data:image/png;base64,${png.toString('base64')}"/>
    </svg>`,
    1,
  )
    .png()
    .toBuffer();
}

function insetImage(image: Buffer, scale: number, extendWith: 'background' | 'mirror'): Promise<Buffer> {
  const margin = Math.round((SIZE * (1 - scale)) / 2);
  return sharp(image)
    .resize(SIZE - 2 * margin)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, extendWith, background: TRANSPARENT })
    .png()
    .toBuffer();
}

async function createSilhouette(beetleLayer: Buffer): Promise<Buffer> {
  const mask = await createBeetleMask(beetleLayer);
  return sharp({ create: { width: SIZE, height: SIZE, channels: 3, background: '#000' } })
    .joinChannel(mask)
    .png()
    .toBuffer();
}

async function createSplash(): Promise<Buffer> {
  const wordmark = await rasterizeBrandSvg('wordmark', 8).trim().resize(SPLASH_WORDMARK_WIDTH).png().toBuffer();
  return sharp({ create: { width: SIZE, height: SIZE, channels: 4, background: TRANSPARENT } })
    .composite([{ input: wordmark }])
    .png()
    .toBuffer();
}

export async function writeAppImages(): Promise<void> {
  const background = await rasterizeBrandSvg('app-icon-background', 1).removeAlpha().png().toBuffer();
  const beetleLayer = await createBeetleLayer();
  const icon = await sharp(background)
    .composite([{ input: beetleLayer }])
    .removeAlpha()
    .png()
    .toBuffer();
  const images = {
    icon,
    favicon: await sharp(icon).resize(FAVICON_SIZE).toBuffer(),
    splash: await createSplash(),
    'adaptive-background': await insetImage(background, ADAPTIVE_BACKGROUND_SCALE, 'mirror'),
    'adaptive-foreground': await insetImage(beetleLayer, ADAPTIVE_FOREGROUND_SCALE, 'background'),
    'adaptive-monochrome': await insetImage(
      await createSilhouette(beetleLayer),
      ADAPTIVE_FOREGROUND_SCALE,
      'background',
    ),
  };
  for (const [name, image] of Object.entries(images))
    writeFileSync(path.join(APP_IMAGE_DIRECTORY, `${name}.png`), image);
}
