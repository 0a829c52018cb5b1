import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Results } from '../../components/quiz/Results';
import { RedirectHome } from '../../components/RedirectHome';
import { QUIZ_MODES, STAR_COUNTS } from '../../store/quiz/quizRules';

export default function ResultsScreen(): ReactNode {
  const params = useLocalSearchParams();
  const mode = QUIZ_MODES.find((candidate) => candidate === params.mode);
  const starCount = STAR_COUNTS.find((candidate) => candidate === Number(params.stars));
  return mode && starCount ? <Results mode={mode} starCount={starCount} /> : <RedirectHome />;
}
