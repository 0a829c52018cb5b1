import { useMemo, type ReactNode } from 'react';
import { FlashcardDeck } from '../../components/flashcards/FlashcardDeck';
import { useAppStore, useIsUnlocked } from '../../components/hooks/useAppStore';
import { useScreenFocus } from '../../components/hooks/useScreenFocus';
import { listAvailableSpecies } from '../../store/catalog/catalog';
import { createFlashcardSession } from '../../store/flashcards/createFlashcardSession';

export default function FlashcardsScreen(): ReactNode {
  const app = useAppStore();
  const deck = listAvailableSpecies(useIsUnlocked());
  const session = useMemo(() => createFlashcardSession(app, deck), [app, deck]);
  useScreenFocus(session);
  return <FlashcardDeck session={session} />;
}
