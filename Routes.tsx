import { ExpoRoot } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useLocale } from './components/hooks/useAppStore';
import { useStaggeredTasks } from './components/hooks/useStaggeredTasks';
import { LANGUAGE_LOADERS } from './store/i18n/languageLoaders';

const routeModules = require.context('./app', true, /\.tsx$/);
const routeLoaders = routeModules.keys().map((key) => () => routeModules(key));

/** This module exports only a component, so that Fast Refresh stops here and keeps the store. */
export function Routes(): ReactNode {
  const { loadClips } = LANGUAGE_LOADERS[useLocale().language];
  // These would otherwise load during the first tap that needs them.
  useStaggeredTasks(useMemo(() => [loadClips, ...routeLoaders], [loadClips]));
  return <ExpoRoot context={routeModules} />;
}
