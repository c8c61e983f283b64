import { calendarSettingsDocument } from '../calendar/tables';
import { updateDocument, type WriteThunk } from '../storage/write';
import { getDefaultCalendarSource } from './defaults';
import { selectPrayerSettings } from './selectors';
import { MAX_ADJUSTMENT_MINUTES, prayerSettingsDocument } from './tables';
import type { Madhab, Method, PrayerName } from './types';

/** A change of `method` also preselects its Hijri calendar, unless the user has set one. */
export function setMethod(method: Method): WriteThunk {
  return async (dispatch, getState) => {
    if (selectPrayerSettings(getState()).method === method) {
      return true;
    }
    const isStored = await dispatch(
      updateDocument(prayerSettingsDocument, { method }),
    );
    if (!isStored) {
      return false;
    }
    const source = getDefaultCalendarSource(method);
    return dispatch(
      updateDocument(calendarSettingsDocument, ({ isCustomized }) =>
        isCustomized ? {} : { source },
      ),
    );
  };
}

export function setMadhab(madhab: Madhab): WriteThunk {
  return updateDocument(prayerSettingsDocument, { madhab });
}

/** Moves the adjustment of `name` by one minute, within ±MAX_ADJUSTMENT_MINUTES. */
export function stepAdjustment(
  name: PrayerName,
  direction: -1 | 1,
): WriteThunk {
  return updateDocument(prayerSettingsDocument, ({ adjustments }) => {
    const minutes = adjustments[name] + direction;
    return Math.abs(minutes) > MAX_ADJUSTMENT_MINUTES
      ? {}
      : { adjustments: { ...adjustments, [name]: minutes } };
  });
}

export function resetAdjustments(): WriteThunk {
  const { adjustments } = prayerSettingsDocument.defaultValue;
  return updateDocument(prayerSettingsDocument, { adjustments });
}
