import { v4 as createUuid } from 'uuid';
import { setCity } from '../../places/thunks';
import { setMadhab, setMethod } from '../../prayer/thunks';
import type { Madhab, Method } from '../../prayer/types';
import type { City } from '../../services/geoService';
import { selectLanguage } from '../../settings/selectors';
import { settingsDocument } from '../../settings/settingsDocument';
import { updateDocument, type WriteThunk } from '../../storage/write';

/** `installId` ends onboarding, so it is written last and only if all else is stored. */
export function finishOnboarding(
  city: City,
  method: Method,
  madhab: Madhab,
): WriteThunk {
  return async (dispatch, getState) => {
    const writes = [
      setMethod(method),
      setMadhab(madhab),
      setCity(city),
      updateDocument(settingsDocument, {
        language: selectLanguage(getState()),
        installId: createUuid(),
      }),
    ];
    for (const write of writes) {
      if (!(await dispatch(write))) {
        return false;
      }
    }
    return true;
  };
}
