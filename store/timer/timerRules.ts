import * as v from 'valibot';
import { countSchema, secondsSchema, timestampSchema } from '../storage/schemas';

export const WARNING_SECONDS = 60;

export const timerSchema = v.object({
  usedSeconds: v.fallback(secondsSchema, 0),
  lastPlayedAt: v.fallback(v.nullable(timestampSchema), null),
  rest: v.fallback(v.nullable(v.object({ endsAt: timestampSchema, durationMs: countSchema })), null),
});

export type TimerData = v.InferOutput<typeof timerSchema>;

export const EMPTY_TIMER: TimerData = v.getFallbacks(timerSchema);

/** Adds play that ends at `now`, and starts Rest when it reaches the limit. */
export function addPlayTime(timer: TimerData, durationMs: number, limitSeconds: number, now: number): TimerData {
  const usedSeconds = Math.round(timer.usedSeconds * 1000 + durationMs) / 1000;
  const limitMs = limitSeconds * 1000;
  const rest = usedSeconds >= limitSeconds ? { endsAt: now + limitMs, durationMs: limitMs } : null;
  return { usedSeconds, lastPlayedAt: now, rest };
}

/** Ends an elapsed Rest, and shortens one that a backward clock change made longer than its duration. */
export function updateRest(timer: TimerData, now: number): TimerData {
  if (!timer.rest) return timer;
  const { endsAt, durationMs } = timer.rest;
  if (now >= endsAt) return EMPTY_TIMER;
  return endsAt - now > durationMs ? { ...timer, rest: { endsAt: now + durationMs, durationMs } } : timer;
}

/** An absence as long as the limit is as good as a Rest. */
export function resetAfterAbsence(timer: TimerData, limitSeconds: number, now: number): TimerData {
  const wasAbsent = timer.lastPlayedAt !== null && now - timer.lastPlayedAt >= limitSeconds * 1000;
  return wasAbsent && !timer.rest ? EMPTY_TIMER : timer;
}

/** Time until the warning, the limit or the end of Rest, whichever is next. */
export function getTimeToNextEventMs(timer: TimerData, limitSeconds: number | undefined, now: number): number {
  if (timer.rest) return timer.rest.endsAt - now;
  if (limitSeconds === undefined) return Infinity;
  const remainingSeconds = limitSeconds - timer.usedSeconds;
  const seconds = remainingSeconds > WARNING_SECONDS ? remainingSeconds - WARNING_SECONDS : remainingSeconds;
  return Math.max(1, Math.round(seconds * 1000));
}
