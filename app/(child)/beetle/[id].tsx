import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { BeetleDetail } from '../../../components/detail/BeetleDetail';
import { useAppStore, useIsUnlocked } from '../../../components/hooks/useAppStore';
import { useScreenFocus } from '../../../components/hooks/useScreenFocus';
import { RedirectHome } from '../../../components/RedirectHome';
import { getAdjacentSpecies, listAvailableSpecies } from '../../../store/catalog/catalog';

export default function BeetleScreen(): ReactNode {
  const { audio, progress } = useAppStore();
  const { id } = useLocalSearchParams<{ id: string }>();
  const speciesList = listAvailableSpecies(useIsUnlocked());
  const species = speciesList.find((candidate) => candidate.id === id);

  useScreenFocus(useMemo(() => species && { resume: () => audio.speak([`names/${species.id}`]) }, [audio, species]));
  useEffect(() => {
    if (species) progress.recordSeen(species);
  }, [progress, species]);

  if (!species) return <RedirectHome />;
  return (
    <BeetleDetail
      species={species}
      onMove={(offset) => router.setParams({ id: getAdjacentSpecies(speciesList, species, offset).id })}
    />
  );
}
