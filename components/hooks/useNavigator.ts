import { router, useNavigation, type Href } from 'expo-router';
import { useMemo } from 'react';
import { useAppStore } from './useAppStore';

/** Where the gate leads once it is passed. `play` returns to the child. */
export type GateDestination = 'parent' | 'purchase' | 'play';

export interface Navigator {
  push(href: Href): void;
  replace(href: Href): void;
  goBack(): void;
  goHome(): void;
  openGate(destination: GateDestination): void;
  openSpecies(speciesId: string): void;
}

/** Navigation in which a double tap counts once. */
export function useNavigator(): Navigator {
  const { input } = useAppStore();
  const navigation = useNavigation();

  return useMemo(() => {
    function navigateOnce(navigate: () => void): void {
      if (!navigation.isFocused()) return;
      input.ignoreTapsBriefly();
      navigate();
    }

    const push = (href: Href): void => navigateOnce(() => router.push(href));
    return {
      push,
      replace: (href) => navigateOnce(() => router.replace(href)),
      goBack: () => navigateOnce(() => (router.canGoBack() ? router.back() : router.replace('/'))),
      goHome: () => navigateOnce(() => router.dismissTo('/')),
      openGate: (destination) => push({ pathname: '/gate', params: { destination } }),
      openSpecies: (speciesId) => push(`/beetle/${speciesId}`),
    };
  }, [input, navigation]);
}
