import { getEventsOnDate } from '../calendar/events';
import { isRamadanDate } from '../calendar/hijri';
import { getTranslator } from '../i18n/i18n';
import type { Language } from '../i18n/language';
import type { ContentBundle } from '../library/bundleSchema';
import { getDailyMessage } from '../library/dailyMessage';
import { formatCitation } from '../library/formatSource';
import { getCityName } from '../places/cityName';
import { calculatePrayerDay } from '../prayer/calculatePrayerDay';
import { getPrayerLabel } from '../prayer/labels';
import {
  PRAYER_NAMES,
  type PrayerConfig,
  type PrayerDay,
  type PrayerName,
} from '../prayer/types';
import type { Alert, AlertChannel } from '../services/notifier';
import { formatClockTime, type FormatLocale } from '../time/format';
import { addDays, listDates, type IsoDate } from '../time/isoDate';
import { getZonedInstant } from '../time/timeZone';
import { HOUR_MS, MINUTE_MS, type Instant } from '../time/units';
import type { AlertSettings } from './tables';
import { parseTimeOfDay } from './timeOfDay';

/** The number of whole days that are planned after today. */
export const PLAN_DAY_COUNT = 7;

const HOLY_NIGHT_LEAD_MS = HOUR_MS;

/** The app state that alerts depend on. */
export interface AlertInputs {
  bundle: ContentBundle;
  cityDate: IsoDate;
  config: PrayerConfig;
  deviceDate: IsoDate;
  deviceTimeZone: string;
  language: Language;
  locale: FormatLocale;
  settings: AlertSettings;
}

export function hasEnabledAlert(settings: AlertSettings): boolean {
  return (
    PRAYER_NAMES.some(name => settings.prayers[name].enabled) ||
    settings.dailyMessageEnabled ||
    settings.holyNightsEnabled ||
    settings.suhoorLeadMin !== null
  );
}

function formatCityTime(at: Instant, { config, locale }: AlertInputs): string {
  return formatClockTime(at, config.city.timeZone, locale);
}

/** Formats a body such as "Berlin · Imsak 05:58". */
function formatCityWithTime(
  name: string,
  at: Instant,
  inputs: AlertInputs,
): string {
  const cityName = getCityName(inputs.config.city, inputs.language);
  return `${cityName} · ${name} ${formatCityTime(at, inputs)}`;
}

/** The text has clock times only: "in 10 minutes" is wrong when delivery is late. */
function formatPrayerText(
  prayer: PrayerName,
  day: PrayerDay,
  inputs: AlertInputs,
): Pick<Alert, 'title' | 'body'> {
  const { config, language, settings } = inputs;
  const t = getTranslator(language);
  const label = getPrayerLabel(t, prayer, config.method);
  const isIftar = prayer === 'maghrib' && isRamadanDate(day.date, config.hijri);
  const titleKey = settings.notifyLeadMin === 0 ? 'prayerNow' : 'prayerSoon';
  const title = t(`alerts.notification.${titleKey}`, {
    name: isIftar ? t('prayer.iftar') : label,
    time: formatCityTime(day[prayer], inputs),
  });
  if (isIftar) {
    return { title, body: formatCityWithTime(label, day.maghrib, inputs) };
  }
  if (prayer === 'fajr' && day.imsak !== day.fajr) {
    const body = formatCityWithTime(t('prayer.imsak'), day.imsak, inputs);
    return { title, body };
  }
  return { title, body: getCityName(config.city, language) };
}

/** The `prayer` channel may play the user's adhan, and sunrise has no adhan. */
function getSoundChannel(prayer: PrayerName): AlertChannel {
  return prayer === 'sunrise' ? 'reminder' : 'prayer';
}

function listPrayerAlerts(day: PrayerDay, inputs: AlertInputs): Alert[] {
  const { prayers, notifyLeadMin } = inputs.settings;
  return PRAYER_NAMES.filter(prayer => prayers[prayer].enabled).map(prayer => ({
    id: `${prayer}-${day[prayer]}`,
    at: day[prayer] - notifyLeadMin * MINUTE_MS,
    ...formatPrayerText(prayer, day, inputs),
    channel: prayers[prayer].silent ? 'silent' : getSoundChannel(prayer),
    path: 'times',
  }));
}

function listSuhoorAlerts(day: PrayerDay, inputs: AlertInputs): Alert[] {
  const { suhoorLeadMin } = inputs.settings;
  if (suhoorLeadMin === null || !isRamadanDate(day.date, inputs.config.hijri)) {
    return [];
  }
  const t = getTranslator(inputs.language);
  return [
    {
      id: `suhoor-${day.imsak}`,
      at: day.imsak - suhoorLeadMin * MINUTE_MS,
      title: t('alerts.notification.suhoor'),
      body: formatCityWithTime(t('prayer.imsak'), day.imsak, inputs),
      channel: 'suhoor',
      path: 'today',
    },
  ];
}

function listHolyNightAlerts(day: PrayerDay, inputs: AlertInputs): Alert[] {
  const { bundle, config, language, settings } = inputs;
  if (!settings.holyNightsEnabled) {
    return [];
  }
  const t = getTranslator(language);
  return getEventsOnDate(day.date, config.hijri, bundle.events)
    .filter(event => event.isEve)
    .map(event => ({
      id: `holyNight-${event.id}-${day.date}`,
      at: day.maghrib - HOLY_NIGHT_LEAD_MS,
      title: t('alerts.notification.holyNight', {
        name: event.names[language],
      }),
      body: formatCityWithTime(t('prayer.names.maghrib'), day.maghrib, inputs),
      channel: 'reminder',
      path: 'calendar',
    }));
}

function listDailyMessageAlerts(date: IsoDate, inputs: AlertInputs): Alert[] {
  const { bundle, deviceTimeZone, language, settings } = inputs;
  if (!settings.dailyMessageEnabled) {
    return [];
  }
  const { source, translations } = getDailyMessage(date, language, bundle);
  const citation = formatCitation(source, language, bundle);
  const minuteOfDay = parseTimeOfDay(settings.dailyMessageTime);
  return [
    {
      id: `dailyMessage-${date}T${settings.dailyMessageTime}`,
      at: getZonedInstant(date, minuteOfDay, deviceTimeZone),
      title: getTranslator(language)('library.dailyMessage'),
      body: `${translations[language]}\n${citation}`,
      channel: 'reminder',
      path: 'today',
    },
  ];
}

/** Starts yesterday, whose Isha can fall after midnight. */
function listPlanDates(today: IsoDate): IsoDate[] {
  return [addDays(today, -1), ...listDates(today, PLAN_DAY_COUNT + 1)];
}

/**
 * Returns every enabled alert, past ones included, sorted by trigger time.
 * An `id` identifies the event and does not depend on the lead time.
 */
export function listCandidates(inputs: AlertInputs): Alert[] {
  const days = listPlanDates(inputs.cityDate).map(date =>
    calculatePrayerDay(date, inputs.config),
  );
  const deviceDates = listPlanDates(inputs.deviceDate);
  return [
    ...days.flatMap(day => listPrayerAlerts(day, inputs)),
    ...days.flatMap(day => listSuhoorAlerts(day, inputs)),
    ...days.flatMap(day => listHolyNightAlerts(day, inputs)),
    ...deviceDates.flatMap(date => listDailyMessageAlerts(date, inputs)),
  ].sort(compareTriggerTimes);
}

export function compareTriggerTimes(first: Alert, second: Alert): number {
  return first.at - second.at;
}
