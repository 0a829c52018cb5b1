import * as fc from 'fast-check';
import { ALL_SPECIES } from '../../store/catalog/catalog';
import { getImageMetadata } from '../../store/catalog/images';
import { createQuizSession, FEEDBACK_DURATION_MS } from '../../store/quiz/createQuizSession';
import { calculateStarCount, createQuestions, QUESTION_COUNT } from '../../store/quiz/quizRules';
import { createSeededRandom } from '../../dev/seededRandom';
import { CLIP_DURATION_MS } from '../support/fakes';
import { createProgressRow } from '../support/rows';
import { FREE_SPECIES, getClipSource, getEffectSource, readProgressRow } from '../support/species';
import { startStore } from '../support/startStore';

function createRound({ seed = 1, ...options } = {}) {
  const defaults = { speciesList: ALL_SPECIES, progressRows: [], showsSilhouette: false };
  return createQuestions({ ...defaults, ...options, random: createSeededRandom(seed) });
}

/** Calls `check(questions, speciesList)` for many seeds, with and without the unlock. */
function checkRounds(options, check) {
  const property = fc.property(fc.integer(), fc.boolean(), (seed, isUnlocked) => {
    const speciesList = isUnlocked ? ALL_SPECIES : FREE_SPECIES;
    check(createRound({ ...options, seed, speciesList }), speciesList);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
}

function countSilhouetteGroups(choices) {
  return new Set(choices.map(({ id }) => getImageMetadata(id).silhouetteGroupId)).size;
}

describe('a round', () => {
  test('has ten distinct targets', () => {
    checkRounds({}, (questions) => {
      expect(questions).toHaveLength(10);
      expect(new Set(questions.map(({ target }) => target)).size).toBe(10);
    });
  });

  test('offers the target among three distinct available choices', () => {
    checkRounds({}, (questions, speciesList) => {
      for (const { target, choices } of questions) {
        expect(new Set(choices.filter((choice) => speciesList.includes(choice))).size).toBe(3);
        expect(choices).toContain(target);
      }
    });
  });

  test('puts the correct choice in each position equally often', () => {
    const counts = [0, 0, 0];

    for (let seed = 0; seed < 600; seed++) {
      for (const { target, choices } of createRound({ seed, speciesList: FREE_SPECIES })) {
        counts[choices.indexOf(target)]++;
      }
    }

    // The standard deviation of each count is 37.
    for (const count of counts) expect(Math.abs(count - 2000)).toBeLessThan(120);
  });

  test("takes as many distractors from the target's category as it has", () => {
    checkRounds({}, (questions, speciesList) => {
      for (const { target, choices } of questions) {
        const countInCategory = (list) => list.filter(({ category }) => category === target.category).length;
        expect(countInCategory(choices)).toBe(Math.min(3, countInCategory(speciesList)));
      }
    });
  });

  test('never offers two species of one silhouette group with a silhouette', () => {
    checkRounds({ showsSilhouette: true }, (questions) => {
      for (const { choices } of questions) expect(countSilhouetteGroups(choices)).toBe(3);
    });
  });

  test('earns one star up to 5 correct, two from 6 and three from 9', () => {
    const starCounts = Array.from({ length: 11 }, (_, correctCount) => calculateStarCount(correctCount));

    expect(starCounts).toEqual([1, 1, 1, 1, 1, 1, 2, 2, 2, 3, 3]);
  });
});

describe('review', () => {
  function createRows(startIndex, endIndex, fields) {
    return ALL_SPECIES.slice(startIndex, endIndex).map(({ id }) => createProgressRow(id, fields));
  }

  function listIds(rows) {
    return rows.map(({ speciesId }) => speciesId);
  }

  /** The ids of the targets that have a row, in the order of `progressRows`. */
  function listReviewedIds(progressRows, seed) {
    const targetIds = createRound({ progressRows, seed }).map(({ target }) => target.id);
    return listIds(progressRows).filter((id) => targetIds.includes(id));
  }

  test.each([1, 2, 3])('takes five targets from the unmastered species, with seed %i', (seed) => {
    expect(listReviewedIds(createRows(0, 60, { quizAsked: 1, quizCorrect: 1 }), seed)).toHaveLength(5);
  });

  test('takes missed species before those asked more often', () => {
    const missedRows = createRows(20, 25, { quizAsked: 1, quizCorrect: 0 });
    const correctRows = createRows(0, 20, { quizAsked: 2, quizCorrect: 2 });

    expect(listReviewedIds([...correctRows, ...missedRows])).toEqual(listIds(missedRows));
  });

  test('then takes those asked most often', () => {
    const onceRows = createRows(0, 20, { quizAsked: 1, quizCorrect: 1 });
    const twiceRows = createRows(20, 25, { quizAsked: 2, quizCorrect: 2 });

    expect(listReviewedIds([...onceRows, ...twiceRows])).toEqual(listIds(twiceRows));
  });

  test('does not spend a review on a mastered species', () => {
    const masteredRows = createRows(0, 20, { quizAsked: 10, quizCorrect: 9 });
    const unmasteredRows = createRows(20, 25, { quizAsked: 1, quizCorrect: 1 });

    const reviewedIds = listReviewedIds([...masteredRows, ...unmasteredRows]);

    expect(reviewedIds).toEqual(expect.arrayContaining(listIds(unmasteredRows)));
  });

  test('still fills a round when every free species is unmastered', () => {
    const progressRows = createRows(0, 10, { quizAsked: 1, quizCorrect: 0 });

    expect(createRound({ speciesList: FREE_SPECIES, progressRows })).toHaveLength(10);
  });
});

describe('a session', () => {
  async function startQuiz({ mode = 'picture', speciesList = FREE_SPECIES, ...options } = {}) {
    const store = await startStore(options);
    const session = createQuizSession(store, mode, speciesList);
    session.resume();
    const { target, choices } = session.state.getState().question;
    return { ...store.services, session, target, distractors: choices.filter((choice) => choice !== target) };
  }

  /** Answers every question correctly, calling `onAnswer(question)` after each answer. */
  async function solveRound(session, onAnswer) {
    for (let index = 0; index < QUESTION_COUNT; index++) {
      const { question } = session.state.getState();
      session.selectChoice(question.target);
      onAnswer?.(question);
      await jest.advanceTimersByTimeAsync(FEEDBACK_DURATION_MS);
    }
  }

  test('of the picture quiz speaks the prompt of its target', async () => {
    const { audio, target } = await startQuiz();

    await jest.advanceTimersByTimeAsync(CLIP_DURATION_MS);

    expect(audio.playingSources.get('voice')).toBe(getClipSource(`prompts/${target.id}`));
  });

  test('of the silhouette quiz asks its question without naming the target', async () => {
    const { audio } = await startQuiz({ mode: 'silhouette' });

    await jest.advanceTimersByTimeAsync(10 * CLIP_DURATION_MS);

    expect(audio.playedSources).toEqual([
      getClipSource('phrases/silhouetteQuiz'),
      getClipSource('phrases/silhouetteQuestion'),
    ]);
  });

  test('plays the soft buzz and the name of a wrong choice', async () => {
    const { audio, session, distractors } = await startQuiz();

    session.selectChoice(distractors[0]);

    expect(Object.fromEntries(audio.playingSources)).toEqual({
      effect: getEffectSource('wrong'),
      voice: getClipSource(`names/${distractors[0].id}`),
    });
  });

  test('scores the first tap only', async () => {
    const { session, storage, target, distractors } = await startQuiz();

    [...distractors, target].forEach(session.selectChoice);
    await jest.advanceTimersByTimeAsync(0);

    expect(readProgressRow(storage, target.id)).toMatchObject({ quizAsked: 1, quizCorrect: 0 });
    expect(session.state.getState()).toMatchObject({ isSolved: true, correctCount: 0 });
  });

  test('ignores a tap after the correct one', async () => {
    const { session, storage, target } = await startQuiz();

    [target, target].forEach(session.selectChoice);
    await jest.advanceTimersByTimeAsync(0);

    expect(readProgressRow(storage, target.id)).toMatchObject({ quizAsked: 1, quizCorrect: 1 });
  });

  test('does not count a question as seen', async () => {
    const { session, storage } = await startQuiz();

    await solveRound(session);

    expect(storage.readTable('progress').map(({ seenCount }) => seenCount)).toEqual(Array(10).fill(0));
  });

  test('gives a success haptic for a correct answer', async () => {
    const { session, playHaptic, target } = await startQuiz();

    session.selectChoice(target);

    expect(playHaptic).toHaveBeenCalledWith('success');
  });

  test('never gives the same praise twice in a row', async () => {
    const { audio, session } = await startQuiz();

    await solveRound(session);

    const praises = audio.playedSources.filter((source) => source.includes('/praise'));
    expect(praises).toHaveLength(10);
    expect(praises.filter((source, index) => source === praises[index - 1])).toEqual([]);
  });

  test('writes one round when it is finished', async () => {
    const { session, storage } = await startQuiz();

    await solveRound(session);

    expect(storage.readTable('quizRounds')).toMatchObject([{ mode: 'picture', questions: 10, correct: 10 }]);
  });

  test('of the muted picture quiz keeps similar silhouettes apart', async () => {
    const { session } = await startQuiz({ speciesList: ALL_SPECIES, tables: { settings: { isMuted: true } } });
    const groupCounts = [];

    await solveRound(session, ({ choices }) => groupCounts.push(countSilhouetteGroups(choices)));

    expect(groupCounts).toEqual(Array(10).fill(3));
  });
});
