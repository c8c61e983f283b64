import {
  CalendarDate,
  IslamicUmalquraCalendar,
  parseDate,
} from '@internationalized/date';
import type { BundleIssue, ContentBundle } from './bundleSchema';

const MAX_OFFSET_DAYS = 1;
const MONTH_LENGTHS = [29, 30];

/** The calendar relies on starts near Umm al-Qura's and on months of 29 or 30 days. */
export function* checkDiyanetMonths({
  diyanetMonths,
}: ContentBundle): Generator<BundleIssue> {
  const calendar = new IslamicUmalquraCalendar();

  function getDiyanetStart(ummAlQuraStart: CalendarDate): CalendarDate {
    const override = diyanetMonths.find(
      ({ year, month }) =>
        year === ummAlQuraStart.year && month === ummAlQuraStart.month,
    );
    return override ? parseDate(override.start) : ummAlQuraStart;
  }

  for (const [index, entry] of diyanetMonths.entries()) {
    const path = `diyanetMonths.${index}.start`;
    const start = parseDate(entry.start);
    const ummAlQuraStart = new CalendarDate(
      calendar,
      entry.year,
      entry.month,
      1,
    );
    const offsetDays = countDaysApart(start, ummAlQuraStart);
    if (offsetDays > MAX_OFFSET_DAYS) {
      yield {
        path,
        cause: `is ${offsetDays} days from the Umm al-Qura start; the limit is ${MAX_OFFSET_DAYS}`,
      };
      continue;
    }
    for (const months of [-1, 1]) {
      const adjacentStart = getDiyanetStart(ummAlQuraStart.add({ months }));
      const monthLength = countDaysApart(start, adjacentStart);
      if (!MONTH_LENGTHS.includes(monthLength)) {
        yield { path, cause: `produces a month of ${monthLength} days` };
      }
    }
  }
}

function countDaysApart(first: CalendarDate, second: CalendarDate): number {
  return Math.abs(
    first.calendar.toJulianDay(first) - second.calendar.toJulianDay(second),
  );
}
