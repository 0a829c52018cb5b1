import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Unlike `Redirect`, this returns to the Home screen that is already in the stack instead of adding a second. */
export function RedirectHome(): null {
  useFocusEffect(useCallback(() => router.dismissTo('/'), []));
  return null;
}
