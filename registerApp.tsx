import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { StoreProvider } from './components/providers/StoreProvider';
import { Routes } from './Routes';
import { createAppStore } from './store/createAppStore';
import type { Services } from './store/services';

interface Options {
  /** Rendered around the routes, inside the store's provider. */
  Wrapper?: ComponentType<PropsWithChildren>;
}

export function registerApp(services: Services, { Wrapper = Fragment }: Options = {}): void {
  // The root layout hides the splash screen.
  void preventAutoHideAsync();
  const store = createAppStore(services);
  void store.startStore();

  function App(): ReactNode {
    return (
      <StoreProvider store={store}>
        <Wrapper>
          <Routes />
        </Wrapper>
      </StoreProvider>
    );
  }

  registerRootComponent(App);
}
