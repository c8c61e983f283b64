import type { Language } from '../i18n/language';
import type { ContentBundle } from '../library/bundleSchema';
import { selectBundle } from '../library/selectors';
import { selectCityDate, selectPrayerConfig } from '../prayer/selectors';
import type { PrayerConfig } from '../prayer/types';
import { selectFormatLocale, selectLanguage } from '../settings/selectors';
import { selectDeviceDate, selectDeviceTimeZone } from '../state/deviceSlice';
import type { RootState } from '../state/types';
import type { FormatLocale } from '../time/format';
import type { IsoDate } from '../time/isoDate';

/** Everything that the widgets' content depends on. */
export interface WidgetInputs {
  bundle: ContentBundle;
  cityDate: IsoDate;
  config: PrayerConfig | null;
  deviceDate: IsoDate;
  deviceTimeZone: string;
  language: Language;
  locale: FormatLocale;
}

/** Each field keeps its reference until it changes, so results can be compared shallowly. */
export function selectWidgetInputs(state: RootState): WidgetInputs {
  return {
    bundle: selectBundle(state),
    cityDate: selectCityDate(state),
    config: selectPrayerConfig(state),
    deviceDate: selectDeviceDate(state),
    deviceTimeZone: selectDeviceTimeZone(state),
    language: selectLanguage(state),
    locale: selectFormatLocale(state),
  };
}
