import { readFileSync } from 'node:fs';
import path from 'node:path';

import allSpecies from '../../assets/content/species.json';
import { createSpeciesEffect } from '../../scripts/effects/createSpeciesEffect';
import { getMotifNames, SPECIES_MOTIFS } from '../../scripts/effects/speciesMotifs';
import { readFileHash } from '../../scripts/speech/manifest';

const audioDirectory = path.join(__dirname, '../../assets/audio');
const SPECIES_IDS = allSpecies.map(({ id }) => id);
const INTERFACE_KEYS = ['correct', 'wrong', 'locked', 'feed', 'celebration', 'flip', 'favourite', 'silence'];
const EFFECT_KEYS = [...SPECIES_IDS, ...INTERFACE_KEYS];
const FLIGHTLESS_SPECIES_IDS = [
  'anthia-duodecimguttata',
  'carabus-auratus',
  'carabus-blaptoides',
  'carabus-smaragdinus',
  'colophon-primosi',
  'diloboderus-abderus',
  'manticora-latipennis',
  'meloe-proscarabaeus',
  'onymacris-unguicularis',
  'pheropsophus-jessoensis',
];

function findSpecies(speciesId) {
  return allSpecies.find(({ id }) => id === speciesId);
}

function readEffectHash(key) {
  return readFileHash(path.join(audioDirectory, `effects/${key}.mp3`));
}

test('no effect is absent or empty', () => {
  expect(EFFECT_KEYS.filter((key) => !readEffectHash(key))).toEqual([]);
});

test('no two effects are equal', () => {
  expect(new Set(EFFECT_KEYS.map(readEffectHash)).size).toBe(EFFECT_KEYS.length);
});

test('the index maps every key to its file', () => {
  const source = readFileSync(path.join(audioDirectory, 'index/effects.ts'), 'utf8');

  const entries = [...source.matchAll(/([\w-]+)'?: require\('(.+)'\)/g)].map(([, key, assetPath]) => [key, assetPath]);

  expect(entries).toEqual(EFFECT_KEYS.map((key) => [key, `../effects/${key}.mp3`]));
});

test('every motif assignment names a species', () => {
  expect(SPECIES_IDS).toEqual(expect.arrayContaining(Object.keys(SPECIES_MOTIFS)));
});

test.each(FLIGHTLESS_SPECIES_IDS)('the flightless %s has no wing buzz', (speciesId) => {
  expect(getMotifNames(findSpecies(speciesId))).not.toContain('wingBuzz');
});

test('synthesis is deterministic', () => {
  const species = findSpecies('dorcus-titanus');

  expect(createSpeciesEffect(species)).toEqual(createSpeciesEffect(species));
});

test('two species of the same category and size sound different', () => {
  const species = findSpecies('dorcus-titanus');

  expect(createSpeciesEffect(species)).not.toEqual(createSpeciesEffect({ ...species, id: 'another-stag' }));
});
