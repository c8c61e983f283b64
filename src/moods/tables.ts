import * as v from 'valibot';
import {
  idSchema,
  isoDateSchema,
  timestampSchema,
} from '../storage/fieldSchemas';
import { defineDocument, type Table } from '../storage/table';

const moodDrawSchema = v.object({
  id: idSchema,
  moodId: idSchema,
  textId: idSchema,
  drawnAt: timestampSchema,
  /** Only a `moodTap` says how the user felt; `another` follows one. */
  trigger: v.picklist(['moodTap', 'another']),
});

const moodDrawDaySchema = v.object({
  date: isoDateSchema,
  /** Oldest first. */
  draws: v.array(moodDrawSchema),
});

export type MoodDraw = v.InferOutput<typeof moodDrawSchema>;
export type MoodDrawDay = v.InferOutput<typeof moodDrawDaySchema>;

function mergeDrawDays(
  stored: MoodDrawDay,
  imported: MoodDrawDay,
): MoodDrawDay {
  const storedIds = new Set(stored.draws.map(draw => draw.id));
  const newDraws = imported.draws.filter(draw => !storedIds.has(draw.id));
  if (newDraws.length === 0) {
    return stored;
  }
  const draws = [...stored.draws, ...newDraws].sort(
    (first, second) => Date.parse(first.drawnAt) - Date.parse(second.drawnAt),
  );
  return { date: stored.date, draws };
}

/** The full history, one row per device date. The draw rules never read it. */
export const moodDraws: Table<MoodDrawDay> = {
  name: 'moodDraws',
  loading: 'onDemand',
  schema: moodDrawDaySchema,
  getId: day => day.date,
  merge: mergeDrawDays,
};

const moodTapSchema = v.object({
  moodId: idSchema,
  /** The text that the tap drew, then one for each Another. */
  textIds: v.array(idSchema),
});

const drawStateSchema = v.object({
  /** The device date that `taps` belongs to. */
  date: v.nullable(isoDateSchema),
  taps: v.array(moodTapSchema),
  /** The texts shown last, across all moods and dates; oldest first. */
  recentTextIds: v.array(idSchema),
});

export type MoodTap = v.InferOutput<typeof moodTapSchema>;
export type DrawState = v.InferOutput<typeof drawStateSchema>;

/** Everything that the draw rules need. */
export const drawStateDocument = defineDocument<DrawState>({
  name: 'drawState',
  schema: drawStateSchema,
  defaultValue: { date: null, taps: [], recentTextIds: [] },
});

export const MOOD_TABLES: Table[] = [moodDraws, drawStateDocument];
