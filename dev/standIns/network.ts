import type { ControlRegistry } from '../controls';

/** Longer than every timeout of the app. */
const SLOW_RESPONSE_MS = 60_000;

export interface NetworkState {
  condition: 'online' | 'slow' | 'offline';
}

export function createNetworkControl(controls: ControlRegistry): void {
  controls.create<NetworkState>('network', { condition: 'online' });
}

/** Resolves at once, resolves late or rejects, as the `network` control says. */
export async function simulateRequest(
  controls: ControlRegistry,
): Promise<void> {
  const { condition } = controls.get<NetworkState>('network').get();
  if (condition === 'offline') {
    throw new Error('Request failed: network condition is "offline"');
  }
  if (condition === 'slow') {
    await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
  }
}
