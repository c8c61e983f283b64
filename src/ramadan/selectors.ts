import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Supplication } from '../library/bundleSchema';
import { selectBundle } from '../library/selectors';
import {
  selectNextIftarDay,
  selectPrayerConfig,
  selectPrayerPeriod,
} from '../prayer/selectors';
import { selectCurrentMinute } from '../state/deviceSlice';
import type { RootState } from '../state/types';
import { selectDocument, selectRow, selectRows } from '../storage/selectors';
import { listDatesOfMonth, type IsoDate, type IsoMonth } from '../time/isoDate';
import type { Instant } from '../time/units';
import { countDaysToMakeUp } from './fastRules';
import { findRamadanPhase, type ActivePhase, type RamadanPhase } from './phase';
import {
  eidGreetingDocument,
  fastingDaysTable,
  owedFastsDocument,
  type FastingDay,
  type FastStatus,
} from './tables';

/** Returns the same reference until a field of the phase changes. */
export const selectRamadanPhase = createSelector(
  [selectCurrentMinute, selectPrayerConfig],
  (now, config): RamadanPhase | null => config && findRamadanPhase(now, config),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

/** The fast's next target if it coincides with the next prayer, so that one countdown serves both. */
export function selectSharedTargetName(
  state: RootState,
): ActivePhase['targetName'] | null {
  const phase = selectRamadanPhase(state);
  return phase?.kind === 'active' &&
    phase.targetAt === selectPrayerPeriod(state)?.next.at
    ? phase.targetName
    : null;
}

/** In Ramadan, from Isha to Fajr: the night's imsak, if it precedes Fajr. */
export function selectImsakBeforeFajr(state: RootState): Instant | null {
  const day = selectNextIftarDay(state);
  const isRamadanNight =
    selectRamadanPhase(state)?.kind === 'active' &&
    selectPrayerPeriod(state)?.next.name === 'fajr';
  return isRamadanNight && day && day.imsak < day.fajr ? day.imsak : null;
}

export function selectIsEidDismissed(state: RootState, eidId: string): boolean {
  return selectDocument(state, eidGreetingDocument).dismissedEidId === eidId;
}

export function selectIftarSupplication(
  state: RootState,
): Supplication | undefined {
  const { supplications, supplicationSchedule } = selectBundle(state);
  return supplications.find(({ id }) => id === supplicationSchedule.iftar);
}

function selectFastingDays(state: RootState): Record<IsoDate, FastingDay> {
  return selectRows(state, fastingDaysTable);
}

export function selectFastStatus(state: RootState, date: IsoDate): FastStatus {
  return selectRow(state, fastingDaysTable, date)?.status ?? 'unmarked';
}

/** Returns the same reference until a status of `month` changes, also across reloads. */
export const selectMonthStatuses = createSelector(
  [selectFastingDays, (_: RootState, month: IsoMonth) => month],
  (days, month): Record<IsoDate, FastStatus> =>
    Object.fromEntries(
      listDatesOfMonth(month).map(date => [
        date,
        days[date]?.status ?? 'unmarked',
      ]),
    ),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

export function selectOwedDayCount(state: RootState): number {
  return selectDocument(state, owedFastsDocument).dayCount;
}

/** Valid only once all of `fastingDaysTable` is loaded. */
export const selectMakeUpDayCount = createSelector(
  [selectFastingDays, selectOwedDayCount],
  (days, owedDayCount) => countDaysToMakeUp(Object.values(days), owedDayCount),
);
