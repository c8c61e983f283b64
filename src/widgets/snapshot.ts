import { getTranslator } from '../i18n/i18n';
import { LINK_PREFIX, type LinkPath } from '../services/links';
import { buildFastingTimeline } from './fastingTimeline';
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
  const t = getTranslator(language);
  const empty: WidgetContent = {
    formatVersion: 1,
    fallbackMessage: t('widgets.notSetUp'),
    verse: {
      link: formatLink('today'),
      readPrompt: t('widgets.readPrompt'),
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
    fallbackMessage: t('widgets.outOfDate'),
    verse: { ...empty.verse, entries: buildVerseEntries(inputs) },
    prayer: {
      ...empty.prayer,
      ...buildPrayerTimeline(t, timetable, config.method),
    },
    fasting: {
      ...empty.fasting,
      ...buildFastingTimeline(t, timetable, locale),
    },
  };
}
