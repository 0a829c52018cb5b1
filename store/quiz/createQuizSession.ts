import { createStore } from 'zustand';
import type { ClipKey } from '../audio/types';
import type { Species } from '../catalog/catalog';
import type { AppStore } from '../createAppStore';
import { pickRandom } from '../random/random';
import type { ReadonlyStore } from '../storage/createDatabase';
import { createQuestions, type Question, type QuizMode } from './quizRules';

/** The shortest time that a solved question stays on screen. */
export const FEEDBACK_DURATION_MS = 1800;

const PRAISE_KEYS: readonly ClipKey[] = ['phrases/praise1', 'phrases/praise2', 'phrases/praise3', 'phrases/praise4'];

export interface QuizState {
  questionIndex: number;
  question: Question;
  wrongChoices: readonly Species[];
  isSolved: boolean;
  correctCount: number;
  isFinished: boolean;
}

/** One round. It lives as long as its screen. */
export interface QuizSession {
  state: ReadonlyStore<QuizState>;
  resume(): void;
  pause(): void;
  selectChoice(choice: Species): void;
}

/** The clip that asks `question`. */
export function getPromptKey(mode: QuizMode, { target }: Question): ClipKey {
  return mode === 'picture' ? `prompts/${target.id}` : 'phrases/silhouetteQuestion';
}

export function createQuizSession(app: AppStore, mode: QuizMode, speciesList: readonly Species[]): QuizSession {
  const { activity, audio, input, progress, services, settings } = app;
  const startedAt = services.clock.getWallTime();
  const questions = createQuestions({
    speciesList,
    progressRows: progress.table.getState(),
    // The muted picture quiz shows the target's silhouette instead of speaking its name.
    showsSilhouette: mode === 'silhouette' || settings.table.getState().isMuted,
    random: services.random,
  });
  const state = createStore<QuizState>(() => ({
    questionIndex: 0,
    question: questions[0],
    wrongChoices: [],
    isSolved: false,
    correctCount: 0,
    isFinished: false,
  }));
  let lastPraiseKey: ClipKey | undefined;
  let cancelAdvance: (() => void) | undefined;

  function advanceQuestion(): void {
    const { questionIndex, correctCount } = state.getState();
    const nextIndex = questionIndex + 1;
    if (nextIndex === questions.length) {
      activity.recordRound({ mode, startedAt, questions: questions.length, correct: correctCount });
      state.setState({ isFinished: true });
      return;
    }
    state.setState({ questionIndex: nextIndex, question: questions[nextIndex], wrongChoices: [], isSolved: false });
    input.ignoreTapsBriefly();
    audio.speak([getPromptKey(mode, questions[nextIndex])]);
  }

  function praiseAndAdvance(target: Species): void {
    lastPraiseKey = pickRandom(
      PRAISE_KEYS.filter((key) => key !== lastPraiseKey),
      services.random,
    );
    const clipKeys: ClipKey[] = mode === 'picture' ? [lastPraiseKey] : [lastPraiseKey, `names/${target.id}`];
    cancelAdvance = audio.speakAndWait(clipKeys, FEEDBACK_DURATION_MS, advanceQuestion);
  }

  return {
    state,
    resume() {
      const { question, isSolved, isFinished } = state.getState();
      if (isFinished) return;
      if (isSolved) advanceQuestion();
      else audio.speak([mode === 'picture' ? 'phrases/quiz' : 'phrases/silhouetteQuiz', getPromptKey(mode, question)]);
    },
    pause: () => cancelAdvance?.(),
    selectChoice(choice) {
      const { question, wrongChoices, isSolved, correctCount } = state.getState();
      if (isSolved) return;

      const isCorrect = choice === question.target;
      const isFirstTap = wrongChoices.length === 0;
      if (isFirstTap) progress.recordAnswer(question.target.id, isCorrect);
      // A second finger that lands with the first must not answer again.
      input.ignoreTapsBriefly();

      if (isCorrect) {
        state.setState({ isSolved: true, correctCount: correctCount + Number(isFirstTap) });
        audio.playEffect('correct');
        services.playHaptic('success');
        praiseAndAdvance(choice);
      } else {
        state.setState({ wrongChoices: [...wrongChoices, choice] });
        audio.playEffect('wrong');
        audio.speak([`names/${choice.id}`]);
      }
    },
  };
}
