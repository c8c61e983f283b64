import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

export function renderInto(
  container: HTMLElement,
  element: ReactElement,
): void {
  AppRegistry.registerComponent('Root', () => () => element);
  AppRegistry.runApplication('Root', { rootTag: container });
}
