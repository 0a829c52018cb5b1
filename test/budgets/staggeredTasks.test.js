import { renderHook } from '@testing-library/react-native';
import { TASK_INTERVAL_MS, useStaggeredTasks } from '../../components/hooks/useStaggeredTasks';

beforeEach(() => jest.useFakeTimers());

function renderTasks() {
  const completedNames = [];
  const tasks = ['first', 'second'].map((name) => () => completedNames.push(name));
  return { completedNames, ...renderHook(() => useStaggeredTasks(tasks)) };
}

test.each([
  [0, []],
  [1, ['first']],
  [2, ['first', 'second']],
  [10, ['first', 'second']],
])('after %i intervals the completed tasks are %j', (intervalCount, expectedNames) => {
  const { completedNames } = renderTasks();

  jest.advanceTimersByTime(intervalCount * TASK_INTERVAL_MS);

  expect(completedNames).toEqual(expectedNames);
});

test('unmounting cancels the remaining tasks', () => {
  const { completedNames, unmount } = renderTasks();
  jest.advanceTimersByTime(TASK_INTERVAL_MS);

  unmount();
  jest.advanceTimersByTime(TASK_INTERVAL_MS);

  expect(completedNames).toEqual(['first']);
});
