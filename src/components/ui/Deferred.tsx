import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` after the rest of the screen is drawn. Use it where they move nothing else. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
