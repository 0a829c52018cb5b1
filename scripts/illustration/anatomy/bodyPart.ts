import { cutSolid } from '../geometry/cut';
import { meshFur } from '../geometry/fur';
import { meshRightHalf } from '../geometry/mesh';
import { createShell, type ShellSolid } from '../geometry/shell';
import { uniteSolids, type Solid } from '../geometry/solid';
import { createTransform, meshWholeSolid, transformSolid } from '../geometry/transform';
import { createTube } from '../geometry/tube';
import type { Vector3 } from '../math/vector';
import { createMatteMaterial } from '../surface/material';
import type { BodyPart, Fur, Part } from './types';

const DEFAULT_FILLET = 20;

/** Meshes the right half of `part` and its fur. */
export function meshBodyPart(part: BodyPart, cellSize: number, shell = createShell(part)): Part[] {
  const { getInset, getHalfWidth } = shell;
  const mesh = meshRightHalf(createBodySolid(part, shell), cellSize);
  return addFur({ mesh, finish: part, isBody: true, getInset, getHalfWidth }, part.fur);
}

/** Meshes one of two unequal mandibles, which may cross the midline. */
export function meshUnpairedPart(part: BodyPart, cellSize: number): Part[] {
  const shell = createShell(part);
  const mesh = meshWholeSolid(createBodySolid(part, shell), cellSize);
  const getInset = (x: number, y: number): number => Math.max(shell.getInset(x, y), shell.getInset(-x, y));
  return addFur({ mesh, finish: part, isBody: true, getInset, getHalfWidth: shell.getHalfWidth }, part.fur);
}

function createBodySolid(part: BodyPart, shell: ShellSolid): Solid {
  const { horns = [], plates = [], cuts = [], fillet = DEFAULT_FILLET } = part;
  const plateSolids = plates.map((plate) => transformSolid(createShell(plate), createTransform(plate)));
  return uniteSolids([cuts.reduce<Solid>(cutSolid, shell), ...horns.map(createTube), ...plateSolids], fillet);
}

function addFur(skin: Part, coats: readonly Fur[] = []): Part[] {
  const { getInset, getHalfWidth } = skin;
  const furParts = coats.map(({ color, markings, mask, ...shape }): Part => {
    const getCoverage = ([x, y, z]: Vector3): number =>
      mask?.({ x, y, z, inset: getInset?.(x, y) ?? 0, halfWidth: getHalfWidth?.(y) ?? 0 }) ?? 1;
    const finish = { material: createMatteMaterial(color), markings };
    return { mesh: meshFur(skin.mesh, shape, getCoverage), finish, isHair: true, getInset, getHalfWidth };
  });
  return [skin, ...furParts];
}
