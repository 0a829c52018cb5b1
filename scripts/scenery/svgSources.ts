import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const SVG_DIRECTORY = 'scripts/scenery/svg';

const KEY_PREFIXES: Record<string, string> = { scenes: 'scene-', tiles: 'tile-' };

/** The app icon's background is an input of appImages.ts and is never shown inside the app. */
const EXCLUDED_KEYS = ['app-icon-background'];

export interface SvgSource {
  key: string;
  svg: string;
  /** In viewBox units. */
  width: number;
  height: number;
  /** Pixels per viewBox unit. */
  scale: number;
}

function getScale(key: string, width: number): number {
  if (key.endsWith('-wide')) return 2;
  // Small drawings are shown above their viewBox size on tablets.
  return width <= 180 ? 4 : 3;
}

export function createSvgSource(key: string, svg: string): SvgSource {
  const viewBox = /viewBox="0 0 (\d+) (\d+)"/.exec(svg);
  if (!viewBox) throw new Error(`SVG "${key}" needs a viewBox of the form "0 0 <width> <height>" with integers`);
  const width = Number(viewBox[1]);
  return { key, svg, width, height: Number(viewBox[2]), scale: getScale(key, width) };
}

export function readSvgSources(): SvgSource[] {
  return readdirSync(SVG_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.svg'))
    .map((file) => {
      const { dir, name } = path.parse(file);
      return createSvgSource((KEY_PREFIXES[dir] ?? '') + name, readFileSync(path.join(SVG_DIRECTORY, file), 'utf8'));
    })
    .filter(({ key }) => !EXCLUDED_KEYS.includes(key));
}

export function hashSvgSource({ svg, scale }: SvgSource): string {
  return createHash('sha256').update(`${scale}:${svg}`).digest('hex').slice(0, 16);
}
