import { normaliseLoudness } from '../speech/audio/loudness';
import { SAMPLE_RATE, trimSilence } from '../speech/audio/samples';
import { MOTIFS } from './motifs';
import { createSequence } from './primitives';
import { createRandom } from './random';
import { getMotifNames, type Species } from './speciesMotifs';

const MIN_LENGTH_MM = 8;
const MAX_LENGTH_MM = 180;
const MOTIF_LUFS = -23;
const MOTIF_GAP_SECONDS = 0.08;

export function createSpeciesEffect(species: Species): Float32Array {
  const size = Math.log(species.sizeMm.max / MIN_LENGTH_MM) / Math.log(MAX_LENGTH_MM / MIN_LENGTH_MM);
  const context = { random: createRandom(species.id), size };
  const motifs = getMotifNames(species).map((name) => normaliseLoudness(MOTIFS[name](context), MOTIF_LUFS));
  return createSequence(
    motifs.length,
    (index) => motifs[index],
    (index) => trimSilence(motifs[index], -18).length / SAMPLE_RATE + MOTIF_GAP_SECONDS,
  );
}
