import { selectCity } from '../places/selectors';
import type { RootState } from '../state/types';
import type { Helpline } from './bundleSchema';
import { selectBundle } from './selectors';

/** Uses the city's country: these numbers are national, and a device region can be foreign. */
export function selectHelpline(state: RootState): Helpline | undefined {
  const country = selectCity(state)?.country;
  return selectBundle(state).helplines.find(
    helpline => helpline.country === country,
  );
}

export function getPhoneUrl({ phone }: Helpline): string {
  return `tel:${phone.replace(/ /g, '')}`;
}
