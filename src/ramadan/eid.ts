import type { HijriDate } from '../calendar/hijri';

const SHAWWAL = 10;
const DHU_AL_HIJJAH = 12;
const EID_AL_FITR_LAST_DAY = 3;
const EID_AL_ADHA_FIRST_DAY = 10;
const EID_AL_ADHA_LAST_DAY = 13;

export type EidName = 'fitr' | 'adha';

/** Returns the Eid that includes the given date. */
export function findEid({ month, day }: HijriDate): EidName | null {
  if (month === SHAWWAL && day <= EID_AL_FITR_LAST_DAY) {
    return 'fitr';
  }
  return month === DHU_AL_HIJJAH &&
    day >= EID_AL_ADHA_FIRST_DAY &&
    day <= EID_AL_ADHA_LAST_DAY
    ? 'adha'
    : null;
}

/** True on the first day of Eid al-Fitr and the four days of Eid al-Adha. */
export function isNonFastingDay(hijriDate: HijriDate): boolean {
  const eid = findEid(hijriDate);
  return eid === 'adha' || (eid === 'fitr' && hijriDate.day === 1);
}
