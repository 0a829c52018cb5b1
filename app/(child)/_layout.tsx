import { Stack, useFocusEffect, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppStore } from '../../components/hooks/useAppStore';
import { useStackOptions } from '../../components/hooks/useStackOptions';
import { RestScreen } from '../../components/rest/RestScreen';
import { RestWarning } from '../../components/rest/RestWarning';

export const unstable_settings = { anchor: 'index' };

export default function ChildLayout(): ReactNode {
  const { timer } = useAppStore();
  const isResting = useStore(timer.table, ({ rest }) => rest !== null);
  const isFocused = useIsFocused();
  const screenOptions = useStackOptions();

  useFocusEffect(useCallback(() => timer.enterChildScreen(), [timer]));

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      {isResting ? <RestScreen /> : <Stack screenOptions={screenOptions} />}
      <RestWarning />
    </>
  );
}
