import { saveRows, updateDocument, type WriteThunk } from '../storage/write';
import type { IsoDate } from '../time/isoDate';
import {
  eidGreetingDocument,
  fastingDaysTable,
  owedFastsDocument,
  type FastStatus,
} from './tables';

export function setFastStatus(date: IsoDate, status: FastStatus): WriteThunk {
  return (dispatch, _, { services }) => {
    const updatedAt = new Date(services.clock.now()).toISOString();
    return dispatch(saveRows(fastingDaysTable, [{ date, status, updatedAt }]));
  };
}

export function setOwedDayCount(dayCount: number): WriteThunk {
  return (dispatch, _, { services }) => {
    const updatedAt = new Date(services.clock.now()).toISOString();
    return dispatch(updateDocument(owedFastsDocument, { dayCount, updatedAt }));
  };
}

export function dismissEidGreeting(eidId: string): WriteThunk {
  return updateDocument(eidGreetingDocument, { dismissedEidId: eidId });
}
