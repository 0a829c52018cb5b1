import { Redirect } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { listAvailableSpecies } from '../../store/catalog/catalog';
import { createQuizSession, getPromptKey } from '../../store/quiz/createQuizSession';
import { calculateStarCount, type QuizMode } from '../../store/quiz/quizRules';
import { useAppStore, useIsUnlocked } from '../hooks/useAppStore';
import { useScreenFocus } from '../hooks/useScreenFocus';
import { useViewport } from '../hooks/useViewport';
import { ChildScreen } from '../ui/ChildScreen';
import { HeaderSpacer } from '../ui/Header';
import { HomeButton } from '../ui/HomeButton';
import { PictureQuestion } from './PictureQuestion';
import { QuizProgress } from './QuizProgress';
import { SilhouetteQuestion } from './SilhouetteQuestion';

/** From this width, the header has room to centre the progress. */
const MIN_CENTERED_WIDTH = 540;

export function QuizRound({ mode }: { mode: QuizMode }): ReactNode {
  const app = useAppStore();
  const { contentWidth } = useViewport();
  const speciesList = listAvailableSpecies(useIsUnlocked());
  const session = useMemo(() => createQuizSession(app, mode, speciesList), [app, mode, speciesList]);
  const state = useStore(session.state);
  const QuestionView = mode === 'picture' ? PictureQuestion : SilhouetteQuestion;
  useScreenFocus(session);

  return (
    <ChildScreen
      scene={mode === 'picture' ? 'apricot' : 'shade'}
      header={
        <>
          <HomeButton />
          <QuizProgress questionIndex={state.questionIndex} />
          {contentWidth >= MIN_CENTERED_WIDTH && <HeaderSpacer />}
        </>
      }
    >
      <QuestionView
        key={state.questionIndex}
        state={state}
        promptKey={getPromptKey(mode, state.question)}
        onSelect={session.selectChoice}
      />
      {state.isFinished && (
        <Redirect href={{ pathname: '/results', params: { mode, stars: calculateStarCount(state.correctCount) } }} />
      )}
    </ChildScreen>
  );
}
