import { measureLoudness } from '../../scripts/speech/audio/loudness';
import { SAMPLE_RATE } from '../../scripts/speech/audio/samples';
import { stretchSamples } from '../../scripts/speech/audio/stretch';

function createSine(frequency, seconds) {
  return Float32Array.from({ length: seconds * SAMPLE_RATE }, (_, index) =>
    Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE),
  );
}

test('measures a full-scale 997 Hz sine as -3 LUFS, the reference of ITU-R BS.1770', () => {
  expect(measureLoudness(createSine(997, 1))).toBeCloseTo(-3.01, 1);
});

test('stretching to twice the duration doubles the number of pitch periods', () => {
  const stretched = stretchSamples(createSine(300, 0.1), 0.2);

  const periodCount = stretched.filter((sample, index) => sample > 0 && stretched[index - 1] <= 0).length;

  expect(periodCount).toBe(60);
});
