import { isTextLocked } from '../library/access';
import type { LibraryText } from '../library/bundleSchema';
import type { Limits } from '../premium/limits';
import type { IsoDate } from '../time/isoDate';
import type { DrawState, MoodTap } from './tables';

const RECENT_TEXT_COUNT = 20;
const NO_TAPS: MoodTap[] = [];

export interface DrawRequest {
  moodId: string;
  /** The text on screen, if the request comes from Another. */
  currentTextId?: string;
}

interface DrawContext {
  state: DrawState;
  date: IsoDate;
  texts: LibraryText[];
  limits: Limits;
  /** A number in [0, 1). */
  random: number;
}

export type DrawResult =
  | { status: 'drawn'; textId: string; nextState: DrawState }
  | { status: 'limitReached'; reason: 'draws' | 'another' };

export function getTapsOnDate(state: DrawState, date: IsoDate): MoodTap[] {
  return state.date === date ? state.taps : NO_TAPS;
}

/** Picks among the candidates not shown recently, or else the one shown longest ago. */
function pickTextId(
  candidateIds: string[],
  recentTextIds: string[],
  random: number,
): string {
  const unseenIds = candidateIds.filter(id => !recentTextIds.includes(id));
  return unseenIds.length > 0
    ? unseenIds[Math.floor(random * unseenIds.length)]
    : recentTextIds.filter(id => candidateIds.includes(id))[0];
}

function appendRecentTextId(recentTextIds: string[], textId: string): string[] {
  return [...recentTextIds.filter(id => id !== textId), textId].slice(
    -RECENT_TEXT_COUNT,
  );
}

/** Returns the tap that an Another counts against. After midnight there is none. */
function findParentTap(
  taps: MoodTap[],
  { moodId, currentTextId }: DrawRequest,
): MoodTap | undefined {
  if (currentTextId === undefined) {
    return undefined;
  }
  const latestFirst = taps.filter(tap => tap.moodId === moodId).reverse();
  return (
    latestFirst.find(tap => tap.textIds.includes(currentTextId)) ??
    latestFirst[0]
  );
}

/** `texts` must hold a free text for the mood, which `validateBundle` guarantees. */
export function resolveDraw(
  request: DrawRequest,
  { state, date, texts, limits, random }: DrawContext,
): DrawResult {
  const { moodId, currentTextId } = request;
  const taps = getTapsOnDate(state, date);
  const parentTap = findParentTap(taps, request);
  if (!parentTap && taps.length >= limits.moodTapsPerDay) {
    return { status: 'limitReached', reason: 'draws' };
  }
  if (parentTap && parentTap.textIds.length > limits.anotherPerTap) {
    return { status: 'limitReached', reason: 'another' };
  }

  const candidateIds = texts
    .filter(text => text.moodIds.includes(moodId))
    .filter(text => !isTextLocked(text, limits))
    .map(text => text.id);
  // A reopened text, or one whose draw could not be stored, may not be listed as recent.
  const recentTextIds = currentTextId
    ? appendRecentTextId(state.recentTextIds, currentTextId)
    : state.recentTextIds;
  const textId = pickTextId(candidateIds, recentTextIds, random);

  const nextTaps = parentTap
    ? taps.map(tap =>
        tap === parentTap ? { moodId, textIds: [...tap.textIds, textId] } : tap,
      )
    : [...taps, { moodId, textIds: [textId] }];
  return {
    status: 'drawn',
    textId,
    nextState: {
      date,
      taps: nextTaps,
      recentTextIds: appendRecentTextId(recentTextIds, textId),
    },
  };
}
