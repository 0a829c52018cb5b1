import { ALL_SPECIES, CATEGORIES } from '../../store/catalog/catalog';
import { filterSpecies, NO_FILTER } from '../../store/catalog/filterSpecies';
import { getImageMetadata } from '../../store/catalog/images';
import { placeOnRuler, UNITS_PER_MM } from '../../store/catalog/rulerRules';

test('each species is under exactly one category filter, and none of the filters is empty', () => {
  const lists = CATEGORIES.map((category) => filterSpecies(ALL_SPECIES, { ...NO_FILTER, category }, []));

  expect(lists.flat()).toHaveLength(ALL_SPECIES.length);
  expect(lists).not.toContainEqual([]);
});

describe('placeOnRuler', () => {
  /** The distance along the ruler of a point of the image, in millimetres. */
  function measurePoint({ x, y }, { imageSize, rotation, centerOffset }) {
    const angle = (rotation * Math.PI) / 180;
    return (centerOffset + ((x - 0.5) * Math.cos(angle) - (y - 0.5) * Math.sin(angle)) * imageSize) / UNITS_PER_MM;
  }

  test('lays the body of every species from zero to its length', () => {
    for (const { id, sizeMm } of ALL_SPECIES) {
      const { bodyAxis } = getImageMetadata(id);

      const placement = placeOnRuler(bodyAxis, sizeMm.max);

      const ends = [bodyAxis.head, bodyAxis.tail].map((point) => measurePoint(point, placement));
      expect(Math.min(...ends)).toBeCloseTo(0);
      expect(Math.max(...ends)).toBeCloseTo(sizeMm.max);
    }
  });

  test('does not turn a beetle that faces right onto its back', () => {
    const { rotation } = placeOnRuler({ head: { x: 0.9, y: 0.5 }, tail: { x: 0.1, y: 0.5 } }, 50);

    expect(rotation).toBeCloseTo(0);
  });
});
