// WidgetSnapshot.kt and WidgetSnapshot.swift mirror these types; see docs/widgets.md.
import type { SkyPeriod } from '../theme/skyPalettes';
import type { Instant } from '../time/units';

export const SNAPSHOT_DAY_COUNT = 30;
export const NO_ROW_INDEX = -1;

/** Valid from `start` up to, but excluding, `end`. A timeline's entries are contiguous. */
export interface TimedEntry {
  start: Instant;
  end: Instant;
}

export interface VerseEntry extends TimedEntry {
  title: string;
  arabic: string;
  text: string;
  source: string;
}

interface VerseTimeline {
  link: string;
  /** Replaces a verse that does not fit the widget whole. */
  readPrompt: string;
  entries: VerseEntry[];
}

interface TimeRow {
  label: string;
  time: string;
}

export interface CountdownDay {
  date: string;
  /** Shown by the medium and large sizes. */
  rows: TimeRow[];
  /** Shown below `rows` by the large size. */
  upcomingRows: TimeRow[];
}

export interface CountdownTarget {
  name: string;
  at: Instant;
  /** As in "at 15:44", which cannot be misread as a countdown. */
  time: string;
}

export interface CountdownEntry extends TimedEntry {
  city: string;
  /** `next.at` is never before `end`. */
  next: CountdownTarget;
  /** The small size's text below the countdown. */
  summary: string;
  sky: SkyPeriod;
  /** An index into the timeline's `days`. */
  dayIndex: number;
  /** An index into that day's `rows`, or NO_ROW_INDEX. */
  currentRowIndex: number;
}

export interface CountdownTimeline {
  link: string;
  days: CountdownDay[];
  entries: CountdownEntry[];
}

export interface WidgetContent {
  formatVersion: 1;
  /** Shown whenever no entry is current: "not set up" or "out of date". */
  fallbackMessage: string;
  verse: VerseTimeline;
  prayer: CountdownTimeline;
  fasting: CountdownTimeline;
}

export interface WidgetSnapshot extends WidgetContent {
  writtenAt: Instant;
}
