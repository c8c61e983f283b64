import * as v from 'valibot';
import { idSchema, isoDateSchema } from '../storage/fieldSchemas';
import { dayIndexSchema } from './progress';

export const dailyCompletionsSchema = v.object({
  /** The device's date when the days were marked done. */
  date: isoDateSchema,
  completions: v.array(
    v.object({ programId: idSchema, dayIndex: dayIndexSchema }),
  ),
});

export type DailyCompletions = v.InferOutput<typeof dailyCompletionsSchema>;

/** Returns the union of two rows of one date; `stored` itself if `incoming` adds nothing. */
export function mergeCompletions(
  stored: DailyCompletions,
  incoming: DailyCompletions,
): DailyCompletions {
  const additions = incoming.completions.filter(
    ({ programId, dayIndex }) =>
      !stored.completions.some(
        existing =>
          existing.programId === programId && existing.dayIndex === dayIndex,
      ),
  );
  return additions.length === 0
    ? stored
    : { ...stored, completions: [...stored.completions, ...additions] };
}
