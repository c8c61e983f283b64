import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import { MoodIcon } from '../../components/moods/MoodIcon';
import type { Mood } from '../../library/bundleSchema';
import { selectMoods } from '../../library/selectors';
import { isDayEmpty, type MonthSummary } from '../../lookingBack/monthSummary';
import { selectLanguage } from '../../settings/selectors';
import { useAppSelector } from '../../state/hooks';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { toIsoMonth, type IsoDate } from '../../time/isoDate';

const MAX_ICONS_PER_DAY = 2;
const ICON_SIZE = 19;
const DOT_SIZE = 4;

interface MoodGridProps {
  summary: MonthSummary;
  today: IsoDate;
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

/** Each day shows its latest moods, and a dot if it has an entry or a program day. */
export function MoodGrid({
  summary,
  ...gridProps
}: MoodGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useAppSelector(selectLanguage);
  const moods = useAppSelector(selectMoods);

  function listMoods(date: IsoDate): Mood[] {
    return summary[date].moodIds.flatMap(
      moodId => moods.find(mood => mood.id === moodId) ?? [],
    );
  }

  function getDayLabel(date: IsoDate): string {
    const { entries, completions } = summary[date];
    return [
      ...listMoods(date).map(mood => mood.labels[language]),
      entries.length > 0 && t('journal.entryCount', { count: entries.length }),
      completions.length > 0 &&
        t('lookingBack.programDayCount', { count: completions.length }),
    ]
      .filter(Boolean)
      .join(', ');
  }

  function renderDayContent(date: IsoDate): ReactElement {
    const { entries, completions } = summary[date];
    return (
      <View style={styles.marks}>
        <View style={styles.icons}>
          {listMoods(date)
            .slice(0, MAX_ICONS_PER_DAY)
            .map((mood, index) => (
              <MoodIcon
                key={index}
                mood={mood}
                size={ICON_SIZE}
                color="accent"
              />
            ))}
        </View>
        {entries.length + completions.length > 0 && <View style={styles.dot} />}
      </View>
    );
  }

  return (
    <MonthGrid
      month={toIsoMonth(gridProps.selectedDate)}
      // After a journey west, tomorrow can already hold something.
      isDateDisabled={date =>
        date > gridProps.today && isDayEmpty(summary[date])
      }
      getDayLabel={getDayLabel}
      renderDayContent={renderDayContent}
      {...gridProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  marks: {
    alignItems: 'center',
    gap: 2,
    minHeight: ICON_SIZE + 2 * DOT_SIZE,
    paddingTop: 1,
  },
  icons: { flexDirection: 'row' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.secondaryText,
  },
}));
