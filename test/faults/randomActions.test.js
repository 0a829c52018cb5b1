import { runRandomActions } from './random/runRandomActions';

// A long run: RANDOM_SEED=7 RANDOM_ACTION_COUNT=10000 npx jest --selectProjects ios --testPathPattern randomActions
const seed = Number(process.env.RANDOM_SEED ?? 1);
const actionCount = Number(process.env.RANDOM_ACTION_COUNT ?? 150);
const REQUIRED_STATES = [
  '/parent',
  '/parent/purchase',
  '/parent/report',
  '/parent/settings',
  '/parent/timer',
  '/results',
  'rest',
  'buy: purchased',
  'unlocked',
  'muted',
];
const TIMEOUT_MS = 300_000 + actionCount * 1000;

// React captures a stack trace for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 6;

test(
  'random actions never crash, bypass the gate, Rest or the entitlement, play while muted or use the network',
  async () => {
    const summary = await runRandomActions({ seed, actionCount });

    if (process.env.RANDOM_ACTION_COUNT) process.stdout.write(`${JSON.stringify(summary, null, 2)}\n`);
    expect(Object.keys(summary.visitCounts)).toEqual(expect.arrayContaining(REQUIRED_STATES));
  },
  TIMEOUT_MS,
);
