import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ErrorScreen } from '../components/ErrorScreen';
import { useAppStore } from '../components/hooks/useAppStore';
import { useStackOptions } from '../components/hooks/useStackOptions';
import { AppFrame } from '../components/providers/AppFrame';

export const unstable_settings = { anchor: '(child)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppFrame>
      <ErrorScreen retry={retry} />
    </AppFrame>
  );
}

export default function RootLayout(): ReactNode {
  const isAuthorized = useStore(useAppStore().gate.state, (state) => state.isAuthorized);
  const screenOptions = useStackOptions();
  return (
    <AppFrame>
      <Stack screenOptions={screenOptions}>
        <Stack.Screen name="(child)" />
        <Stack.Screen name="gate" />
        <Stack.Protected guard={isAuthorized}>
          <Stack.Screen name="parent" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
