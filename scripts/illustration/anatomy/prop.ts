import { getBounds, type Solid } from '../geometry/solid';
import { createTube } from '../geometry/tube';
import { sampleNoise } from '../math/noise';
import type { Prop } from './types';

const LUMP_SIZE = 48;

export function createProp({ path, section, lumpiness = 0 }: Prop): Solid {
  const tube = createTube({ path, section });
  return {
    ...getBounds([tube.min, tube.max], lumpiness),
    getDistance: (x, y, z) =>
      tube.getDistance(x, y, z) + lumpiness * sampleNoise(x / LUMP_SIZE, y / LUMP_SIZE, z / LUMP_SIZE),
  };
}
