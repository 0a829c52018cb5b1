import { use } from 'react';
import { useStore } from 'zustand';
import type { AppStore } from '../../store/createAppStore';
import type { Locale } from '../../store/i18n/createLocale';
import { getProgress, type BeetleProgress } from '../../store/progress/progressRules';
import type { SettingsData } from '../../store/settings/createSettings';
import { LocaleContext, ReducedMotionContext, StoreContext } from '../providers/StoreProvider';

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useAppStore was called outside StoreProvider');
  return store;
}

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale was called outside StoreProvider');
  return locale;
}

export function useSetting<Key extends keyof SettingsData>(key: Key): SettingsData[Key] {
  return useStore(useAppStore().settings.table, (settings) => settings[key]);
}

export function useIsUnlocked(): boolean {
  return useStore(useAppStore().entitlement.table, (entitlement) => entitlement.isUnlocked);
}

export function useIsReducedMotion(): boolean {
  return use(ReducedMotionContext);
}

/** Re-renders only when the selected value of this species changes. */
export function useBeetleProgress<Value>(speciesId: string, select: (progress: BeetleProgress) => Value): Value {
  return useStore(useAppStore().progress.table, (rows) => select(getProgress(rows, speciesId)));
}
