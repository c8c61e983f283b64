import { useEffect } from 'react';
import { selectFastStatus } from '../../ramadan/selectors';
import { fastingDaysTable, type FastStatus } from '../../ramadan/tables';
import { setFastStatus } from '../../ramadan/thunks';
import { useAppDispatch, useAppSelector, useServices } from '../../state/hooks';
import { loadRows } from '../../storage/load';
import type { IsoDate } from '../../time/isoDate';

interface FastStatusState {
  status: FastStatus;
  setStatus: (status: FastStatus) => void;
}

/** Loads only the row of `date`. */
export function useFastStatus(date: IsoDate): FastStatusState {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const status = useAppSelector(state => selectFastStatus(state, date));

  useEffect(() => {
    dispatch(loadRows(fastingDaysTable, [date]));
  }, [dispatch, date]);

  function setStatus(nextStatus: FastStatus): void {
    haptics.play('tap');
    dispatch(setFastStatus(date, nextStatus));
  }

  return { status, setStatus };
}
