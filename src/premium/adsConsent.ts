import { updateDocument, type WriteThunk } from '../storage/write';
import { adSettingsDocument } from './tables';

export function setAdsConsent(isGranted: boolean): WriteThunk {
  return updateDocument(adSettingsDocument, {
    adsConsent: isGranted ? 'granted' : 'refused',
  });
}
