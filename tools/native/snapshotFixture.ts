import { SAMPLE_CITIES } from '../../dev/sampleData/cities';
import { createHijriConfig } from '../../src/calendar/hijri';
import { calendarSettingsDocument } from '../../src/calendar/tables';
import { BUILT_IN_BUNDLE } from '../../dev/node/dataFiles';
import { prayerSettingsDocument } from '../../src/prayer/tables';
import { buildWidgetContent } from '../../src/widgets/snapshot';
import { serializeSnapshot } from '../../src/widgets/synchronize';

export const FIXTURE_PATH = 'test/fixtures/widget-snapshot.json';

const DATE = '2027-01-12';

/** A fixed selection, so that adding a verse to the library does not change the fixture. */
const VERSE_SOURCES = ['1:5', '2:152', '2:153', '55:78'];

/** Returns the JSON that the app writes for Istanbul on DATE. */
export function buildFixtureJson(): string {
  const city = SAMPLE_CITIES.istanbul;
  const texts = BUILT_IN_BUNDLE.texts.filter(text =>
    VERSE_SOURCES.includes(text.source),
  );
  const content = buildWidgetContent({
    bundle: { ...BUILT_IN_BUNDLE, texts },
    cityDate: DATE,
    config: {
      ...prayerSettingsDocument.defaultValue,
      city,
      hijri: createHijriConfig(calendarSettingsDocument.defaultValue, []),
    },
    deviceDate: DATE,
    deviceTimeZone: city.timeZone,
    language: 'en',
    locale: { tag: 'en-TR', uses24HourClock: true },
  });
  return serializeSnapshot(content, Date.parse(`${DATE}T10:00:00+03:00`));
}
