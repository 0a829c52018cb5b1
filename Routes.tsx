import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

/** This module exports only a component, so that Fast Refresh stops here and keeps the store. */
export function Routes(): ReactNode {
  return <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />;
}
