import { LINK_PREFIX, type LinkPath } from '../services/links';
import { buildFastingTimeline } from './fastingTimeline';
import { getWidgetLabels } from './labels';
import { buildPrayerTimeline } from './prayerTimeline';
import type { WidgetInputs } from './selectors';
import { buildTimetable } from './timetable';
import type { WidgetContent } from './types';
import { buildVerseEntries } from './verseEntries';

const EMPTY_TIMELINE = { days: [], entries: [] };

function formatLink(path: LinkPath): string {
  return `${LINK_PREFIX}${path}`;
}

/** Depends on dates but not on the time of day, so it changes at most at midnight. */
export function buildWidgetContent(inputs: WidgetInputs): WidgetContent {
  const { config, language, locale } = inputs;
  const labels = getWidgetLabels(language);
  const empty: WidgetContent = {
    formatVersion: 1,
    fallbackMessage: labels.notSetUp,
    verse: {
      link: formatLink('today'),
      readPrompt: labels.readPrompt,
      entries: [],
    },
    prayer: { link: formatLink('times'), ...EMPTY_TIMELINE },
    fasting: { link: formatLink('times'), ...EMPTY_TIMELINE },
  };
  if (!config) {
    return empty;
  }
  const timetable = buildTimetable(config, inputs);
  return {
    ...empty,
    fallbackMessage: labels.outOfDate,
    verse: { ...empty.verse, entries: buildVerseEntries(inputs) },
    prayer: {
      ...empty.prayer,
      ...buildPrayerTimeline(timetable, language, config.method),
    },
    fasting: {
      ...empty.fasting,
      ...buildFastingTimeline(timetable, language, locale),
    },
  };
}
