import { useSyncExternalStore } from 'react';
import type { ControlRegistry } from '../controls';

export function useControl<State extends object>(
  controls: ControlRegistry,
  name: string,
): [State, (changes: Partial<State>) => void] {
  const control = controls.get<State>(name);
  return [useSyncExternalStore(control.subscribe, control.get), control.set];
}
