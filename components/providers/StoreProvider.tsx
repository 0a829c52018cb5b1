import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { AppStore } from '../../store/createAppStore';

export const StoreContext = createContext<AppStore | undefined>(undefined);

/** Renders nothing until the store has loaded, so no screen reads or writes a table before then. */
export function StoreProvider({ store, children }: PropsWithChildren<{ store: AppStore }>): ReactNode {
  const isReady = useStore(store.lifecycle, (state) => state.isReady);
  return <StoreContext value={store}>{isReady && children}</StoreContext>;
}
