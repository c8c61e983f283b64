import { alertsStates } from './alerts';
import { backupStates } from './backup';
import { calendarStates } from './calendar';
import { dhikrStates } from './dhikr';
import { journalStates } from './journal';
import { libraryStates } from './library';
import { lookingBackStates } from './lookingBack';
import { onboardingStates } from './onboarding';
import { placesStates } from './places';
import { prayerStates } from './prayer';
import { prayerLogStates } from './prayerLog';
import { premiumStates } from './premium';
import { programsStates } from './programs';
import { qiblaStates } from './qibla';
import { ramadanStates } from './ramadan';
import { settingsStates } from './settings';
import { shareStates } from './share';
import { todayStates } from './today';

/**
 * Every screen and state, for the screenshots and the accessibility tests.
 * Each is `{ name, path, scenario, prepare }`; only `name` is required.
 * `prepare({ app, page, t })` must work in every language, and must wait for its result.
 */
export const SCREEN_STATES = [
  ...todayStates,
  ...settingsStates,
  ...onboardingStates,
  ...placesStates,
  ...prayerStates,
  ...calendarStates,
  ...libraryStates,
  ...journalStates,
  ...programsStates,
  ...backupStates,
  ...alertsStates,
  ...premiumStates,
  ...shareStates,
  ...ramadanStates,
  ...qiblaStates,
  ...dhikrStates,
  ...prayerLogStates,
  ...lookingBackStates,
];
