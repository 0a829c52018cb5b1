import sharp, { type Sharp } from 'sharp';

const SVG_DEFAULT_DENSITY = 72;

/** `scale` is in pixels per viewBox unit. */
export function rasterizeSvg(svg: string, scale: number): Sharp {
  return sharp(Buffer.from(svg), { density: SVG_DEFAULT_DENSITY * scale });
}
