import type { HijriDate } from '../calendar/hijri';

const SHAWWAL = 10;
const DHU_AL_HIJJAH = 12;
const EID_AL_ADHA_FIRST_DAY = 10;
const EID_AL_ADHA_LAST_DAY = 13;

export type EidName = 'fitr' | 'adha';

/** Returns the Eid whose first day is the given date. */
export function findEidStartingOn({ month, day }: HijriDate): EidName | null {
  if (month === SHAWWAL && day === 1) {
    return 'fitr';
  }
  return month === DHU_AL_HIJJAH && day === EID_AL_ADHA_FIRST_DAY
    ? 'adha'
    : null;
}

/** True on the first day of Eid al-Fitr and the four days of Eid al-Adha. */
export function isNonFastingDay(hijriDate: HijriDate): boolean {
  const { month, day } = hijriDate;
  const isTashriqDay =
    month === DHU_AL_HIJJAH &&
    day > EID_AL_ADHA_FIRST_DAY &&
    day <= EID_AL_ADHA_LAST_DAY;
  return isTashriqDay || findEidStartingOn(hijriDate) !== null;
}
