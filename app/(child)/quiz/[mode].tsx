import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QuizRound } from '../../../components/quiz/QuizRound';
import { RedirectHome } from '../../../components/RedirectHome';
import { QUIZ_MODES } from '../../../store/quiz/quizRules';

export default function QuizScreen(): ReactNode {
  const params = useLocalSearchParams();
  const mode = QUIZ_MODES.find((candidate) => candidate === params.mode);
  return mode ? <QuizRound mode={mode} /> : <RedirectHome />;
}
