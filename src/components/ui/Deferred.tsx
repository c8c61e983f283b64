import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` after the rest of the screen is drawn. For content at its end. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
