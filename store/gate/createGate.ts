import * as v from 'valibot';
import { createStore } from 'zustand';
import type { Purchase } from '../billing/createPurchase';
import type { Device } from '../device/createDevice';
import type { ExternalLink, Services, Unsubscribe } from '../services';
import type { Database, ReadonlyStore } from '../storage/createDatabase';
import { countSchema, timestampSchema } from '../storage/schemas';
import type { Timer } from '../timer/createTimer';
import { createGateQuestion, type GateQuestion } from './gateRules';

const MAX_WRONG_ANSWER_COUNT = 3;
const LOCKOUT_MS = 30_000;

const gateSchema = v.object({
  wrongAnswerCount: v.fallback(countSchema, 0),
  lockedUntil: v.fallback(v.nullable(timestampSchema), null),
});

type GateData = v.InferOutput<typeof gateSchema>;

const EMPTY_GATE: GateData = v.getFallbacks(gateSchema);

export interface Gate {
  /** Held in memory only. */
  state: ReadonlyStore<{ isAuthorized: boolean }>;
  start(): Unsubscribe;
  createQuestion(): GateQuestion;
  /** Whole seconds until the keypad works again, or 0. */
  getLockoutSeconds(): number;
  /** Returns whether the gate was passed. Passing it ends Rest. */
  submitAnswer(question: GateQuestion, answer: number): boolean;
  authorize(): void;
  endAuthorization(): void;
  /** Ends the authorization, or rejects and keeps it when the browser does not open. */
  openLink(link: ExternalLink): Promise<void>;
}

interface Dependencies {
  services: Services;
  database: Database;
  device: Device;
  purchase: Purchase;
  timer: Timer;
}

export function createGate({ services, database, device, purchase, timer }: Dependencies): Gate {
  const table = database.createTable<GateData>({ name: 'gate', version: 1, schema: gateSchema, emptyData: EMPTY_GATE });
  const state = createStore(() => ({ isAuthorized: false }));
  let previousProduct: number | undefined;

  function getLockoutSeconds(): number {
    const remainingMs = (table.getState().lockedUntil ?? 0) - services.clock.getWallTime();
    // More than the full lockout remains only after a backward clock change, which must not lock a parent out.
    return remainingMs > 0 && remainingMs <= LOCKOUT_MS ? Math.ceil(remainingMs / 1000) : 0;
  }

  function recordWrongAnswer(): void {
    const wrongAnswerCount = table.getState().wrongAnswerCount + 1;
    void table.save(
      wrongAnswerCount < MAX_WRONG_ANSWER_COUNT
        ? { wrongAnswerCount, lockedUntil: null }
        : { wrongAnswerCount: 0, lockedUntil: services.clock.getWallTime() + LOCKOUT_MS },
    );
  }

  function endAuthorization(): void {
    state.setState({ isAuthorized: false });
  }

  return {
    state,
    getLockoutSeconds,
    endAuthorization,
    authorize: () => state.setState({ isAuthorized: true }),
    // The store's payment sheet sends an Android app to the background.
    start: () => device.addStatusListener('background', () => !purchase.isBusy() && endAuthorization()),
    createQuestion() {
      const question = createGateQuestion(services.random, previousProduct);
      previousProduct = question.product;
      return question;
    },
    submitAnswer(question, answer) {
      if (getLockoutSeconds() > 0) return false;
      if (answer !== question.product) {
        recordWrongAnswer();
        return false;
      }
      void table.save(EMPTY_GATE);
      timer.endRest();
      return true;
    },
    async openLink(link) {
      await services.openLink(link);
      endAuthorization();
    },
  };
}
