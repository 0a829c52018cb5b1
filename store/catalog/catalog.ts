import speciesRows from '../../assets/content/species.json';

export const CATEGORIES = ['stag', 'rhinoceros', 'jewel', 'longhorn', 'ground', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export type FoodType =
  'sap' | 'fruit' | 'leaf' | 'bark' | 'flower' | 'aphid' | 'insect' | 'snail' | 'fish' | 'dung' | 'seed' | 'water';

export type Region =
  | 'africa'
  | 'central-america'
  | 'east-asia'
  | 'europe'
  | 'north-america'
  | 'oceania'
  | 'south-america'
  | 'south-asia'
  | 'southeast-asia'
  | 'west-asia';

export interface Range {
  min: number;
  max: number;
}

export interface Species {
  id: string;
  order: number;
  isFree: boolean;
  category: Category;
  scientificName: string;
  sizeMm: Range;
  /** The adult's life. 0 is less than a month. */
  lifespanMonths: Range;
  regions: readonly Region[];
  husbandryLevel: 'pet' | 'expert' | 'observe';
  hazardType: 'pinch' | 'scratch' | 'spray' | 'toxic' | null;
  foodType: FoodType;
}

/** Sorted by `order`. The content tests validate the file, so the app does not. */
export const ALL_SPECIES = speciesRows as readonly Species[];

const FREE_SPECIES = ALL_SPECIES.filter((species) => species.isFree);

export function listAvailableSpecies(isUnlocked: boolean): readonly Species[] {
  return isUnlocked ? ALL_SPECIES : FREE_SPECIES;
}

export function isSpeciesAvailable(species: Species, isUnlocked: boolean): boolean {
  return isUnlocked || species.isFree;
}

/** The species `offset` positions from `current` in `speciesList`, wrapping at both ends. */
export function getAdjacentSpecies(speciesList: readonly Species[], current: Species, offset: 1 | -1): Species {
  return speciesList[(speciesList.indexOf(current) + offset + speciesList.length) % speciesList.length];
}
