import { v4 as createUuid } from 'uuid';
import { selectBundle } from '../library/selectors';
import { selectLimits } from '../premium/selectors';
import { selectDeviceDate } from '../state/deviceSlice';
import type { AppThunk } from '../state/types';
import { selectDocument } from '../storage/selectors';
import { updateDocument, updateRow, type WriteThunk } from '../storage/write';
import type { IsoDate } from '../time/isoDate';
import { resolveDraw, type DrawRequest, type DrawResult } from './drawRules';
import { drawStateDocument, moodDraws, type MoodDraw } from './tables';

function appendToHistory(date: IsoDate, draw: MoodDraw): WriteThunk {
  return updateRow(moodDraws, date, day => ({
    date,
    draws: [...(day?.draws ?? []), draw],
  }));
}

/** Draws a text for a mood tap or an Another. A failed write does not change the result. */
export function drawText(request: DrawRequest): AppThunk<Promise<DrawResult>> {
  return (dispatch, getState, { services, taskQueue }) =>
    taskQueue.run('moods/draw', async () => {
      const date = selectDeviceDate(getState());
      const result = resolveDraw(request, {
        state: selectDocument(getState(), drawStateDocument),
        date,
        texts: selectBundle(getState()).texts,
        limits: selectLimits(getState()),
        random: Math.random(),
      });
      if (result.status === 'drawn') {
        await dispatch(updateDocument(drawStateDocument, result.nextState));
        // Not awaited: the text should show before the history's database has opened.
        dispatch(
          appendToHistory(date, {
            id: createUuid(),
            moodId: request.moodId,
            textId: result.textId,
            drawnAt: new Date(services.clock.now()).toISOString(),
            trigger: request.currentTextId ? 'another' : 'moodTap',
          }),
        );
      }
      return result;
    });
}
