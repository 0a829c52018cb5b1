import * as v from 'valibot';
import { LANGUAGES } from '../i18n/languages';
import type { Database, ReadonlyStore } from '../storage/createDatabase';

export const AUTO_INTERVALS_SECONDS = [3, 5, 8] as const;
export const TIMER_LIMITS_MINUTES = [10, 15, 20, 30, 45] as const;

/** An invalid field takes its default, and the others are kept. */
const settingsSchema = v.object({
  /** `null` follows the device. */
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  isMuted: v.fallback(v.boolean(), false),
  autoIntervalSeconds: v.fallback(v.picklist(AUTO_INTERVALS_SECONDS), 5),
  /** `null` is Off. */
  timerMinutes: v.fallback(v.nullable(v.picklist(TIMER_LIMITS_MINUTES)), null),
});

export type SettingsData = v.InferOutput<typeof settingsSchema>;

export interface Settings {
  table: ReadonlyStore<SettingsData>;
  update(changes: Partial<SettingsData>): void;
}

export function createSettings(database: Database): Settings {
  const table = database.createTable<SettingsData>({
    name: 'settings',
    version: 1,
    schema: settingsSchema,
    emptyData: v.getFallbacks(settingsSchema),
  });
  return { table, update: (changes) => void table.save({ ...table.getState(), ...changes }) };
}
