import type { AppThunk } from '../state/types';
import type { Instant } from '../time/units';
import { selectWidgetInputs } from './selectors';
import { buildWidgetContent } from './snapshot';
import type { WidgetContent, WidgetSnapshot } from './types';

export function serializeSnapshot(
  content: WidgetContent,
  writtenAt: Instant,
): string {
  return JSON.stringify({ writtenAt, ...content } satisfies WidgetSnapshot);
}

function hasSameContent(storedJson: string, content: WidgetContent): boolean {
  try {
    const { writtenAt } = JSON.parse(storedJson) as WidgetSnapshot;
    return storedJson === serializeSnapshot(content, writtenAt);
  } catch {
    // The stored snapshot is absent or malformed.
    return false;
  }
}

/** Writes the snapshot if its content differs from the stored one. Never rejects. */
export function synchronizeWidgets(): AppThunk<Promise<void>> {
  return (_, getState, { services: { clock, widgets }, taskQueue }) =>
    taskQueue.run('widgets', async () => {
      try {
        const storedJson = await widgets.readSnapshot();
        const content = buildWidgetContent(selectWidgetInputs(getState()));
        if (!hasSameContent(storedJson, content)) {
          await widgets.writeSnapshot(serializeSnapshot(content, clock.now()));
        }
      } catch (error) {
        // The next resume or background run retries.
        console.warn('Failed to write the widget snapshot', error);
      }
    });
}
