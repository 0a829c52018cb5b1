import { Stack } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useAppStore, useIsUnlocked } from '../../components/hooks/useAppStore';
import { useScreenFocus } from '../../components/hooks/useScreenFocus';
import { useStackOptions } from '../../components/hooks/useStackOptions';

export const unstable_settings = { anchor: 'index' };

export default function ParentLayout(): ReactNode {
  const { gate } = useAppStore();
  const isUnlocked = useIsUnlocked();
  const screenOptions = useStackOptions();
  useScreenFocus(useMemo(() => ({ pause: gate.endAuthorization }), [gate]));

  return (
    <Stack screenOptions={{ ...screenOptions, gestureEnabled: true }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={isUnlocked}>
        <Stack.Screen name="timer" />
        <Stack.Screen name="report" />
      </Stack.Protected>
    </Stack>
  );
}
