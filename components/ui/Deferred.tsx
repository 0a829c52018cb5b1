import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Renders its children after the screen's first frame. For secondary content, so that the screen can start to fade in. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
