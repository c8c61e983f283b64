import type { WidgetService } from '../../src/services/widgetService';
import type { Instant } from '../../src/time/units';
import type { TimedEntry } from '../../src/widgets/types';
import type { StandInContext } from './context';

export interface WidgetsState {
  /** Empty until the first write. */
  snapshotJson: string;
  writeCount: number;
  failsWrites: boolean;
}

/** The rule by which the Kotlin and Swift widgets pick an entry. */
export function findCurrentEntry<Entry extends TimedEntry>(
  entries: Entry[],
  now: Instant,
): Entry | undefined {
  return entries.find(({ start, end }) => start <= now && now < end);
}

export function createWidgetsStandIn({
  controls,
}: StandInContext): WidgetService {
  const control = controls.create<WidgetsState>('widgets', {
    snapshotJson: '',
    writeCount: 0,
    failsWrites: false,
  });
  return {
    readSnapshot: async () => control.get().snapshotJson,
    async writeSnapshot(snapshotJson) {
      const { failsWrites, writeCount } = control.get();
      if (failsWrites) {
        throw new Error('The widgets control has failsWrites set');
      }
      control.set({ snapshotJson, writeCount: writeCount + 1 });
    },
  };
}
