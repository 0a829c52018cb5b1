import { createAppStore } from '../../store/createAppStore';
import { createFakeServices, createMemoryStorage } from './fakes';

/** Sunday 10 January 2027, 10:00 local time. */
export const START_TIME = new Date(2027, 0, 10, 10).getTime();

const runningStores = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

afterEach(() => {
  runningStores.forEach(stopStore);
});

/** Starts the real store on fake services. `tables` is the stored data by table name; other options replace services. */
export async function startStore({ tables, ...overrides } = {}) {
  const store = createAppStore(createFakeServices({ storage: createMemoryStorage(tables), ...overrides }));
  runningStores.add(store);
  await store.startStore();
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

export function stopStore(store) {
  store.disposeStore();
  runningStores.delete(store);
}
