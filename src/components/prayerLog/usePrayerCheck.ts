import { selectIsPrayerChecked } from '../../prayerLog/selectors';
import type { DailyPrayer } from '../../prayerLog/tables';
import { setPrayerChecked } from '../../prayerLog/thunks';
import { selectCurrentMinute } from '../../state/deviceSlice';
import { useAppDispatch, useAppSelector, useServices } from '../../state/hooks';
import type { IsoDate } from '../../time/isoDate';
import type { Instant } from '../../time/units';

export interface ScheduledPrayer {
  date: IsoDate;
  prayer: DailyPrayer;
  startsAt: Instant;
}

interface PrayerCheckState {
  isChecked: boolean;
  isEnabled: boolean;
  toggleCheck: () => void;
}

/** The caller loads the row of `date`. */
export function usePrayerCheck({
  date,
  prayer,
  startsAt,
}: ScheduledPrayer): PrayerCheckState {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const isChecked = useAppSelector(state =>
    selectIsPrayerChecked(state, date, prayer),
  );
  const hasStarted = useAppSelector(
    state => selectCurrentMinute(state) >= startsAt,
  );

  function toggleCheck(): void {
    haptics.play('tap');
    dispatch(setPrayerChecked(date, prayer, !isChecked));
  }

  // A change of city can move a checked prayer into the future; it stays removable.
  return { isChecked, isEnabled: hasStarted || isChecked, toggleCheck };
}
