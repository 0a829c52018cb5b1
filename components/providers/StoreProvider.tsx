import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { AppStore } from '../../store/createAppStore';
import type { Locale } from '../../store/i18n/createLocale';

export const StoreContext = createContext<AppStore | undefined>(undefined);
// Nearly every text, icon and control reads these two, and a context is cheaper to mount than a subscription.
export const LocaleContext = createContext<Locale | undefined>(undefined);
export const ReducedMotionContext = createContext(false);

/** Renders nothing until the store has loaded, so no screen reads or writes a table before then. */
export function StoreProvider({ store, children }: PropsWithChildren<{ store: AppStore }>): ReactNode {
  const isReady = useStore(store.lifecycle, (state) => state.isReady);
  const locale = useStore(store.localization.state);
  const isReducedMotion = useStore(store.device.state, (state) => state.isReducedMotion);
  return (
    <StoreContext value={store}>
      <LocaleContext value={locale}>
        <ReducedMotionContext value={isReducedMotion}>{isReady && children}</ReducedMotionContext>
      </LocaleContext>
    </StoreContext>
  );
}
