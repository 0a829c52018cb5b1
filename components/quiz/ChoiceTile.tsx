import type { ReactNode } from 'react';
import type { ClipKey } from '../../store/audio/types';
import type { Species } from '../../store/catalog/catalog';
import type { QuizState } from '../../store/quiz/createQuizSession';
import { WoodSlice } from '../beetle/WoodSlice';
import { useLocale } from '../hooks/useAppStore';
import { Badge } from '../ui/Badge';
import { IdleCue } from '../ui/IdleCue';
import { Keyframes } from '../ui/Keyframes';
import { SpringTarget } from '../ui/SpringTarget';

export interface QuestionProps {
  state: QuizState;
  promptKey: ClipKey;
  onSelect(choice: Species): void;
}

interface ChoiceTileProps extends Omit<QuestionProps, 'promptKey'> {
  choice: Species;
  size: number;
}

const CORRECT_MOTION = { durationMs: 400, scale: [1, 1.12, 1.06] };
const WRONG_MOTION = { durationMs: 300, rotate: [0, 4, 0] };

export function ChoiceTile({ choice, state, size, onSelect }: ChoiceTileProps): ReactNode {
  const { t, getSpeciesText } = useLocale();
  const name = getSpeciesText(choice.id, 'name');
  const isCorrect = state.isSolved && choice === state.question.target;
  const isWrong = state.wrongChoices.includes(choice);
  const unansweredAppearance = isWrong || state.isSolved ? 'muted' : 'plain';
  const label = isCorrect || isWrong ? t(isCorrect ? 'quiz.correctChoice' : 'quiz.wrongChoice', { name }) : name;
  return (
    <SpringTarget label={label} testID="quiz-choice" onPress={() => onSelect(choice)}>
      <Keyframes isPlaying={isCorrect || isWrong} {...(isCorrect ? CORRECT_MOTION : WRONG_MOTION)}>
        <WoodSlice speciesId={choice.id} size={size} appearance={isCorrect ? 'correct' : unansweredAppearance}>
          {isCorrect && <Badge kind="selected" size={Math.max(34, size * 0.28)} />}
          {/* The cue visits every remaining choice, so that it does not give the answer away. */}
          {unansweredAppearance === 'plain' && <IdleCue order={state.question.choices.indexOf(choice)} />}
        </WoodSlice>
      </Keyframes>
    </SpringTarget>
  );
}
