import type { CalendarSettings } from '../calendar/tables';
import type { Language } from '../i18n/language';
import type { Method } from './types';

const METHODS_BY_COUNTRY: Partial<Record<string, Method>> = {
  AT: 'diyanet',
  BE: 'diyanet',
  CH: 'diyanet',
  DE: 'diyanet',
  NL: 'diyanet',
  TR: 'diyanet',
  CA: 'isna',
  US: 'isna',
  SA: 'ummalqura',
};

/** Returns the method that the user's mosque most likely follows. `country` is the city's ISO code. */
export function getDefaultMethod(language: Language, country: string): Method {
  return language === 'tr' ? 'diyanet' : (METHODS_BY_COUNTRY[country] ?? 'mwl');
}

export function getDefaultCalendarSource(
  method: Method,
): CalendarSettings['source'] {
  return method === 'diyanet' ? 'diyanet' : 'ummalqura';
}
