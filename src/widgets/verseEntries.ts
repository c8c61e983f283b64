import { getDailyMessage } from '../library/dailyMessage';
import { attachPauseMarks } from '../text/attachPauseMarks';
import { listDates } from '../time/isoDate';
import { getZonedInstant } from '../time/timeZone';
import { createCitationFormatter } from './batchFormatters';
import { getWidgetLabels } from './labels';
import type { WidgetInputs } from './selectors';
import { SNAPSHOT_DAY_COUNT, type VerseEntry } from './types';

/** One entry per date of the device, whose midnight also turns the message on Today. */
export function buildVerseEntries({
  bundle,
  deviceDate,
  deviceTimeZone,
  language,
}: WidgetInputs): VerseEntry[] {
  const title = getWidgetLabels(language).verseTitle;
  const formatCitation = createCitationFormatter(language, bundle);
  const dates = listDates(deviceDate, SNAPSHOT_DAY_COUNT + 1);
  const midnights = dates.map(date => getZonedInstant(date, 0, deviceTimeZone));
  return dates.slice(0, SNAPSHOT_DAY_COUNT).map((date, index) => {
    const verse = getDailyMessage(date, language, bundle);
    return {
      start: midnights[index],
      end: midnights[index + 1],
      title,
      arabic: attachPauseMarks(verse.arabic),
      text: verse.translations[language],
      source: formatCitation(verse.source),
    };
  });
}
