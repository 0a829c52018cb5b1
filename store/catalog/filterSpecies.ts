import type { Category, Species } from './catalog';

export interface SpeciesFilter {
  category: Category | 'all';
  isFavouritesOnly: boolean;
}

export const NO_FILTER: SpeciesFilter = { category: 'all', isFavouritesOnly: false };

export function filterSpecies(
  speciesList: readonly Species[],
  { category, isFavouritesOnly }: SpeciesFilter,
  favouriteIds: readonly string[],
): Species[] {
  return speciesList.filter(
    (species) =>
      (category === 'all' || species.category === category) && (!isFavouritesOnly || favouriteIds.includes(species.id)),
  );
}
