import { readFileSync } from 'node:fs';

import { geoNaturalEarth1, geoPath } from 'd3-geo';
import { merge } from 'topojson-client';
import type { MultiPolygon, Polygon, Topology } from 'topojson-specification';

import { REGIONS, type Coordinate, type Region } from './regions';
import { createSvgSource, type SvgSource } from './svgSources';

const WIDTH = 358;
const HEIGHT = 184;
const MARGIN = 4;
const ANTARCTICA_ID = '010';

/** Puts the map's edge in the Bering Strait, so that no continent is split. */
const CENTRAL_LONGITUDE = 11;

/** Each outline is widened by half of this, so that adjacent overlays overlap and leave no antialiasing seam. */
const OUTLINE_STROKE_WIDTH = 1;

type WorldAtlas = Topology<{ countries: { type: 'GeometryCollection'; geometries: (Polygon | MultiPolygon)[] } }>;

const atlas: WorldAtlas = JSON.parse(readFileSync('node_modules/world-atlas/countries-110m.json', 'utf8'));
const land = merge(
  atlas,
  atlas.objects.countries.geometries.filter(({ id }) => id !== ANTARCTICA_ID),
);
const projection = geoNaturalEarth1()
  .rotate([-CENTRAL_LONGITUDE, 0])
  .fitExtent(
    [
      [MARGIN, MARGIN],
      [WIDTH - MARGIN, HEIGHT - MARGIN],
    ],
    land,
  );
const landPath = geoPath(projection).digits(1)(land);

function projectCoordinate(coordinate: Coordinate): { x: number; y: number } {
  const [x, y] = projection(coordinate)!.map((value) => Number(value.toFixed(1)));
  return { x, y };
}

function createMapSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}">${content}</svg>`;
}

function drawLand(color: string): string {
  return `<path d="${landPath}" fill="${color}" stroke="${color}" stroke-width="1.2" stroke-linejoin="round"/>`;
}

function drawWorld(): string {
  return createMapSvg(`
    <g transform="translate(0 2)">${drawLand('#7fbfc2')}</g>
    ${drawLand('#fbf6d8')}
    <path d="M20 120q4-4 8 0t8 0 8 0m188 20q4-4 8 0t8 0 8 0M112 70q4-4 8 0t8 0"
      fill="none" stroke="#e6f6f3" stroke-width="1.8" stroke-linecap="round"/>`);
}

function drawRegion({ outline }: Region): string {
  const points = outline.map(projectCoordinate).map(({ x, y }) => `${x},${y}`);
  return createMapSvg(`
    <mask id="region">
      <polygon points="${points.join(' ')}" fill="#fff" stroke="#fff" stroke-width="${OUTLINE_STROKE_WIDTH}"
        stroke-linejoin="round"/>
    </mask>
    <g mask="url(#region)">${drawLand('#cf3f2b')}</g>`);
}

export function createMapSources(): SvgSource[] {
  return [
    createSvgSource('map-world', drawWorld()),
    ...Object.entries(REGIONS).map(([name, region]) => createSvgSource(`map-${name}`, drawRegion(region))),
  ];
}

/** Returns each region's marker position in viewBox units. */
export function getRegionCenters(): Record<string, { x: number; y: number }> {
  return Object.fromEntries(Object.entries(REGIONS).map(([name, { center }]) => [name, projectCoordinate(center)]));
}
