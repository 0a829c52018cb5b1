import * as fc from 'fast-check';
import { createGateQuestion } from '../../store/gate/gateRules';
import { buyUnlock, createSpiedBilling, restoreUnlock } from '../support/billing';
import { createSeededRandom } from '../../dev/seededRandom';
import { START_TIME, startStore, stopStore } from '../support/startStore';

const DISTINCT_PRODUCT_COUNT = 26;

function answerWrongly({ gate }, answerCount) {
  for (let index = 0; index < answerCount; index++) gate.submitAnswer(gate.createQuestion(), 0);
}

function answerCorrectly({ gate }) {
  const question = gate.createQuestion();
  return gate.submitAnswer(question, question.product);
}

async function restartStore(store) {
  await jest.advanceTimersByTimeAsync(0);
  stopStore(store);
  return startStore({ storage: store.services.storage });
}

describe('question', () => {
  test('multiplies two numbers from 3 to 9', () => {
    const factors = [3, 4, 5, 6, 7, 8, 9];

    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const { left, right, product } = createGateQuestion(createSeededRandom(seed));

        expect(factors).toEqual(expect.arrayContaining([left, right]));
        expect(product).toBe(left * right);
      }),
      { seed: 1 },
    );
  });

  test('is uniform over the distinct products', () => {
    const random = createSeededRandom(1);
    const countsByProduct = new Map();

    for (let index = 0; index < DISTINCT_PRODUCT_COUNT * 1000; index++) {
      const { product } = createGateQuestion(random);
      countsByProduct.set(product, (countsByProduct.get(product) ?? 0) + 1);
    }

    expect(countsByProduct.size).toBe(DISTINCT_PRODUCT_COUNT);
    expect(Math.min(...countsByProduct.values())).toBeGreaterThan(880);
    expect(Math.max(...countsByProduct.values())).toBeLessThan(1120);
  });

  test('never repeats the previous answer', async () => {
    const { gate } = await startStore();

    const products = Array.from({ length: 500 }, () => gate.createQuestion().product);

    expect(products.filter((product, index) => product === products[index - 1])).toEqual([]);
  });
});

describe('lockout', () => {
  test.each([
    [2, 0],
    [3, 30],
  ])('after %i wrong answers lasts %i s', async (answerCount, seconds) => {
    const store = await startStore();

    answerWrongly(store, answerCount);

    expect(store.gate.getLockoutSeconds()).toBe(seconds);
  });

  test('needs the wrong answers to be consecutive', async () => {
    const store = await startStore();

    answerWrongly(store, 2);
    answerCorrectly(store);
    answerWrongly(store, 2);

    expect(store.gate.getLockoutSeconds()).toBe(0);
  });

  test.each([
    [29_999, false],
    [30_000, true],
  ])('after %i ms, a correct answer passes: %s', async (elapsedMs, isPassed) => {
    const store = await startStore();
    answerWrongly(store, 3);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(answerCorrectly(store)).toBe(isPassed);
  });

  test('continues across a restart', async () => {
    const store = await startStore();
    answerWrongly(store, 3);
    await jest.advanceTimersByTimeAsync(10_000);

    const restartedStore = await restartStore(store);

    expect(restartedStore.gate.getLockoutSeconds()).toBe(20);
  });

  test('counts wrong answers from before a restart', async () => {
    const store = await startStore();
    answerWrongly(store, 2);
    const restartedStore = await restartStore(store);

    answerWrongly(restartedStore, 1);

    expect(restartedStore.gate.getLockoutSeconds()).toBe(30);
  });

  test('is not lengthened by a backward clock change', async () => {
    const store = await startStore();
    answerWrongly(store, 3);

    jest.setSystemTime(START_TIME - 3_600_000);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(answerCorrectly(store)).toBe(true);
  });
});

describe('authorization', () => {
  test('does not survive a restart', async () => {
    const store = await startStore();
    store.gate.authorize();

    const restartedStore = await restartStore(store);

    expect(restartedStore.gate.state.getState().isAuthorized).toBe(false);
  });

  test.each([
    ['background', false],
    ['inactive', true],
  ])('when the app status becomes %s, is kept: %s', async (appStatus, isAuthorized) => {
    const store = await startStore();
    store.gate.authorize();

    store.services.setAppStatus(appStatus);

    expect(store.gate.state.getState()).toEqual({ isAuthorized });
  });

  test.each([
    ['purchase', buyUnlock],
    ['restore', restoreUnlock],
  ])('survives the background during a %s', async (_name, startRequest) => {
    const store = await startStore({ billing: createSpiedBilling({ delayMs: 5000 }) });
    store.gate.authorize();
    await startRequest(store);

    store.services.setAppStatus('background');

    expect(store.gate.state.getState().isAuthorized).toBe(true);
  });

  test('ends in the background once the purchase has finished', async () => {
    const store = await startStore();
    store.gate.authorize();
    await buyUnlock(store);

    store.services.setAppStatus('background');

    expect(store.gate.state.getState().isAuthorized).toBe(false);
  });
});
